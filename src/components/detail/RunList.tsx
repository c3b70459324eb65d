import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '../../constants/theme';
import { useToday } from '../../hooks/useToday';
import { useWording } from '../../hooks/useWording';
import { rankRuns } from '../../lib/ranking';
import type { Ride } from '../../lib/storage/types';
import { Text } from '../common/Text';
import { RunRow } from './RunRow';

export function RunList({ runs, onOpen }: { runs: Ride[]; onOpen(id: string): void }): ReactElement {
  const today = useToday();
  const { t } = useWording();
  const ranked = useMemo(() => rankRuns(runs), [runs]);
  const invitation = (
    <Text color="softInk" centered style={styles.invitation}>
      {t('runs.none')}
    </Text>
  );
  return (
    <FlashList
      data={ranked}
      keyExtractor={({ ride }) => ride.id}
      renderItem={({ item }) => (
        <View style={styles.item}>
          <RunRow {...item} today={today} onPress={() => onOpen(item.ride.id)} />
        </View>
      )}
      ListFooterComponent={runs.length === 1 ? invitation : null}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.lg },
  item: { paddingBottom: space.sm },
  invitation: { padding: space.xl },
});
