import { type ReactElement, useMemo } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { radius } from '../../constants/theme';
import { themedStyles, useColors } from '../../hooks/useTheme';
import { useSnapshot } from '../../hooks/useTiles';
import { type Preview, previewOf } from '../../lib/map/preview';
import type { Ride } from '../../lib/storage/types';
import { Icon } from '../common/Icon';
import { layout } from '../common/layout';

const SIDE_PT = 76;

function Trail({ bounds, path }: Preview): ReactElement {
  const { trail } = useColors();
  const snapshot = useSnapshot(bounds);
  return (
    <>
      {snapshot && <Image key={snapshot} source={{ uri: snapshot }} style={StyleSheet.absoluteFill} />}
      <Svg viewBox="0 0 100 100" width={SIDE_PT} height={SIDE_PT} style={StyleSheet.absoluteFill}>
        <Path d={path} fill="none" stroke={trail} strokeWidth={3.5} strokeLinecap="round" strokeLinejoin="round" />
      </Svg>
    </>
  );
}

/** The map for lists, where a live surface in each row would cost too much: the trail at once, a snapshot later. */
export function StaticMap({ ride: { outline, bbox } }: { ride: Ride }): ReactElement {
  const preview = useMemo(() => bbox && previewOf(outline, bbox), [outline, bbox]);
  return (
    <View aria-hidden style={[layout.center, useStyles().frame]}>
      {preview ? <Trail {...preview} /> : <Icon name="map-marker-question-outline" color="softInk" />}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  frame: {
    width: SIDE_PT,
    height: SIDE_PT,
    overflow: 'hidden',
    borderRadius: radius.inner,
    backgroundColor: colors.map,
  },
}));
