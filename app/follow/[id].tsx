import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { Sheet } from '../../src/components/common/Sheet';
import { WithRide } from '../../src/components/detail/WithRide';
import { FollowSetup } from '../../src/components/start/FollowSetup';
import { goBack } from '../../src/hooks/navigation';
import { useWording } from '../../src/hooks/useWording';
import { canBeFollowed } from '../../src/lib/rideLength';

export default function FollowSheet(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { t } = useWording();
  return (
    <WithRide
      id={id}
      frame={(content) => (
        <Sheet title={t('detail.follow')} onClose={goBack}>
          {content}
        </Sheet>
      )}
    >
      {(found) => (canBeFollowed(found.original) ? <FollowSetup {...found} /> : <Redirect href={`/ride/${id}`} />)}
    </WithRide>
  );
}
