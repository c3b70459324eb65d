import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '../../constants/theme';
import { openRide } from '../../hooks/navigation';
import type { RideWithRuns } from '../../hooks/useRideQueries';
import { useToday } from '../../hooks/useToday';
import { useWording } from '../../hooks/useWording';
import { canBeFollowed } from '../../lib/rideLength';
import { ACTIVITY_ICONS, Icon } from '../common/Icon';
import { layout } from '../common/layout';
import { Screen } from '../common/Screen';
import { Segmented } from '../common/Segmented';
import { Text } from '../common/Text';
import { RideActions } from './RideActions';
import { RideOverview } from './RideOverview';
import { RideTools } from './RideTools';
import { RunList } from './RunList';

const LONG_TITLE = 20;

export function RideDetail(found: RideWithRuns): ReactElement {
  const { ride, original, runs } = found;
  const { t, recentDayAndTime } = useWording();
  const today = useToday();
  const [showRuns, setShowRuns] = useState(false);
  const views = [
    { value: false, label: t('detail.overview') },
    { value: true, label: t('detail.runs', { runs: runs.length }) },
  ];

  const header = (
    <>
      <RideTools {...found} />
      <View style={[layout.stack, styles.heading]}>
        <View>
          <Text variant={ride.title.length > LONG_TITLE ? 'heading' : 'title'} role="heading" numberOfLines={3}>
            {ride.title}
          </Text>
          <View style={layout.row}>
            <Icon name={ACTIVITY_ICONS[ride.activity]} color="softInk" size={18} />
            <Text color="softInk" style={layout.shrink}>
              {t(`activities.${ride.activity}`)} · {recentDayAndTime(ride.startedAt, today)}
            </Text>
          </View>
        </View>
        {canBeFollowed(original) && (
          <Segmented tabs label={t('detail.views')} options={views} value={showRuns} onChange={setShowRuns} />
        )}
      </View>
    </>
  );

  return (
    <Screen list={showRuns} header={header} footer={<RideActions {...found} />}>
      {showRuns ? (
        <RunList runs={runs} onOpen={(id) => (id === ride.id ? setShowRuns(false) : openRide(id))} />
      ) : (
        <RideOverview {...found} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ heading: { paddingHorizontal: space.lg, paddingBottom: space.md } });
