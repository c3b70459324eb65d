import type { ReactElement } from 'react';

import { type ColorRole, target } from '../../constants/theme';
import { Icon, type IconName } from './Icon';
import { layout } from './layout';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  icon: IconName;
  color?: ColorRole;
  onPress(): void;
}

export function IconButton({ label, icon, color, onPress }: Props): ReactElement {
  return (
    <Touchable label={label} onPress={onPress} style={[layout.center, { width: target.least, height: target.least }]}>
      <Icon name={icon} color={color} size={26} />
    </Touchable>
  );
}
