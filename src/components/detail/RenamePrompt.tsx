import type { ReactElement } from 'react';

import { TEXT_LIMITS } from '../../constants/limits';
import { useRideChange } from '../../hooks/useRideChange';
import { useWording } from '../../hooks/useWording';
import type { Ride } from '../../lib/storage/types';
import { TextPrompt } from '../common/TextPrompt';

export function RenamePrompt({ ride, onClose }: { ride: Ride; onClose(): void }): ReactElement {
  const { t, rideTitle } = useWording();
  const titleFor = (typed: string): string => rideTitle(typed, ride.activity, ride.startedAt);
  const renaming = useRideChange(({ storage }, typed: string) => storage.rides.rename(ride.id, titleFor(typed)));
  return (
    <TextPrompt
      title={t('detail.rename')}
      label={t('detail.title')}
      initial={ride.title}
      placeholder={titleFor('')}
      limit={TEXT_LIMITS.title}
      progress={renaming}
      onSave={(typed) => renaming.mutate(typed, { onSuccess: onClose })}
      onClose={onClose}
    />
  );
}
