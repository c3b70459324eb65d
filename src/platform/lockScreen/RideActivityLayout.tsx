import { Button, HStack, Image, Spacer, Text, VStack } from '@expo/ui/swift-ui';
import {
  accessibilityLabel,
  activityBackgroundTint,
  background,
  buttonStyle,
  font,
  foregroundStyle,
  frame,
  kerning,
  lineLimit,
  minimumScaleFactor,
  monospacedDigit,
  multilineTextAlignment,
  padding,
  shapes,
  textCase,
} from '@expo/ui/swift-ui/modifiers';
import type { LiveActivityEnvironment, LiveActivityLayout } from 'expo-widgets';
import type { ReactElement } from 'react';

import type { Palette } from '../../constants/theme';
import type { LockScreenContent } from '../../services/lockScreen';
import type { RideButton } from './buttons';

export interface RideActivityProps extends Pick<
  LockScreenContent,
  'phase' | 'title' | 'status' | 'clockText' | 'figures'
> {
  /** Epoch milliseconds at which the clock reads zero. */
  clockZeroAt: number;
  buttons: RideButton[];
  colors: Palette;
}

type Modifier = ReturnType<typeof font>;
type Side = 'leading' | 'trailing';

/**
 * The build turns this function into text, which the widget extension runs with the SwiftUI names as globals.
 * It can reach nothing else outside itself, and the imports above must keep their names.
 */
export function RideActivityLayout(props: RideActivityProps, environment: LiveActivityEnvironment): LiveActivityLayout {
  'widget';
  const { phase, colors, clockZeroAt } = props;
  const dayMs = 86400000;
  const ticking = phase !== 'paused' && !environment.isStale;
  const ink = environment.isStale ? colors.softInk : colors.ink;
  const looks = {
    countdown: { symbol: 'timer', tint: colors.accent },
    recording: { symbol: 'record.circle', tint: colors.trail },
    paused: { symbol: 'pause.circle', tint: colors.warning },
    stale: { symbol: 'exclamationmark.circle', tint: colors.softInk },
  } as const;
  const look = looks[environment.isStale ? 'stale' : phase];
  const buttonSymbols = {
    pause: 'pause.fill',
    resume: 'play.fill',
    stop: phase === 'countdown' ? 'xmark' : 'stop.fill',
  } as const;

  const line = (size: number, color: string): Modifier[] => [
    font({ size, weight: 'semibold' }),
    monospacedDigit(),
    foregroundStyle(color),
    lineLimit(1),
    minimumScaleFactor(0.7),
  ];

  const clock = (size: number, side: Side): ReactElement => {
    const modifiers = line(size, ticking ? ink : colors.softInk).concat(multilineTextAlignment(side));
    const zero = new Date(clockZeroAt);
    if (!ticking) return <Text modifiers={modifiers}>{props.clockText}</Text>;
    // This style counts down to the date and then up from it, so the ride starts on time with no update.
    if (phase === 'countdown') return <Text date={zero} dateStyle="timer" modifiers={modifiers} />;
    const interval = { lower: zero, upper: new Date(clockZeroAt + 7 * dayMs) };
    return <Text timerInterval={interval} countsDown={false} modifiers={modifiers} />;
  };

  const button = ({ id, command, label }: RideButton): ReactElement => (
    <Button key={id} target={id} modifiers={[buttonStyle('plain'), accessibilityLabel(label)]}>
      <HStack
        modifiers={[
          frame({ width: 68, height: 48 }),
          background(command === 'stop' ? colors.line : colors.accent, shapes.capsule()),
        ]}
      >
        <Image
          systemName={buttonSymbols[command]}
          size={20}
          color={command === 'stop' ? colors.ink : colors.onAccent}
        />
      </HStack>
    </Button>
  );

  const badge = <Image systemName={look.symbol} size={16} color={look.tint} />;
  const title = <Text modifiers={line(14, ink)}>{props.title}</Text>;
  const status = (
    <HStack spacing={4}>
      {badge}
      {environment.isStale ? null : <Text modifiers={line(14, look.tint)}>{props.status}</Text>}
    </HStack>
  );
  const dashboard = (
    <VStack spacing={4}>
      <HStack spacing={8}>
        {clock(38, 'leading')}
        <Spacer />
        {props.buttons.map(button)}
      </HStack>
      <HStack spacing={8}>
        {props.figures.map(({ label, value }) => (
          <VStack
            key={label}
            alignment="leading"
            spacing={0}
            modifiers={[frame({ maxWidth: 400, alignment: 'leading' })]}
          >
            <Text modifiers={line(19, ink)}>{value}</Text>
            <Text modifiers={line(11, colors.softInk).concat(textCase('uppercase'), kerning(0.8))}>{label}</Text>
          </VStack>
        ))}
      </HStack>
    </VStack>
  );

  return {
    banner: (
      <VStack spacing={6} modifiers={[padding({ horizontal: 16, vertical: 14 }), activityBackgroundTint(colors.card)]}>
        <HStack spacing={8}>
          {title}
          <Spacer />
          {status}
        </HStack>
        {dashboard}
      </VStack>
    ),
    bannerSmall: (
      <VStack alignment="leading" modifiers={[padding({ all: 8 }), activityBackgroundTint(colors.card)]}>
        {status}
        {clock(28, 'leading')}
      </VStack>
    ),
    minimal: badge,
    compactLeading: badge,
    // A ticking text takes all the width it is offered.
    compactTrailing: <HStack modifiers={[frame({ width: 56, alignment: 'trailing' })]}>{clock(14, 'trailing')}</HStack>,
    expandedLeading: <HStack modifiers={[padding({ leading: 8 })]}>{title}</HStack>,
    expandedTrailing: <HStack modifiers={[padding({ trailing: 8 })]}>{status}</HStack>,
    expandedBottom: <HStack modifiers={[padding({ horizontal: 8 })]}>{dashboard}</HStack>,
  };
}
