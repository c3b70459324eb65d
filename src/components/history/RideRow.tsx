import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '../../constants/theme';
import { openRide } from '../../hooks/navigation';
import { useWording } from '../../hooks/useWording';
import { shortDuration } from '../../lib/format/durations';
import type { Wording } from '../../lib/format/wording';
import type { Ride } from '../../lib/storage/types';
import { Badge, type BadgeProps } from '../common/Badge';
import { useSurfaces } from '../common/Card';
import { Amount } from '../common/Figure';
import { ACTIVITY_ICONS, Icon } from '../common/Icon';
import { layout } from '../common/layout';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { StaticMap } from '../map/StaticMap';

export const RIDE_ROW_PT = 102;

function runBadge(ride: Ride, { t, percent, spokenDuration }: Wording): (BadgeProps & { spoken: string }) | null {
  if (!ride.isBest && ride.followedRideId === null) return null;
  if (ride.routeTimeMs === null) {
    return {
      tone: 'warning',
      icon: 'timer-off-outline',
      label: percent(ride.routeCoverage ?? 0),
      spoken: t('runs.incomplete'),
    };
  }
  const [time, spoken] = [shortDuration(ride.routeTimeMs), spokenDuration(ride.routeTimeMs)];
  return ride.isBest
    ? { tone: 'best', icon: 'trophy', label: t('history.best', { time }), spoken: `${t('figures.bestTime')} ${spoken}` }
    : { tone: 'route', icon: 'repeat', label: time, spoken: `${t('figures.routeTime')} ${spoken}` };
}

export const RideRow = memo(function RideRow({ ride, today }: { ride: Ride; today: string }): ReactElement {
  const wording = useWording();
  const { t, km, wholeKmh, recentDayAndTime, spokenDuration } = wording;
  const when = recentDayAndTime(ride.startedAt, today);
  const badge = runBadge(ride, wording);
  const speeds = { average: wholeKmh(ride.avgSpeedMps), top: wholeKmh(ride.maxSpeedMps) };
  const spoken = [
    ride.title,
    t(`activities.${ride.activity}`),
    when,
    t('history.spokenFigures', { km: km(ride.distanceM), duration: spokenDuration(ride.movingMs), ...speeds }),
    badge?.spoken,
    ride.favorite && t('history.favorite'),
  ];

  return (
    <Touchable
      label={spoken.filter(Boolean).join(', ')}
      onPress={() => openRide(ride.id)}
      style={[useSurfaces().card, layout.row, styles.row]}
    >
      <StaticMap ride={ride} />
      <View style={layout.fill}>
        <View style={[layout.spread, styles.line]}>
          <Text variant="strong" numberOfLines={1} style={styles.title}>
            {ride.title}
          </Text>
          {badge && <Badge {...badge} />}
        </View>
        <View style={[layout.row, styles.line]}>
          <Icon name={ACTIVITY_ICONS[ride.activity]} color="softInk" size={16} />
          <Text variant="caption" color="softInk" style={layout.shrink}>
            {when}
          </Text>
          {ride.favorite && <Icon name="star" color="best" size={16} />}
        </View>
        <View style={[layout.spread, styles.figures]}>
          <Amount variant="figureSmall" value={km(ride.distanceM)} unit="km" />
          <Text variant="caption" color="softInk" style={layout.shrink}>
            {t('history.figures', { duration: shortDuration(ride.movingMs), ...speeds })}
          </Text>
        </View>
      </View>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: { minHeight: RIDE_ROW_PT, gap: space.md, paddingVertical: space.sm, paddingHorizontal: space.md },
  line: { columnGap: space.xs },
  title: { flexGrow: 1, width: '35%' },
  figures: { alignItems: 'baseline' },
});
