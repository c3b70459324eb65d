import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import { memo, type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';

import { space } from '../../constants/theme';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useCompact } from '../../hooks/useCompact';
import { useDelayed } from '../../hooks/useDelayed';
import { useHistoryPages } from '../../hooks/useRideQueries';
import { useToday } from '../../hooks/useToday';
import { useWording } from '../../hooks/useWording';
import { groupByMonth, type MonthHeading } from '../../lib/monthGroups';
import { type HistoryFilter, narrowsHistory } from '../../lib/storage/historyFilter';
import { filterReset } from '../../store/filter';
import { SectionLabel } from '../common/Headings';
import { layout } from '../common/layout';
import { Loading } from '../common/Loading';
import { Emblem, LoadFailure, Message } from '../common/Message';
import { Text } from '../common/Text';
import { MapCredit } from '../map/MapCredit';
import { HistoryHeader } from './HistoryHeader';
import { NoRides } from './NoRides';
import { RIDE_ROW_PT, RideRow } from './RideRow';

const TYPING_GAP_MS = 200;

function MonthRow({ month, metres }: MonthHeading): ReactElement {
  const { t, date, totalKm } = useWording();
  return (
    <View style={[layout.spread, styles.item]}>
      <SectionLabel>{date(month, 'monthAndYear')}</SectionLabel>
      <Text variant="label" color="softInk">
        {totalKm(metres)} {t('units.km')}
      </Text>
    </View>
  );
}

function NothingFound({ narrowed }: { narrowed: boolean }): ReactElement {
  const dispatch = useDispatch();
  const compact = useCompact();
  const { t } = useWording();
  if (!narrowed)
    return (
      <NoRides
        action={{ kind: 'primary', icon: 'play', label: t('home.start'), onPress: () => router.navigate('/start') }}
      />
    );
  return (
    <Message
      picture={!compact && <Emblem icon="magnify" />}
      title={t('history.noMatch')}
      body={t('history.noMatchBody')}
      action={{ label: t('history.reset'), onPress: () => dispatch(filterReset()) }}
    />
  );
}

const Results = memo(function Results({ filter }: { filter: HistoryFilter }): ReactElement {
  const today = useToday();
  const { data, isError, isPlaceholderData, hasNextPage, fetchNextPage, refetch } = useHistoryPages(filter);
  const items = useMemo(() => groupByMonth(data?.pages ?? []), [data]);

  function footer(): ReactElement {
    if (isError) return <LoadFailure onRetry={refetch} />;
    if (items.length > 0 && !hasNextPage) return <MapCredit />;
    const narrowed = narrowsHistory(filter);
    const waiting = !data || hasNextPage || (isPlaceholderData && !narrowed);
    return waiting ? <Loading heights={[RIDE_ROW_PT, RIDE_ROW_PT]} /> : <NothingFound narrowed={narrowed} />;
  }

  return (
    <FlashList
      data={items}
      keyExtractor={(item) => ('month' in item ? item.month : item.id)}
      getItemType={(item) => ('month' in item ? 'month' : 'ride')}
      renderItem={({ item }) => (
        <View style={styles.item}>
          {'month' in item ? <MonthRow {...item} /> : <RideRow ride={item} today={today} />}
        </View>
      )}
      ListHeaderComponent={HistoryHeader}
      ListFooterComponent={<View style={styles.footer}>{footer()}</View>}
      onEndReached={() => hasNextPage && fetchNextPage({ cancelRefetch: false })}
      onEndReachedThreshold={2}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
});

/** The field echoes each keystroke at once, and the list follows in the first gap. */
export function HistoryList(): ReactElement {
  const filter = useAppSelector((state) => state.filter);
  return <Results filter={useDelayed(filter, TYPING_GAP_MS)} />;
}

const styles = StyleSheet.create({
  content: { padding: space.lg },
  item: { paddingTop: space.sm },
  footer: { paddingTop: space.md },
});
