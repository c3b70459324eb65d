import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '../../constants/theme';
import { goBack } from '../../hooks/navigation';
import { useWording } from '../../hooks/useWording';
import { IconButton } from '../common/IconButton';
import { layout } from '../common/layout';

export function DetailBar({ children }: { children?: ReactNode }): ReactElement {
  return (
    <View style={styles.bar}>
      <IconButton label={useWording().t('common.back')} icon="chevron-left" onPress={goBack} />
      <View style={layout.fill} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', paddingHorizontal: space.sm, paddingTop: space.sm, paddingBottom: space.xs },
});
