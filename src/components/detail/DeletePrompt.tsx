import type { ReactElement } from 'react';

import { goBack } from '../../hooks/navigation';
import { useRideChange } from '../../hooks/useRideChange';
import type { RideWithRuns } from '../../hooks/useRideQueries';
import { useWording } from '../../hooks/useWording';
import { rideDeleted } from '../../store/filter';
import { Banner } from '../common/Banner';
import { Confirm } from '../common/Confirm';

export function DeletePrompt({ ride, runs, onClose }: RideWithRuns & { onClose(): void }): ReactElement {
  const { t } = useWording();
  const linkedRuns = runs.filter((run) => run.followedRideId === ride.id).length;
  const deleting = useRideChange(async ({ storage, store }) => {
    await storage.rides.remove(ride.id);
    store.dispatch(rideDeleted(ride.id));
    onClose();
    goBack();
  });
  return (
    <Confirm
      title={t('detail.deleteTitle')}
      message={t('detail.deleteBody', { title: ride.title })}
      action={{ kind: 'danger', label: t('detail.deleteAction'), onPress: deleting.mutate }}
      progress={deleting}
      onClose={onClose}
    >
      {linkedRuns > 0 && <Banner text={t('detail.deleteUnlinks', { count: linkedRuns })} />}
    </Confirm>
  );
}
