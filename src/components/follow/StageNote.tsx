import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorRole } from '../../constants/theme';
import { Icon, type IconName } from '../common/Icon';
import { layout } from '../common/layout';
import { Text } from '../common/Text';

interface Props {
  icon: IconName;
  color: ColorRole;
  title: string;
  hint: string;
}

/** Says why there is no route time, and how to get one. */
export function StageNote({ icon, color, title, hint }: Props): ReactElement {
  return (
    <View accessible style={styles.note}>
      <View style={layout.row}>
        <Icon name={icon} color={color} size={20} />
        <Text variant="strong" color={color} style={layout.shrink}>
          {title}
        </Text>
      </View>
      <Text variant="caption" color="softInk">
        {hint}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ note: { flexGrow: 1, width: '55%' } });
