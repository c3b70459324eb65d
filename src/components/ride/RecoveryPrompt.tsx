import type { ReactElement } from 'react';

import { useDuring } from '../../hooks/useAppSelector';
import { useRuntime } from '../../hooks/useRuntime';
import { useWording } from '../../hooks/useWording';
import { Button } from '../common/Button';
import { Prompt } from '../common/Sheet';
import { Text } from '../common/Text';
import { LiveFigures } from './LiveFigures';

export function RecoveryPrompt(): ReactElement | null {
  const { session } = useRuntime();
  const { t } = useWording();
  const status = useDuring('riding', ({ recovered, live }) => recovered && live.status);
  if (!status) return null;

  const leaveAsItIs = (): Promise<void> => session.press(status === 'paused' ? 'pause' : 'resume');
  const choices = (
    <>
      <Button size="ride" icon="play" label={t('recovery.resume')} onPress={() => session.press('resume')} />
      <Button
        size="ride"
        kind="secondary"
        icon="flag-checkered"
        label={t('recovery.finish')}
        onPress={() => session.press('stop')}
      />
    </>
  );
  return (
    <Prompt title={t('recovery.title')} onClose={leaveAsItIs} footer={choices}>
      <Text color="softInk">{t('recovery.body')}</Text>
      <LiveFigures />
    </Prompt>
  );
}
