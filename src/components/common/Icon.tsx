import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactElement } from 'react';

import type { Activity } from '../../constants/activities';
import type { ColorRole } from '../../constants/theme';
import { useColors } from '../../hooks/useTheme';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

export const ACTIVITY_ICONS: Record<Activity, IconName> = {
  longboard: 'skateboard',
  skateboard: 'skateboarding',
  mountainboard: 'terrain',
  inlineSkates: 'rollerblade',
  rollerSkates: 'roller-skate',
  scooter: 'scooter',
  other: 'dots-horizontal',
  walk: 'walk',
  hike: 'hiking',
  bike: 'bike',
};

interface Props {
  name: IconName;
  size?: number;
  color?: ColorRole;
}

export function Icon({ name, size = 22, color = 'ink' }: Props): ReactElement {
  return <MaterialCommunityIcons name={name} size={size} color={useColors()[color]} aria-hidden />;
}
