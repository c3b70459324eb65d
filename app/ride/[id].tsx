import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { Screen } from '../../src/components/common/Screen';
import { DetailBar } from '../../src/components/detail/DetailBar';
import { RideDetail } from '../../src/components/detail/RideDetail';
import { WithRide } from '../../src/components/detail/WithRide';

export default function RideDetailScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <WithRide id={id} frame={(content) => <Screen header={<DetailBar />}>{content}</Screen>}>
      {(found) => <RideDetail key={id} {...found} />}
    </WithRide>
  );
}
