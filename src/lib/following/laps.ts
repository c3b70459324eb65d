import { metresApart } from '../geo/plane';
import type { Point } from '../geo/types';
import { placeOn, type Leg } from './leg';
import { NEAR_END_M } from './thresholds';

/** Between two passes the route draws away from the finish by at least this much. */
const SWING_M = 10;

/** Less riding than this between all passes is milling about at the finish, not laps. */
const MILLING_M = 400;

/** How far along a course the rider must be for its finish circle to count. */
export interface FinishWindow {
  /** The middle of the last lap, or of a route without laps. */
  lastLapFromM: number;
  /** Later than that where the original left the finish after its last lap and came back to it. */
  lastPassFromM: number;
}

export function finishWindowOf(legs: readonly Leg[], lengthM: number, finish: Point): FinishWindow {
  const passes = passesOf(legs, finish);
  const lapM = lapLengthOf(passes, lengthM);
  const lastLapFromM = lengthM - (lapM ?? lengthM) / 2;
  if (lapM === null) return { lastLapFromM, lastPassFromM: lastLapFromM };

  const lastAwayM = legs.filter((leg) => metresApart(leg, finish) > NEAR_END_M).pop()?.startM ?? 0;
  const passBeforeM = passes.filter((passM) => passM < lastAwayM).pop() ?? 0;
  return { lastLapFromM, lastPassFromM: Math.max(lastLapFromM, (passBeforeM + lastAwayM) / 2) };
}

/** The length of one lap on a route that passes its finish three times or more, else null. */
function lapLengthOf(passes: readonly number[], lengthM: number): number | null {
  const laps = passes.slice(1).map((passM, index) => passM - (passes[index] ?? 0));
  laps.sort((a, b) => b - a);

  const lappedM = laps.reduce((sum, lapM) => sum + lapM, 0);
  if (lappedM < Math.min(MILLING_M, lengthM / 2)) return null;

  // The median by distance, so that milling about near the finish does not pass for many short laps.
  let halfM = lappedM / 2;
  const typicalM = laps.find((lapM) => (halfM -= lapM) <= 0);
  const secondLongestM = laps[1];
  return typicalM && secondLongestM && secondLongestM >= typicalM / 2 ? typicalM : null;
}

/** The progress at each closest approach to the finish. */
function passesOf(legs: readonly Leg[], finish: Point): number[] {
  const pose = { ...finish, headingX: 0, headingY: 0 };
  const passes: number[] = [];
  let closestM = Infinity;
  let furthestM = Infinity;
  for (const leg of legs) {
    const cornerM = metresApart(leg, finish);
    if (cornerM > furthestM) furthestM = cornerM;
    if (cornerM - leg.lengthM > NEAR_END_M) continue;
    const { offsetM, progressM } = placeOn(leg, pose);
    const isNewPass = furthestM >= Math.max(closestM, offsetM) + SWING_M;
    if (offsetM > NEAR_END_M || (!isNewPass && offsetM >= closestM)) continue;
    if (!isNewPass) passes.pop();
    passes.push(progressM);
    closestM = furthestM = offsetM;
  }
  return passes;
}
