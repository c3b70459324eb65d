import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { radius, space } from '../../constants/theme';
import { themedStyles } from '../../hooks/useTheme';

export const useSurfaces = themedStyles((colors) => {
  const bordered = { backgroundColor: colors.card, borderColor: colors.line, borderWidth: 1 };
  return {
    card: { ...bordered, borderRadius: radius.card, paddingHorizontal: space.lg, paddingVertical: space.md },
    pill: { ...bordered, borderRadius: radius.pill },
    chosen: { backgroundColor: colors.accent, borderColor: colors.accent },
    focused: { borderColor: colors.accent },
    best: { borderColor: colors.best },
    divider: { height: 1, backgroundColor: colors.line },
  };
});

export function Card({ style, ...rest }: ViewProps): ReactElement {
  return <View style={[useSurfaces().card, style]} {...rest} />;
}

export function Divider(): ReactElement {
  return <View style={useSurfaces().divider} />;
}
