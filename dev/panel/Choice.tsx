import type { ReactElement } from 'react';

import { controls, type Controls, setControls } from '../simulator/controls';
import { useSimulation } from './useSimulation';

interface Props<Name extends keyof Controls> {
  label: string;
  name: Name;
  options: [value: Controls[Name], text: string][];
}

export function Choice<Name extends keyof Controls>({ label, name, options }: Props<Name>): ReactElement {
  const current = useSimulation(() => controls()[name]);
  return (
    <div className="choice" role="group" aria-label={label}>
      <span>{label}</span>
      <div>
        {options.map(([value, text]) => (
          <button key={text} aria-pressed={value === current} onClick={() => setControls({ [name]: value })}>
            {text}
          </button>
        ))}
      </div>
    </div>
  );
}
