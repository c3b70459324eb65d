import { type ReactElement, useState } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

interface Props extends Omit<PressableProps, 'style'> {
  /** What a screen reader says. */
  label: string;
  onPress(): void;
  style?: StyleProp<ViewStyle>;
}

export function Touchable({ label, role = 'button', onPress, style, ...rest }: Props): ReactElement {
  const [tapped, setTapped] = useState(false);

  // The tap is painted first, so that it shows however long the next screen takes to render.
  function showThenAct(): void {
    setTapped(true);
    requestAnimationFrame(() =>
      setTimeout(() => {
        setTapped(false);
        onPress();
      }),
    );
  }

  return (
    <Pressable
      role={role}
      aria-label={label}
      onPress={showThenAct}
      style={({ pressed }) => [style, (pressed || tapped) && { opacity: 0.65 }]}
      {...rest}
    />
  );
}
