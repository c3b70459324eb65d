import type { ReactElement } from 'react';
import { View } from 'react-native';

import { type Activity, MORE_ACTIVITIES, WHEELED_ACTIVITIES } from '../../constants/activities';
import { radius, space } from '../../constants/theme';
import { useCompact } from '../../hooks/useCompact';
import { themedStyles } from '../../hooks/useTheme';
import { useWording } from '../../hooks/useWording';
import { useSurfaces } from './Card';
import { SectionLabel } from './Headings';
import { ACTIVITY_ICONS, Icon } from './Icon';
import { layout } from './layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  value: Activity;
  onChange(activity: Activity): void;
}

export function ActivityGrid({ value, onChange }: Props): ReactElement {
  const styles = useStyles();
  const surfaces = useSurfaces();
  const compact = useCompact();
  const { t } = useWording();

  function tile(activity: Activity): ReactElement {
    const chosen = activity === value;
    const ink = chosen ? 'onAccent' : 'ink';
    return (
      <View key={activity} style={styles.cell}>
        <Touchable
          role="radio"
          aria-checked={chosen}
          label={t(`activities.${activity}`)}
          onPress={() => onChange(activity)}
          style={[layout.center, styles.tile, compact && styles.compactTile, chosen && surfaces.chosen]}
        >
          <Icon name={ACTIVITY_ICONS[activity]} color={ink} size={30} />
          <Text variant={compact ? 'smallChip' : 'chip'} color={ink}>
            {t(`activities.${activity}`)}
          </Text>
        </Touchable>
      </View>
    );
  }

  return (
    <View role="radiogroup" aria-label={t('start.activity')} style={layout.stack}>
      <View style={styles.grid}>{WHEELED_ACTIVITIES.map(tile)}</View>
      <SectionLabel>{t('start.moreActivities')}</SectionLabel>
      <View style={styles.grid}>{MORE_ACTIVITIES.map(tile)}</View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -space.xs },
  cell: { minWidth: '33.3%', padding: space.xs },
  tile: {
    minHeight: 76,
    gap: space.xxs,
    padding: space.xxs,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.raised,
  },
  compactTile: { minHeight: 68 },
}));
