import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useAppSelector } from '../../hooks/useAppSelector';
import { useWording } from '../../hooks/useWording';
import { Text } from '../common/Text';

export function HomeHeader({ today }: { today: string }): ReactElement {
  const { t, date } = useWording();
  const name = useAppSelector((state) => state.profile.displayName);
  return (
    <View>
      <Text variant="title" color="accent" role="heading" numberOfLines={2}>
        {name ? t('home.greeting', { name }) : t('common.appName')}
      </Text>
      <Text color="softInk">{date(today, 'longDay')}</Text>
    </View>
  );
}
