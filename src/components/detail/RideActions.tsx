import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { RideWithRuns } from '../../hooks/useRideQueries';
import { useRuntime } from '../../hooks/useRuntime';
import { useWording } from '../../hooks/useWording';
import { startOf } from '../../lib/map/ends';
import { canBeFollowed } from '../../lib/rideLength';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { layout } from '../common/layout';

export function RideActions({ ride, original }: RideWithRuns): ReactElement {
  const { system } = useRuntime().services;
  const { t } = useWording();
  const start = startOf(ride.outline);
  const navigating = useMutation({ mutationFn: system.navigateTo });
  const followable = canBeFollowed(original);
  return (
    <View style={layout.tightStack}>
      {navigating.isError && <Banner text={t('detail.noNavigationApp')} />}
      {!followable && <Banner tone="route" icon="information-outline" text={t('detail.tooShort')} />}
      <View style={layout.buttons}>
        {start && (
          <Button
            kind="secondary"
            label={t('detail.navigate')}
            onPress={() => navigating.mutate(start)}
            style={layout.share}
          />
        )}
        {followable && (
          <Button
            label={t('detail.follow')}
            onPress={() => router.navigate(`/follow/${original.id}`)}
            style={layout.share}
          />
        )}
      </View>
    </View>
  );
}
