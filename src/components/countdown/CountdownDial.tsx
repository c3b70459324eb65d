import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedProps,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import { radius } from '../../constants/theme';
import { useCompact } from '../../hooks/useCompact';
import { useColors } from '../../hooks/useTheme';
import { useWording } from '../../hooks/useWording';
import { COUNT_FROM, SPOKEN_FROM } from '../../lib/countdown/countdown';
import { layout } from '../common/layout';
import { Text } from '../common/Text';

const RING_RADIUS = 48;
const TURN_PER_SECOND = (2 * Math.PI) / COUNT_FROM;
const GAP = 0.12;
const ARC_LENGTH = RING_RADIUS * (TURN_PER_SECOND - GAP);
const STROKE = { fill: 'none', strokeWidth: 3.8, strokeLinecap: 'round' } as const;

const onRing = (angle: number): string =>
  `${(RING_RADIUS * Math.sin(angle)).toFixed(2)} ${(-RING_RADIUS * Math.cos(angle)).toFixed(2)}`;

const ARCS = Array.from({ length: COUNT_FROM }, (_, second) => {
  const from = second * TURN_PER_SECOND + GAP / 2;
  return `M${onRing(from)}A${RING_RADIUS} ${RING_RADIUS} 0 0 1 ${onRing(from + TURN_PER_SECOND - GAP)}`;
});

const AnimatedPath = Animated.createAnimatedComponent(Path);

function DrainingArc({ d, stroke, leftMs }: { d: string; stroke: string; leftMs: number }): ReactElement {
  const [duration] = useState(leftMs);
  const drained = useSharedValue(1 - duration / 1000);
  useEffect(() => drained.set(withTiming(1, { duration, easing: Easing.linear })), [drained, duration]);
  const dash = useAnimatedProps(() => ({ strokeDashoffset: drained.get() * ARC_LENGTH }));
  return (
    <AnimatedPath
      d={d}
      stroke={stroke}
      strokeDasharray={[ARC_LENGTH, 2 * ARC_LENGTH]}
      animatedProps={dash}
      {...STROKE}
    />
  );
}

/** A ring of ten seconds that drains, around a number that beats with each pulse. */
export function CountdownDial({ number, remainingMs }: { number: number; remainingMs: number }): ReactElement {
  const colors = useColors();
  const { t } = useWording();
  const still = useReducedMotion();
  const size = useCompact() ? 232 : 312;
  const spoken = number <= SPOKEN_FROM;
  const lit = spoken ? colors.accent : colors.ink;
  const draining = still ? undefined : ARCS[number - 1];
  const fullArcs = draining ? number - 1 : number;

  const scale = useSharedValue(1);
  useEffect(() => {
    if (number > SPOKEN_FROM || still) return;
    const swell = withTiming(number === 0 ? 1.2 : 1.07, { duration: 80 });
    scale.set(withSequence(swell, withTiming(1, { duration: 360, easing: Easing.out(Easing.quad) })));
  }, [number, scale, still]);
  const beat = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  return (
    <View
      accessible
      role="timer"
      aria-label={t('units.seconds', { count: number })}
      style={[layout.center, { width: size, height: size }]}
    >
      <Svg viewBox="-50 -50 100 100" width={size} height={size} style={StyleSheet.absoluteFill}>
        {ARCS.map((d, second) => (
          <Path key={d} d={d} stroke={second < fullArcs ? lit : colors.raised} {...STROKE} />
        ))}
        {draining && <DrainingArc key={number} d={draining} stroke={lit} leftMs={remainingMs - fullArcs * 1000} />}
      </Svg>
      <Animated.View style={[layout.center, styles.disc, spoken && { backgroundColor: lit }, beat]}>
        <Text
          variant="figureHero"
          color={spoken ? 'onAccent' : 'ink'}
          allowFontScaling={false}
          style={{ fontSize: size * 0.6, lineHeight: size * 0.72, marginBottom: size * 0.05 }}
        >
          {number}
        </Text>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({ disc: { width: '80%', height: '80%', borderRadius: radius.pill } });
