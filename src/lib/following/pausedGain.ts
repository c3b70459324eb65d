import type { Attempt } from './attempt';
import type { Place } from './leg';
import type { Rider } from './rider';
import { TELLS_DIRECTION_M } from './thresholds';

/** A rider who resumes within this distance rested on the spot. */
const ON_THE_SPOT_M = 15;

/** Call before the step's travel is added. */
export function notePause(attempt: Attempt, rider: Rider): void {
  const { place, pause, travelM, pausedGainM } = attempt;
  if (!place) return;
  const moved = rider.movedM > ON_THE_SPOT_M;
  if (moved) attempt.streakM = 0;
  attempt.pause = pause
    ? { ...pause, moved: pause.moved || moved }
    : { progressM: place.progressM, travelM, gainM: pausedGainM, moved };
}

/**
 * Progress since the pause that riding does not explain. The first place found is the least that fits, so the next
 * few fixes can only raise the gain, unless the rider is found on another stretch.
 */
export function measurePausedGain(attempt: Attempt, place: Place, foundAnew: boolean): void {
  const { pause } = attempt;
  if (!pause) return;
  const unexplainedM = place.progressM - pause.progressM - (attempt.travelM - pause.travelM);
  const gainM = pause.gainM + Math.max(0, unexplainedM);
  attempt.pausedGainM = foundAnew ? gainM : Math.max(gainM, attempt.pausedGainM);
  if (!pause.moved || attempt.streakM >= TELLS_DIRECTION_M) attempt.pause = null;
}
