import type { ReactElement } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

interface Props extends Omit<PressableProps, 'style'> {
  /** What a screen reader says. */
  label: string;
  style?: StyleProp<ViewStyle>;
}

export function Touchable({ label, role = 'button', style, ...rest }: Props): ReactElement {
  return (
    <Pressable
      role={role}
      aria-label={label}
      style={({ pressed }) => [style, pressed && { opacity: 0.65 }]}
      {...rest}
    />
  );
}
