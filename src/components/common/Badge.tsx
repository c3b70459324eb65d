import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, space, type Tone } from '../../constants/theme';
import { useColors } from '../../hooks/useTheme';
import { Icon, type IconName } from './Icon';
import { layout } from './layout';
import { Text } from './Text';

export interface BadgeProps {
  label: string;
  icon: IconName;
  tone: Tone;
  large?: boolean;
}

export function Badge({ label, icon, tone, large }: BadgeProps): ReactElement {
  return (
    <View style={[layout.row, styles.badge, large && styles.large, { backgroundColor: useColors()[`${tone}Tint`] }]}>
      <Icon name={icon} color={tone} size={large ? 20 : 16} />
      <Text variant={large ? 'strong' : 'chip'} color={tone} style={layout.shrink}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    gap: space.xs,
    borderRadius: radius.pill,
    paddingHorizontal: space.sm,
    paddingVertical: space.xxs,
    minHeight: 24,
  },
  large: { gap: space.sm, paddingHorizontal: space.md, minHeight: 36 },
});
