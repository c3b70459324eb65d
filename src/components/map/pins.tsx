import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { type ColorRole, radius } from '../../constants/theme';
import { useColors } from '../../hooks/useTheme';
import type { Coordinate, Line } from '../../lib/geo/types';
import { endsOf } from '../../lib/map/ends';
import type { MapPin } from '../../services/mapSurface';
import { Icon, type IconName } from '../common/Icon';
import { layout } from '../common/layout';

function EndPin({ icon, fill }: { icon: IconName; fill: ColorRole }): ReactElement {
  return (
    <View style={[layout.center, styles.dot, { backgroundColor: useColors()[fill] }]}>
      <Icon name={icon} color="canvas" size={14} />
    </View>
  );
}

function RiderDot(): ReactElement {
  const { trail, card } = useColors();
  return (
    <View style={[layout.center, styles.halo, { backgroundColor: `${trail}38` }]}>
      <View style={[styles.dot, { backgroundColor: trail, borderColor: card, borderWidth: 3 }]} />
    </View>
  );
}

const START = <EndPin icon="play" fill="accent" />;
const FINISH = <EndPin icon="flag-checkered" fill="ink" />;
const RIDER = <RiderDot />;

export function endPins(lines: Line[], backward: boolean = false): MapPin[] {
  const ends = endsOf(lines);
  if (!ends) return [];
  return [
    { id: 'finish', at: backward ? ends.start : ends.finish, view: FINISH },
    { id: 'start', at: backward ? ends.finish : ends.start, view: START },
  ];
}

export function riderPin(at: Coordinate): MapPin {
  return { id: 'rider', at, view: RIDER };
}

const styles = StyleSheet.create({
  dot: { width: 20, height: 20, borderRadius: radius.pill },
  halo: { width: 38, height: 38, borderRadius: radius.pill },
});
