import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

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
            {honour && (
              <Badge tone={first ? 'best' : 'route'} icon={first ? 'trophy' : 'trophy-outline'} label={honour} />
            )}
            {place && !first && (
              <Text variant="strong" color="softInk">
                {signedDuration(place.gapMs)}
              </Text>
            )}
          </View>
          <Text variant="caption" color="softInk">
            {facts.join(' · ')}
          </Text>
        </View>
      </View>
      {place && <ProgressBar share={place.shareOfSlowest} color={first ? 'best' : 'route'} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({ rank: { minWidth: 12 }, time: { flexGrow: 1, flexShrink: 1 } });
