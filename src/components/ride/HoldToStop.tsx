import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { Easing, ReduceMotion, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { useRuntime } from '../../hooks/useRuntime';
import { useColors } from '../../hooks/useTheme';
import { useWording } from '../../hooks/useWording';
import { bestEffort } from '../../lib/bestEffort';
import { ButtonFace, usePillStyle } from '../common/Button';
import { layout } from '../common/layout';

const HOLD_MS = 900;
// A thumb wanders on a rolling board.
const WANDER_PT = 60;
// The fill tells how much longer to hold, so it stays under Reduce Motion.
const FILLING = { duration: HOLD_MS, easing: Easing.linear, reduceMotion: ReduceMotion.Never };

export function HoldToStop(): ReactElement {
  const { session, services } = useRuntime();
  const { t } = useWording();
  const { trail } = useColors();
  const look = { kind: 'secondary', size: 'ride', icon: 'stop', label: t('ride.holdToStop') } as const;
  const held = useSharedValue(0);
  const fill = useAnimatedStyle(() => ({ right: `${100 * (1 - held.get())}%` }));

  function stop(): void {
    void bestEffort(() => services.haptics.pulse('confirm'));
    void session.press('stop');
  }

  const hold = Gesture.LongPress()
    .runOnJS(true)
    .minDuration(HOLD_MS)
    .maxDistance(WANDER_PT)
    .onBegin(() => held.set(withTiming(1, FILLING)))
    .onStart(stop)
    .onFinalize(() => held.set(withTiming(0, { duration: 150 })));

  return (
    <GestureDetector gesture={hold}>
      <View
        accessible
        role="button"
        aria-label={look.label}
        accessibilityActions={[{ name: 'activate', label: t('ride.stopRide') }]}
        onAccessibilityAction={stop}
        onAccessibilityTap={stop}
        style={[usePillStyle(look), layout.share, styles.clipped]}
      >
        <Animated.View style={[StyleSheet.absoluteFill, { backgroundColor: trail, opacity: 0.45 }, fill]} />
        <ButtonFace {...look} />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ clipped: { overflow: 'hidden' } });
