import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { space } from '../../constants/theme';
import { themedStyles } from '../../hooks/useTheme';
import { useWording } from '../../hooks/useWording';
import { Icon } from '../common/Icon';
import { layout } from '../common/layout';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';

const TABS = [
  { name: 'home', href: '/', icon: 'home' },
  { name: 'history', href: '/history', icon: 'clock-time-four' },
  { name: 'settings', href: '/settings', icon: 'cog' },
] as const;

export function TabBar({ current }: { current: number }): ReactElement {
  const styles = useStyles();
  const { t } = useWording();
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: useSafeAreaInsets().bottom }]}>
      {TABS.map(({ name, href, icon }, index) => {
        const selected = index === current;
        const color = selected ? 'accent' : 'softInk';
        return (
          <Touchable
            key={name}
            role="tab"
            aria-selected={selected}
            label={t(`tabs.${name}`)}
            onPress={() => router.navigate(href)}
            style={[layout.fill, layout.center, styles.tab]}
          >
            <Icon name={selected ? icon : `${icon}-outline`} color={color} size={26} />
            <Text variant="label" color={color} maxFontSizeMultiplier={1}>
              {t(`tabs.${name}`)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: { flexDirection: 'row', borderTopWidth: 1, borderColor: colors.line, backgroundColor: colors.canvas },
  tab: { paddingVertical: space.sm },
}));
