import type { Clock } from '../../src/services/clock';
import type { Fix, LocationService } from '../../src/services/location';
import { phone, setPhone } from '../simulator/controls';

/** A receiver that asks `nextFix` once a second. */
export function createLocation(clock: Clock, nextFix: () => Fix | null): LocationService {
  let deliver: ((fixes: Fix[]) => Promise<void>) | undefined;
  let cancel: (() => void) | undefined;

  async function tick(): Promise<void> {
    cancel = clock.after(1000, tick);
    const fix = nextFix();
    if (fix) await deliver?.([fix]);
  }

  return {
    async start() {
      if (!phone().locating) cancel = clock.after(1000, tick);
      setPhone({ locating: true });
    },
    async stop() {
      cancel?.();
      setPhone({ locating: false });
    },
    isRunning: async () => phone().locating,
    onFixes: (listener) => (deliver = listener),
    // The preview's timers never freeze.
    keepTimersRunning: () => undefined,
  };
}
