import { Mutex } from 'async-mutex';

import type { KeyValueStore } from '../../services/keyValue';

const STORAGE_KEY = 'handledPresses';
const REMEMBERED = 20;

/**
 * Android hands one press to the task and to the listener, and may keep it queued for a later launch. An old Pause
 * must not undo the Resume that followed it, so handled presses are remembered across launches.
 */
export function createOncePerPress(store: KeyValueStore): (pressId: string, act: () => Promise<void>) => Promise<void> {
  // A repeat waits its turn, so the task that keeps the app alive stays open until the press has been acted on.
  const turns = new Mutex();
  let handled: string[] | undefined;

  return (pressId, act) =>
    turns.runExclusive(async () => {
      // The buttons must work on a full disk too.
      handled ??= (await store.getItem(STORAGE_KEY).catch(() => null))?.split(' ') ?? [];
      if (handled.includes(pressId)) return;
      handled = [...handled, pressId].slice(-REMEMBERED);
      await act();
      await store.setItem(STORAGE_KEY, handled.join(' ')).catch(() => {});
    });
}
