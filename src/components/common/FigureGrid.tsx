import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { space } from '../../constants/theme';
import { useWording } from '../../hooks/useWording';
import { longDuration } from '../../lib/format/durations';
import type { RideFigures } from '../../lib/recording/types';
import { Card } from './Card';
import { Figure } from './Figure';

/** A finished ride's four figures. */
export function FigureGrid({ ride }: { ride: RideFigures }): ReactElement {
  const { t, km, kmh } = useWording();
  return (
    <Card style={styles.grid}>
      <Figure style={styles.cell} label={t('figures.distance')} value={km(ride.distanceM)} unit="km" />
      <Figure style={styles.cell} label={t('figures.duration')} value={longDuration(ride.movingMs)} />
      <Figure style={styles.cell} label={t('figures.average')} value={kmh(ride.avgSpeedMps)} unit="kmh" />
      <Figure style={styles.cell} label={t('figures.topSpeed')} value={kmh(ride.maxSpeedMps)} unit="kmh" />
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: space.md },
  cell: { minWidth: '50%', paddingRight: space.sm },
});
