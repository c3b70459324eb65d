import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '../../constants/theme';
import { useDuring } from '../../hooks/useAppSelector';
import { useWording } from '../../hooks/useWording';
import { Badge } from '../common/Badge';

const LOOKS = {
  paused: { tone: 'warning', icon: 'pause' },
  recording: { tone: 'danger', icon: 'record' },
  following: { tone: 'accent', icon: 'navigation-variant-outline' },
} as const;

export function RideStatus(): ReactElement | null {
  const { t } = useWording();
  const status = useDuring('riding', ({ live, plan }) => {
    if (live.status === 'paused') return 'paused';
    return plan.record ? 'recording' : 'following';
  });
  const direction = useDuring('riding', ({ live }) => live.follow?.direction);
  if (!status) return null;
  return (
    <View style={styles.badges}>
      <Badge label={t(`ride.${status}`)} {...LOOKS[status]} />
      {direction && (
        <Badge
          tone="route"
          icon={direction === 'forward' ? 'arrow-right' : 'arrow-left'}
          label={t(`directions.${direction}`)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badges: { alignSelf: 'flex-start', alignItems: 'flex-end', gap: space.xs, maxWidth: '100%' },
});
