import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { type ColorRole, radius } from '../../constants/theme';
import { useColors } from '../../hooks/useTheme';

/** Only ever repeats a figure beside it, so screen readers skip it. */
export function ProgressBar({ share, color = 'route' }: { share: number; color?: ColorRole }): ReactElement {
  const colors = useColors();
  return (
    <View aria-hidden style={[styles.bar, { backgroundColor: colors.raised }]}>
      <View style={[styles.bar, { width: `${share * 100}%`, backgroundColor: colors[color] }]} />
    </View>
  );
}

const styles = StyleSheet.create({ bar: { height: 6, borderRadius: radius.pill } });
