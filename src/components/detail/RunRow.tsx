import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '../../constants/theme';
import { useWording } from '../../hooks/useWording';
import { shortDuration, signedDuration } from '../../lib/format/durations';
import { directionOf, type RankedRun } from '../../lib/ranking';
import { Badge } from '../common/Badge';
import { useSurfaces } from '../common/Card';
import { layout } from '../common/layout';
import { ProgressBar } from '../common/ProgressBar';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';

interface Props extends RankedRun {
  today: string;
  onPress(): void;
}

export function RunRow({ ride, place, today, onPress }: Props): ReactElement {
  const surfaces = useSurfaces();
  const { t, percent, recentDay, spokenDuration } = useWording();
  const direction = directionOf(ride);
  const first = place?.rank === 1;
  const honour = first ? t('runs.best') : place?.bestThisWay && direction && t(`runs.bestOf.${direction}`);
  const facts = [
    recentDay(ride.startedAt, today),
    direction && t(`directions.${direction}`),
    t(`activities.${ride.activity}`),
    ride.followedRideId === null && t('runs.original'),
    !place && ride.routeCoverage !== null && t('runs.share', { percent: percent(ride.routeCoverage) }),
  ].filter(Boolean);
  const spoken = [
    place ? t('runs.spokenPlace', { rank: place.rank, time: spokenDuration(place.timeMs) }) : t('runs.incomplete'),
    honour,
    place && !first && t('follow.slower', { gap: spokenDuration(place.gapMs) }),
    ...facts,
  ];

  return (
    <Touchable
      label={spoken.filter(Boolean).join(', ')}
      onPress={onPress}
      style={[surfaces.card, layout.tightStack, first && surfaces.best]}
    >
      <View style={[layout.row, layout.stack]}>
        <Text variant="figureSmall" color="softInk" style={styles.rank}>
          {place?.rank ?? '–'}
        </Text>
        <View style={layout.fill}>
          <View style={layout.spread}>
            <Text variant={place ? 'figure' : 'figureSmall'} style={styles.time}>
              {place ? shortDuration(place.timeMs) : t('runs.incomplete')}
            </Text>
            {first && honour && <Badge tone="best" icon="trophy" label={honour} />}
            {place && !first && (
              <Text variant="strong" color="softInk">
                {signedDuration(place.gapMs)}
              </Text>
            )}
          </View>
          <Text variant="caption" color="softInk">
            {facts.join(' · ')}
          </Text>
          {!first && honour && (
            <View style={[layout.row, styles.honour]}>
              <Badge tone="route" icon="trophy-outline" label={honour} />
            </View>
          )}
        </View>
      </View>
      {place && <ProgressBar share={place.shareOfSlowest} color={first ? 'best' : 'route'} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  honour: { paddingTop: space.xs },
  rank: { minWidth: 12 },
  time: { flexGrow: 1, flexShrink: 1 },
});
