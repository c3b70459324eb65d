import { type ReactElement, useState } from 'react';

import type { Activity } from '../../constants/activities';
import { useWording } from '../../hooks/useWording';
import { ActivityGrid } from './ActivityGrid';
import { Row } from './Row';
import { Prompt } from './Sheet';

interface Props {
  label: string;
  value: Activity;
  onChange(activity: Activity): void;
}

export function ActivityRow({ label, value, onChange }: Props): ReactElement {
  const { t } = useWording();
  const [choosing, setChoosing] = useState(false);

  function choose(activity: Activity): void {
    setChoosing(false);
    onChange(activity);
  }

  return (
    <>
      <Row label={label} value={t(`activities.${value}`)} icon="chevron-down" onPress={() => setChoosing(true)} />
      {choosing && (
        <Prompt title={label} onClose={() => setChoosing(false)}>
          <ActivityGrid value={value} onChange={choose} />
        </Prompt>
      )}
    </>
  );
}
