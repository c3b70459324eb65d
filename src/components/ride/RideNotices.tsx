import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useDuring } from '../../hooks/useAppSelector';
import { useOpenSettings, usePermissions } from '../../hooks/usePermissions';
import { useWording } from '../../hooks/useWording';
import { obstacleIn } from '../../lib/permissions';
import { Banner } from '../common/Banner';
import { GpsBadge } from '../common/GpsBadge';
import { layout } from '../common/layout';

/** Mounted when fixes stop, which is the moment to look whether location was switched off. */
function NoSignal(): ReactElement {
  const { t } = useWording();
  const { data } = usePermissions();
  const openSettings = useOpenSettings();
  const obstacle = data && obstacleIn(data);
  if (obstacle)
    return (
      <Banner
        text={t('permissions.whileRiding', { status: t(`permissions.status.${obstacle}`) })}
        action={openSettings}
      />
    );
  return (
    <View style={layout.row}>
      <GpsBadge large accuracyM={null} />
    </View>
  );
}

export function RideNotices(): ReactElement {
  const { t, range } = useWording();
  const storageFailing = useDuring('riding', (ride) => ride.storageFailing);
  const searching = useDuring('riding', (ride) => ride.gpsAccuracyM === null && !ride.recovered);
  const offRoute = useDuring('riding', ({ live: { follow } }) => (follow?.offRouteM ? range(follow.offRouteM) : null));
  const shortOfFinish = useDuring('riding', ({ live: { follow } }) =>
    follow?.stage === 'timed' && follow.shortOfFinishM ? range(follow.shortOfFinishM) : null,
  );
  return (
    <>
      {offRoute && <Banner loud text={`${t('follow.offRoute')} · ${t('follow.away', offRoute)}`} />}
      {shortOfFinish && (
        <Banner loud tone="route" icon="flag-checkered" text={t('follow.shortOfFinish', shortOfFinish)} />
      )}
      {storageFailing && <Banner tone="danger" text={t('ride.storageFailing')} />}
      {searching && <NoSignal />}
    </>
  );
}
