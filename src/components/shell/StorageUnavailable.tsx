import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { useDuring } from '../../hooks/useAppSelector';
import { useRuntime } from '../../hooks/useRuntime';
import { useWording } from '../../hooks/useWording';
import { Emblem, Message } from '../common/Message';
import { Screen } from '../common/Screen';

export function StorageUnavailable(): ReactElement {
  const { session } = useRuntime();
  const { t } = useWording();
  const reason = useDuring('unavailable', (state) => state.reason) ?? 'unreadable';
  const { mutate: retry, isPending } = useMutation({ mutationFn: session.restore });
  return (
    <Screen>
      <Message
        picture={<Emblem icon={reason === 'newer' ? 'update' : 'database-alert-outline'} tone="warning" />}
        title={t(`storage.${reason}.title`)}
        body={t(`storage.${reason}.body`)}
        action={reason === 'newer' ? undefined : { label: t('common.tryAgain'), busy: isPending, onPress: retry }}
      />
    </Screen>
  );
}
