import { Mutex } from 'async-mutex';
import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';
import { AppState } from 'react-native';

import type { Fix, LocationService } from '../services/location';
import { toFixes } from './toFixes';

const FIXES_TASK = 'rollspur-fixes';

const EVERY_SECOND: Location.LocationTaskOptions = {
  accuracy: Location.Accuracy.BestForNavigation,
  timeInterval: 1000,
  distanceInterval: 0,
  activityType: Location.ActivityType.Fitness,
  // The iOS default is true, whatever the documentation says.
  pausesUpdatesAutomatically: false,
  showsBackgroundLocationIndicator: true,
};

/** A stop must not overtake the start before it. */
const switching = new Mutex();
let deliver: ((fixes: Fix[]) => Promise<void>) | undefined;
let timersNeededUntil: Promise<unknown> | undefined;

// At module scope, because the system drops a task that is not defined when it launches the app for it.
defineTask<{ locations?: Location.LocationObject[] } | null>(FIXES_TASK, async ({ data }) => {
  // Android runs timers behind a locked screen only while a task callback is unsettled.
  const heldOpen = timersNeededUntil;
  timersNeededUntil = undefined;
  try {
    await deliver?.(toFixes(data?.locations ?? []));
  } finally {
    await heldOpen;
  }
});

function isRunning(): Promise<boolean> {
  return Location.hasStartedLocationUpdatesAsync(FIXES_TASK);
}

export const location: LocationService = {
  start: ({ title, body }) =>
    switching.runExclusive(async () => {
      // Android refuses even a repeated start from the background. In the foreground a repeat resubscribes.
      if (AppState.currentState !== 'active' && (await isRunning())) return;
      await Location.startLocationUpdatesAsync(FIXES_TASK, {
        ...EVERY_SECOND,
        foregroundService: { notificationTitle: title, notificationBody: body },
      });
    }),
  stop: () =>
    switching.runExclusive(async () => {
      if (await isRunning()) await Location.stopLocationUpdatesAsync(FIXES_TASK);
    }),
  isRunning,
  onFixes(listener) {
    deliver = listener;
  },
  keepTimersRunning(until) {
    timersNeededUntil = Promise.allSettled([timersNeededUntil, until]);
  },
};
