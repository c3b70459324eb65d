import { Mutex } from 'async-mutex';

import type { Services } from '../../services';
import { bestEffort } from '../bestEffort';
import type { Wording } from '../format/wording';
import { lockScreenContent, lockScreenPhase, lockScreenStatus } from './lockScreenContent';
import type { SessionState } from './types';

// Both systems throttle an app that updates much more often.
const REFRESH_MS = 5000;

/** Keeps the notification or Live Activity in step with the ride, and gone without one. */
interface LockScreenKeeper {
  follow(state: SessionState): void;
  /** Shows the next state even if it looks the same. An iPhone starts a Live Activity only in the foreground. */
  forget(): void;
  settled(): Promise<void>;
}

export function createLockScreenKeeper(
  { lockScreen, location }: Pick<Services, 'lockScreen' | 'location'>,
  wording: () => Wording,
): LockScreenKeeper {
  const turn = new Mutex();
  let shown: string | null = null;

  return {
    follow(state) {
      const live = state.phase === 'countdown' || (state.phase === 'riding' && !state.dormant) ? state : null;
      const recovered = state.phase === 'riding' && state.recovered;
      const refresh = state.phase === 'riding' ? Math.floor(state.live.movingMs / REFRESH_MS) : 0;
      const gist = live ? [lockScreenPhase(live), lockScreenStatus(live, wording()), recovered, refresh].join() : '';
      if (gist === shown) return;
      shown = gist;
      // Only the newest state is worth showing.
      turn.cancel();
      void bestEffort(() =>
        turn.runExclusive(async () => {
          const abandoned = recovered && !(await location.isRunning());
          await (live && !abandoned ? lockScreen.show(lockScreenContent(live, wording())) : lockScreen.hide());
        }),
      );
    },
    forget() {
      shown = null;
    },
    settled: () => turn.waitForUnlock(),
  };
}
