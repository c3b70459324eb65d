import type { ReactElement } from 'react';

import { useWording } from '../../hooks/useWording';
import { Badge } from './Badge';

export function GpsBadge({ accuracyM, large }: { accuracyM: number | null; large?: boolean }): ReactElement {
  const { t } = useWording();
  return accuracyM === null ? (
    <Badge large={large} tone="warning" icon="crosshairs-question" label={t('gps.searching')} />
  ) : (
    <Badge large={large} tone="accent" icon="crosshairs-gps" label={t('gps.ready', { metres: accuracyM })} />
  );
}
