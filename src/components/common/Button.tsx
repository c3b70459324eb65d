import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';

import { type ColorRole, radius, space, target } from '../../constants/theme';
import { useCompact } from '../../hooks/useCompact';
import { useColors } from '../../hooks/useTheme';
import { Icon, type IconName } from './Icon';
import { layout } from './layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

const KINDS = {
  primary: { ink: 'onAccent', fill: 'accent', edge: 'accent' },
  secondary: { ink: 'ink', fill: 'card', edge: 'line' },
  danger: { ink: 'onAccent', fill: 'danger', edge: 'danger' },
  quiet: { ink: 'accent', fill: null, edge: null },
  quietDanger: { ink: 'danger', fill: null, edge: null },
} satisfies Record<string, Record<string, ColorRole | null>>;

interface Look {
  label: string;
  kind?: keyof typeof KINDS;
  size?: keyof typeof target;
  icon?: IconName;
  busy?: boolean;
}

export function usePillStyle({ kind = 'primary', size = 'control' }: Look): StyleProp<ViewStyle> {
  const colors = useColors();
  const { fill, edge } = KINDS[kind];
  return [
    layout.row,
    layout.center,
    { minHeight: target[size], paddingHorizontal: space.md, paddingVertical: space.xs, borderRadius: radius.pill },
    // Two ride controls must fit side by side on the narrowest phone.
    size === 'ride' && { gap: space.xs, paddingHorizontal: space.sm },
    fill && { backgroundColor: colors[fill], borderColor: colors[edge], borderWidth: 1 },
  ];
}

export function ButtonFace({ label, kind = 'primary', size, icon, busy }: Look): ReactElement {
  const colors = useColors();
  const large = !useCompact() && size === 'ride';
  const { ink } = KINDS[kind];
  return (
    <>
      {busy ? <ActivityIndicator color={colors[ink]} aria-hidden /> : icon && <Icon name={icon} color={ink} />}
      <Text variant={large ? 'action' : 'strong'} color={ink} centered style={layout.shrink}>
        {label}
      </Text>
    </>
  );
}

export interface ButtonProps extends Look {
  onPress(): void;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({ onPress, disabled, style, ...look }: ButtonProps): ReactElement {
  return (
    <Touchable
      label={look.label}
      onPress={onPress}
      disabled={disabled || look.busy}
      aria-busy={look.busy}
      style={[usePillStyle(look), disabled && { opacity: 0.4 }, style]}
    >
      <ButtonFace {...look} />
    </Touchable>
  );
}
