import type { Clock } from '../../services/clock';
import type { Fix } from '../../services/location';

// A fix counts as just taken when it is no further ahead of the present, or behind it, than these.
const EARLY_MS = 50;
const FRESH_MS = 2000;
const SET_BACK_MS = 1000;
// A wall clock that leaps this far while the steady clock hardly moves was set. Anything less may be sleep.
const SET_FORWARD_MS = 10 * 60_000;
const HARDLY_MOVED_MS = 5000;
const DOUBTFUL_LEAP_MS = 30_000;
// Late deliveries come in bursts. Ones that keep pace with the clock are on time, from a receiver that runs behind.
const SAME_LAG_MS = 500;
const PACED_DELIVERIES = 2;

/** The one time line of a ride's presses and fixes. It never runs backward. */
export interface TimeBase {
  now(): number;
  align(fixes: Fix[]): Fix[];
}

export function createTimeBase(clock: Clock, notBefore: number = 0): TimeBase {
  let reading = { wall: clock.now(), steady: clock.steady() };
  let phoneShift = Math.max(0, notBefore - reading.wall);
  let latest = notBefore;
  let receiverShift = 0;
  let inStep = false;
  let previous = { ts: -Infinity, lag: Infinity, paced: 0 };

  function now(): number {
    const before = reading;
    reading = { wall: clock.now(), steady: clock.steady() };
    const passed = reading.steady - before.steady;
    const leap = Math.round(reading.wall - before.wall - passed);
    if (leap < -SET_BACK_MS || (leap > SET_FORWARD_MS && passed < HARDLY_MOVED_MS)) phoneShift -= leap;
    if (Math.abs(leap) > DOUBTFUL_LEAP_MS) inStep = false;
    latest = Math.max(latest, reading.wall + phoneShift);
    return latest;
  }

  function learnReceiverShift(ts: number): void {
    const lag = now() - ts;
    const paced = ts > previous.ts && Math.abs(lag - previous.lag) <= SAME_LAG_MS ? previous.paced + 1 : 0;
    // A receiver either keeps its own time or follows the phone's.
    const fitting = [receiverShift, phoneShift].find((shift) => lag >= shift - EARLY_MS && lag <= shift + FRESH_MS);

    const fromTheFuture = lag < receiverShift;
    inStep = fitting !== undefined || (inStep && !fromTheFuture && ts >= previous.ts);
    if (fitting !== undefined) receiverShift = fitting;
    else if (fromTheFuture || (!inStep && paced >= PACED_DELIVERIES)) receiverShift = lag;
    previous = { ts, lag, paced };
    latest = Math.max(latest, ts + receiverShift);
  }

  return {
    now,
    align(fixes) {
      const newest = fixes.reduce((ts, fix) => (fix.ts > ts ? fix.ts : ts), -Infinity);
      if (Number.isFinite(newest)) learnReceiverShift(newest);
      return receiverShift === 0 ? fixes : fixes.map((fix) => ({ ...fix, ts: fix.ts + receiverShift }));
    },
  };
}
