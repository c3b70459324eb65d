import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';

import { type ColorRole, type TextVariant, typeScale } from '../../constants/theme';
import { useColors } from '../../hooks/useTheme';

interface Props extends TextProps {
  variant?: TextVariant;
  color?: ColorRole;
  centered?: boolean;
}

/** Text grows to twice its size. Type that starts out large stops sooner, as the system's own does. */
export function largestScaleOf(variant: TextVariant): number {
  return typeScale[variant].fontSize >= 28 ? 1.3 : 2;
}

export function Text({ variant = 'body', color = 'ink', centered, style, ...rest }: Props): ReactElement {
  return (
    <NativeText
      maxFontSizeMultiplier={largestScaleOf(variant)}
      style={[typeScale[variant], { color: useColors()[color] }, centered && { textAlign: 'center' }, style]}
      {...rest}
    />
  );
}
