import {
  addNotificationResponseReceivedListener,
  type NotificationResponse,
  type NotificationTaskPayload,
  registerTaskAsync,
} from 'expo-notifications';
import { defineTask } from 'expo-task-manager';

import type { KeyValueStore } from '../../services/keyValue';
import type { RideCommand } from '../../services/lockScreen';
import { readButtonId } from './buttons';
import { createOncePerPress } from './oncePerPress';

const PRESSES_TASK = 'rollspur-presses';

/** Defines a background task, so it must run while the entry loads. */
export function listenForPresses(
  store: KeyValueStore,
  listener: (command: RideCommand, rideId: string) => Promise<void>,
): void {
  const once = createOncePerPress(store);

  async function receive({ actionIdentifier, notification }: NotificationResponse): Promise<void> {
    const press = readButtonId(actionIdentifier);
    // A press has no id, but each one leads to a new posting, and that has a new date.
    if (press) await once(`${press.command}@${notification.date}`, () => listener(press.command, press.rideId));
  }

  // The task misses presses in the foreground, and the listener those that launch the app.
  defineTask<NotificationTaskPayload>(PRESSES_TASK, async ({ data }) => {
    if ('actionIdentifier' in data) await receive(data);
  });
  void registerTaskAsync(PRESSES_TASK);
  addNotificationResponseReceivedListener((response) => void receive(response));
}
