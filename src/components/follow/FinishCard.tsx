import type { ReactElement } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { useWording } from '../../hooks/useWording';
import type { Direction, Finish } from '../../lib/following/types';
import { shortDuration } from '../../lib/format/durations';
import { verdictOn } from '../../lib/ranking';
import { Card, useSurfaces } from '../common/Card';
import { Amount } from '../common/Figure';
import { Icon } from '../common/Icon';
import { layout } from '../common/layout';
import { Text } from '../common/Text';

interface Props {
  finish: Finish;
  direction: Direction | null;
  /** Slower than the other way, but the fastest this way. */
  bestThisWay?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** A route time, and how it compares with the best before it. */
export function FinishCard({ finish, direction, bestThisWay, style }: Props): ReactElement {
  const surfaces = useSurfaces();
  const { t } = useWording();
  const { newBest, gapMs } = verdictOn(finish);
  const color = newBest ? 'best' : 'ink';
  const kind = newBest ? t('follow.newBest') : t(bestThisWay ? 'follow.bestThisWay' : 'figures.routeTime');
  const label = [kind, direction && t(`directions.${direction}`)].filter(Boolean).join(' · ');
  const time = shortDuration(finish.routeTimeMs);
  const gap = t(newBest ? 'follow.faster' : 'follow.slower', { gap: shortDuration(gapMs) });
  const comparison = gapMs === 0 ? !newBest && t('follow.level') : gap;
  return (
    <Card
      accessible
      role="group"
      aria-label={[`${label}: ${time}`, comparison].filter(Boolean).join(', ')}
      style={[layout.row, layout.stack, newBest && surfaces.best, style]}
    >
      <Icon name={newBest ? 'trophy' : 'flag-checkered'} color={color} size={40} />
      <View style={layout.fill}>
        <View style={layout.spread}>
          <Amount variant="figureMedium" color={color} value={time} />
          {comparison && (
            <Text variant="chip" color={newBest ? 'best' : 'softInk'}>
              {comparison}
            </Text>
          )}
        </View>
        <Text variant="label" color="softInk">
          {label}
        </Text>
      </View>
    </Card>
  );
}
