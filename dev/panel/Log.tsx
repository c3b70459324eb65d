import type { ReactElement } from 'react';

import { phone } from '../simulator/controls';
import { useSimulation } from './useSimulation';

export function Log(): ReactElement {
  const entries = useSimulation(() => phone().log);
  const lines = entries.map(({ kind, text }, index) => (
    <li key={index} className={kind}>
      <b>{kind}</b> {text}
    </li>
  ));
  return <ol className="log">{lines.length > 0 ? lines.reverse() : <li>Nothing yet. Press Start ride.</li>}</ol>;
}
