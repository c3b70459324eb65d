import type { ReactElement } from 'react';
import { type PressableProps, StyleSheet } from 'react-native';

import { space, target } from '../../constants/theme';
import { useSurfaces } from '../common/Card';
import { Icon, type IconName } from '../common/Icon';
import { layout } from '../common/layout';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';

interface Props extends Pick<PressableProps, 'role' | 'aria-checked'> {
  text: string;
  label?: string;
  icon: IconName;
  active: boolean;
  onPress(): void;
}

export function Chip({ text, label = text, icon, active, ...rest }: Props): ReactElement {
  const surfaces = useSurfaces();
  const ink = active ? 'onAccent' : 'ink';
  return (
    <Touchable label={label} style={[surfaces.pill, layout.row, styles.chip, active && surfaces.chosen]} {...rest}>
      <Text variant="chip" color={ink} numberOfLines={1} style={layout.shrink}>
        {text}
      </Text>
      <Icon name={icon} color={ink} size={18} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: { minHeight: target.least, maxWidth: '100%', gap: space.xs, paddingHorizontal: space.md },
});
