import type { LockScreenService, RideCommand } from '../../src/services/lockScreen';
import { log, phone, setPhone } from '../simulator/controls';

let deliver: ((command: RideCommand, rideId: string) => Promise<void>) | undefined;

export const lockScreen: LockScreenService = {
  show: async (content) => setPhone({ lockScreen: content }),
  hide: async () => setPhone({ lockScreen: null }),
  async alert({ title }) {
    if (phone().locked) log('opened', `notification “${title}”`);
  },
  onCommand: (listener) => (deliver = listener),
};

/** Delivers the press twice, as Android does. */
export async function pressOnLockScreen(command: RideCommand, rideId: string): Promise<void> {
  await Promise.all([deliver?.(command, rideId), deliver?.(command, rideId)]);
}
