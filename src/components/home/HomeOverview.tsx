import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';

import { space } from '../../constants/theme';
import { useOverview } from '../../hooks/useRideQueries';
import { useWording } from '../../hooks/useWording';
import { filterReset } from '../../store/filter';
import { Button } from '../common/Button';
import { SectionLabel } from '../common/Headings';
import { layout } from '../common/layout';
import { Loading } from '../common/Loading';
import { LoadFailure } from '../common/Message';
import { NoRides } from '../history/NoRides';
import { RIDE_ROW_PT, RideRow } from '../history/RideRow';
import { MapCredit } from '../map/MapCredit';
import { TotalsCard } from './TotalsCard';

export function HomeOverview({ today }: { today: string }): ReactElement {
  const dispatch = useDispatch();
  const { t } = useWording();
  const { data, isError, refetch } = useOverview(today);
  if (isError) return <LoadFailure onRetry={refetch} />;
  if (!data) return <Loading heights={[172, RIDE_ROW_PT, RIDE_ROW_PT]} />;

  function seeAll(): void {
    dispatch(filterReset());
    router.navigate('/history');
  }

  return (
    <>
      <TotalsCard {...data.totals} />
      {data.latest.length === 0 ? (
        <NoRides />
      ) : (
        <View style={layout.tightStack}>
          <View style={[layout.spread, styles.heading]}>
            <SectionLabel>{t('home.latest')}</SectionLabel>
            <Button kind="quiet" size="least" label={t('home.seeAll')} onPress={seeAll} />
          </View>
          {data.latest.map((ride) => (
            <RideRow key={ride.id} ride={ride} today={today} />
          ))}
          <MapCredit />
        </View>
      )}
    </>
  );
}

// The button's padding reaches into the margins, so that its text lines up with the cards.
const styles = StyleSheet.create({ heading: { marginVertical: -space.sm, marginRight: -space.md } });
