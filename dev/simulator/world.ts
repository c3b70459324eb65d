import type { SessionState } from '../../src/lib/session/types';
import type { Fix } from '../../src/services/location';
import { createSimulatedClock } from '../standIns/clock';
import { controls, setPhone, watch } from './controls';
import { createRider, type Rider } from './rider';

const STORAGE_KEY = 'simulator.time';

// A time lapse runs ahead of the real clock, and a reload must not take that back.
export const clock = createSimulatedClock(Math.max(Date.now(), Number(localStorage.getItem(STORAGE_KEY))));
addEventListener('pagehide', () => localStorage.setItem(STORAGE_KEY, String(clock.now())));

let rider: Rider | null = null;
let session: SessionState = { phase: 'loading' };
let countdownEnd = 0;
let pushed: boolean | null = null;

function applyTimeLapse(): void {
  const { timeLapse } = controls();
  clock.setRate(session.phase === 'riding' && !rider?.hasArrived() ? timeLapse : Math.min(1, timeLapse));
}
watch(() => controls().timeLapse, applyTimeLapse);

/** The rider watches the app: waits for the count, rolls while it records, and stands while it is paused. */
export function observe(state: SessionState): void {
  if (state.phase === 'countdown' && session.phase !== 'countdown')
    countdownEnd = performance.now() + state.remainingMs;
  session = state;
  if ('plan' in state && state.plan.id !== rider?.rideId) rider = createRider(state.plan);
  applyTimeLapse();
}

/** When the latest countdown was due to end, on the same clock as the log. */
export function deadline(): number {
  return countdownEnd;
}

export function nextFix(): Fix | null {
  const { accuracyM, permission } = controls();
  const fix = rider?.second(clock.now(), pushed ?? (session.phase === 'riding' && session.live.status === 'recording'));
  return fix && accuracyM > 0 && (permission === 'always' || permission === 'whileUsing') ? fix : null;
}

async function pass(seconds: number, rolling: boolean): Promise<void> {
  if (pushed !== null) return;
  pushed = rolling;
  setPhone({ skipping: true });
  for (let left = seconds; left > 0 && !(rolling && rider?.hasArrived()); left--) await clock.advance(1000);
  pushed = null;
  setPhone({ skipping: false });
}

/** Rides on at once, paused or not, as far as the way goes. */
export function rideOn(metres: number): Promise<void> {
  return pass(Math.round(metres / (controls().paceKmh / 3.6)), true);
}

export function stand(seconds: number): Promise<void> {
  return pass(seconds, false);
}
