import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { RidePlan } from '../../lib/session/types';
import { layout } from '../common/layout';
import { Screen } from '../common/Screen';
import { FollowPanel } from '../follow/FollowPanel';
import { LiveFigures, LiveSpeed } from './LiveFigures';
import { LiveMap } from './LiveMap';
import { RecoveryPrompt } from './RecoveryPrompt';
import { RideControls } from './RideControls';
import { RideNotices } from './RideNotices';
import { RideStatus } from './RideStatus';

export function Recording({ plan }: { plan: RidePlan }): ReactElement {
  return (
    <Screen footer={<RideControls />}>
      <View style={layout.spread}>
        <LiveSpeed />
        <RideStatus />
      </View>
      <LiveFigures />
      <LiveMap route={plan.route}>
        <RideNotices />
      </LiveMap>
      {plan.route && <FollowPanel />}
      <RecoveryPrompt />
    </Screen>
  );
}
