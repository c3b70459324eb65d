import { useMutation } from '@tanstack/react-query';
import { useRef, useState } from 'react';

import { askForExtras, type Obstacle, obstacleIn } from '../lib/permissions';
import type { RideRequest } from '../lib/session/types';
import type { PermissionState } from '../services/permissions';
import { settingsChanged } from '../store/settings';
import { useAppSelector } from './useAppSelector';
import { usePermissions } from './usePermissions';
import { useRuntime } from './useRuntime';
import { useWording } from './useWording';

interface RideStart {
  start(): void;
  /** Starts after the system's own question, once the rider has read why it is asked. */
  askAndStart(): void;
  /** What the rider has to read first. It goes by itself once the cause is mended. */
  note: Obstacle | null;
  dismissNote(): void;
  busy: boolean;
  failed: boolean;
}

function noteFor(state: PermissionState, explained: boolean): Obstacle | null {
  return obstacleIn(state) ?? (explained || state.background ? null : 'unasked');
}

/** Settles permissions, then starts the ride. */
export function useRideStart(request: RideRequest): RideStart {
  const { services, session, store } = useRuntime();
  const { permissions } = services;
  const { t } = useWording();
  const { extrasAsked, countdownEnabled } = useAppSelector((state) => state.settings);
  const { data: granted, refetch } = usePermissions();
  const [heldUp, setHeldUp] = useState(false);
  const underWay = useRef(false);

  const attempt = useMutation({
    async mutationFn(ask: boolean) {
      if (ask) await permissions.requestForeground();
      const { data } = await refetch({ throwOnError: true });
      if (!data || noteFor(data, ask || extrasAsked)) return setHeldUp(true);
      if (!extrasAsked) {
        await askForExtras(permissions, t('lockScreen.channel'));
        store.dispatch(settingsChanged({ extrasAsked: true }));
        await refetch();
      }
      await session.start(request, countdownEnabled);
    },
    onSettled: () => (underWay.current = false),
  });

  // A double tap lands before the button has re-rendered as busy.
  function once(ask: boolean): void {
    if (!underWay.current) attempt.mutate(ask);
    underWay.current = true;
  }

  return {
    start: () => once(false),
    askAndStart: () => once(true),
    note: heldUp && granted ? noteFor(granted, extrasAsked) : null,
    dismissNote: () => setHeldUp(false),
    busy: attempt.isPending,
    failed: attempt.isError,
  };
}
