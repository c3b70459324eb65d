import * as Notifications from 'expo-notifications';

import type { KeyValueStore } from '../../services/keyValue';
import type { LockScreenContent, LockScreenService } from '../../services/lockScreen';
import { clock } from '../clock';
import { buttonsFor } from './buttons';
import { listenForPresses } from './notificationPresses';
import { createRideChannel, RIDE_CHANNEL } from './rideChannel';

/** Posting resolves before the notification is up, so a dismissal within this time can overtake it. */
const POSTING_MS = 500;

async function registerButtons(content: LockScreenContent): Promise<void> {
  await Notifications.setNotificationCategoryAsync(
    content.phase,
    buttonsFor(content).map(({ id, label }) => ({
      identifier: id,
      buttonTitle: label,
      // Opening the app would make the press wait for an unlock.
      options: { opensAppToForeground: false },
    })),
  );
}

async function post({ phase, title, status, clockText, figures }: LockScreenContent): Promise<void> {
  await Notifications.scheduleNotificationAsync({
    identifier: 'ride',
    trigger: { channelId: RIDE_CHANNEL },
    content: {
      // A notification cannot tick, and a count that is seconds behind would mislead.
      title: phase === 'countdown' ? status : `${status} · ${clockText}`,
      subtitle: title,
      body: figures.map(({ label, value }) => `${label} ${value}`).join(' · '),
      categoryIdentifier: phase,
      sticky: true,
      autoDismiss: false,
      sound: false,
    },
  });
}

/** Android's ongoing notification. */
export function createRideNotification(store: KeyValueStore): LockScreenService {
  let registeredFor: string | undefined;
  let postedAt: number | null = null;

  // While the app is in the foreground, Android shows only what this lets through.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowList: postedAt !== null,
      shouldShowBanner: false,
      shouldPlaySound: false,
      shouldSetBadge: false,
    }),
  });

  return {
    async show(content) {
      const registration = JSON.stringify([content.rideId, content.phase, content.labels]);
      if (registration !== registeredFor) {
        await Promise.all([createRideChannel(content.labels.channel), registerButtons(content)]);
        registeredFor = registration;
      }
      postedAt = clock.steady();
      await post(content);
    },
    async hide() {
      const stillPosting = postedAt !== null && clock.steady() - postedAt < POSTING_MS;
      postedAt = null;
      await Notifications.dismissAllNotificationsAsync();
      if (!stillPosting) return;
      await new Promise<void>((resolve) => clock.after(POSTING_MS, resolve));
      await Notifications.dismissAllNotificationsAsync();
    },
    // A locked Android phone vibrates for as long as the location service runs.
    async alert() {},
    onCommand: (listener) => listenForPresses(store, listener),
  };
}
