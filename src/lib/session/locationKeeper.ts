import { Mutex } from 'async-mutex';

import type { LocationService } from '../../services/location';
import { bestEffort } from '../bestEffort';
import type { Wording } from '../format/wording';
import type { SessionState } from './types';

/** Keeps location running from the start of the countdown to Stop or Cancel, and never beyond. */
interface LocationKeeper {
  follow(state: SessionState): void;
  /** Starts a live ride's updates again. Android refuses that from the background, or with location switched off. */
  restart(): void;
  settled(): Promise<void>;
}

type Need = 'on' | 'off' | 'asFound';

function needOf(state: SessionState): Need {
  // After a restart, updates that outlived the app go on, and ones that did not wait for the rider's choice.
  if (state.phase === 'riding' && !state.dormant) return state.recovered ? 'asFound' : 'on';
  return state.phase === 'countdown' ? 'on' : 'off';
}

export function createLocationKeeper(location: LocationService, wording: () => Wording): LocationKeeper {
  // In turn, so that a quick Cancel cannot overtake the start.
  const turn = new Mutex();
  let need: Need = 'asFound';
  let endCountdown: (() => void) | null = null;

  function apply(): void {
    void bestEffort(() =>
      turn.runExclusive(() => {
        const { t } = wording();
        if (need === 'off') return location.stop();
        return location.start({ title: t('lockScreen.serviceTitle'), body: t('lockScreen.serviceBody') });
      }),
    );
  }

  return {
    follow(state) {
      if (state.phase !== 'countdown') {
        endCountdown?.();
        endCountdown = null;
      } else if (!endCountdown) {
        location.keepTimersRunning(new Promise((resolve) => (endCountdown = resolve)));
      }
      if (needOf(state) === need) return;
      need = needOf(state);
      if (need !== 'asFound') apply();
    },
    restart() {
      if (need === 'on') apply();
    },
    settled: () => turn.waitForUnlock(),
  };
}
