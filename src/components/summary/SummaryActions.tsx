import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { useRideChange } from '../../hooks/useRideChange';
import { useRuntime } from '../../hooks/useRuntime';
import { useWording } from '../../hooks/useWording';
import { isVeryShort } from '../../lib/rideLength';
import type { Stopped } from '../../lib/session/types';
import { WriteFailure } from '../common/Banner';
import { Button } from '../common/Button';
import { Confirm } from '../common/Confirm';
import { layout } from '../common/layout';

export function SummaryActions({ ride, title }: { ride: Stopped; title: string }): ReactElement {
  const { session } = useRuntime();
  const { t } = useWording();
  const [question, setQuestion] = useState<'veryShort' | 'discard' | null>(null);
  const saving = useRideChange(() => session.save(title));
  const { record } = ride.plan;
  const minor = { size: 'least', disabled: saving.isPending, style: layout.share } as const;

  function save(): void {
    setQuestion(null);
    saving.mutate();
  }

  return (
    <>
      {saving.isError && <WriteFailure />}
      {record ? (
        <Button
          size="ride"
          label={t('summary.save')}
          busy={saving.isPending}
          onPress={isVeryShort(ride.result) ? () => setQuestion('veryShort') : save}
        />
      ) : (
        <Button size="ride" label={t('summary.done')} onPress={session.discard} />
      )}
      <View style={layout.buttons}>
        <Button kind="quiet" label={t('summary.continue')} onPress={() => session.press('resume')} {...minor} />
        {record && (
          <Button
            kind="quietDanger"
            label={t('summary.discardShort')}
            onPress={() => setQuestion('discard')}
            {...minor}
          />
        )}
      </View>
      {question && (
        <Confirm
          title={t(`summary.${question}.title`)}
          message={t(`summary.${question}.body`)}
          action={{
            label: t(`summary.${question}.action`),
            ...(question === 'discard' ? { kind: 'danger', onPress: session.discard } : { onPress: save }),
          }}
          onClose={() => setQuestion(null)}
        />
      )}
    </>
  );
}
