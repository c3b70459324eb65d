import { type ReactElement, useEffect } from 'react';
import { View } from 'react-native';
import Animated, { useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';

import { radius } from '../../constants/theme';
import { useColors } from '../../hooks/useTheme';
import { useWording } from '../../hooks/useWording';
import { layout } from './layout';

/** Breathing blocks in the shape of what is on its way. */
export function Loading({ heights }: { heights: number[] }): ReactElement {
  const { raised } = useColors();
  const { t } = useWording();
  const opacity = useSharedValue(1);
  useEffect(() => opacity.set(withRepeat(withTiming(0.45, { duration: 700 }), -1, true)), [opacity]);
  return (
    <Animated.View accessible role="progressbar" aria-label={t('common.loading')} style={[layout.stack, { opacity }]}>
      {heights.map((height, index) => (
        <View key={index} style={{ height, borderRadius: radius.card, backgroundColor: raised }} />
      ))}
    </Animated.View>
  );
}
