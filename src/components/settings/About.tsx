import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '../../constants/theme';
import { useWording } from '../../hooks/useWording';
import { Text } from '../common/Text';

export function About(): ReactElement {
  const { t } = useWording();
  return (
    <View style={styles.about}>
      <Text variant="chip" color="softInk" centered>
        {t('common.appName')} {Constants.expoConfig?.version}
      </Text>
      <Text variant="caption" color="softInk" centered>
        {t('settings.mapCredits')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ about: { gap: space.xs, padding: space.md } });
