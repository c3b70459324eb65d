import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { useWording } from '../../hooks/useWording';
import { Emblem, Message } from './Message';

export function DeadEnd({ of }: { of: 'ride' | 'page' }): ReactElement {
  const { t } = useWording();
  return (
    <Message
      picture={<Emblem icon="map-marker-question-outline" />}
      title={t(`missing.${of}.title`)}
      body={t(`missing.${of}.body`)}
      action={{ label: t('missing.home'), onPress: () => router.dismissTo('/') }}
    />
  );
}
