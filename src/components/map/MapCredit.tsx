import type { ReactElement } from 'react';

import { useWording } from '../../hooks/useWording';
import { Text } from '../common/Text';

export function MapCredit(): ReactElement {
  return (
    <Text variant="credit" color="softInk" centered>
      {useWording().t('map.credit')}
    </Text>
  );
}
