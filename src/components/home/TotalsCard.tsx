import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useWording } from '../../hooks/useWording';
import type { Totals } from '../../lib/storage/history';
import { Card, Divider } from '../common/Card';
import { Figure } from '../common/Figure';
import { layout } from '../common/layout';

export function TotalsCard({ todayM, weekM, yearM }: Totals): ReactElement {
  const { t, totalKm } = useWording();
  return (
    <Card style={layout.stack}>
      <Figure variant="figureLarge" label={t('home.week')} value={totalKm(weekM)} unit="km" />
      <Divider />
      <View style={layout.buttons}>
        <Figure style={layout.share} label={t('home.today')} value={totalKm(todayM)} unit="km" />
        <Figure style={layout.share} label={t('home.year')} value={totalKm(yearM)} unit="km" />
      </View>
    </Card>
  );
}
