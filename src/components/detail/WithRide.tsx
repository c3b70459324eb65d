import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';

import { type RideWithRuns, useRideWithRuns } from '../../hooks/useRideQueries';
import { useWording } from '../../hooks/useWording';
import { Loading } from '../common/Loading';
import { Emblem, LoadFailure, Message } from '../common/Message';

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

interface Props {
  id: string;
  /** Wraps whatever shows in place of the ride. */
  frame(content: ReactNode): ReactElement;
  children(found: RideWithRuns): ReactElement;
}

export function WithRide({ id, frame, children }: Props): ReactElement {
  const { data, isError, refetch } = useRideWithRuns(id);
  if (data) return children(data);
  if (isError) return frame(<LoadFailure onRetry={refetch} />);
  return frame(data === null ? <DeadEnd of="ride" /> : <Loading heights={[60, 44, 200]} />);
}
