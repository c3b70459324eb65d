import type { ReactElement, Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { typeScale } from '../../constants/theme';
import { useColors, useScheme } from '../../hooks/useTheme';
import { clipEdit } from '../../lib/text/typedText';
import { layout } from './layout';
import { largestScaleOf } from './Text';

export interface InputProps extends TextInputProps {
  label: string;
  value: string;
  onChangeText(text: string): void;
  limit: number;
  ref?: Ref<TextInput>;
}

/** An input for a frame to go around. It keeps the limit itself, because the system's `maxLength` cuts an emoji in half. */
export function Input({ label, limit, value, onChangeText, style, ...rest }: InputProps): ReactElement {
  const colors = useColors();
  return (
    <TextInput
      aria-label={label}
      value={value}
      onChangeText={(text) => onChangeText(clipEdit(value, text, limit))}
      placeholderTextColor={colors.softInk}
      cursorColor={colors.accent}
      keyboardAppearance={useScheme()}
      maxFontSizeMultiplier={largestScaleOf('body')}
      style={[typeScale.body, styles.bare, layout.noFocusRing, { color: colors.ink }, style]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({ bare: { minWidth: 0, padding: 0 } });
