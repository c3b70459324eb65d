import { metresApart } from '../geo/plane';
import type { Point } from '../geo/types';
import { placeOn, type Leg } from './leg';
import { NEAR_END_M } from './thresholds';

/** Between two passes the route draws away from the finish by at least this much. */
const SWING_M = 10;

/** The length of one lap on a route that passes its finish three times or more, else null. */
export function lapLengthOf(legs: readonly Leg[], finish: Point): number | null {
  const passes = passesOf(legs, finish);
  const laps = passes.slice(1).map((passM, index) => passM - (passes[index] ?? 0));
  laps.sort((a, b) => b - a);

  // The median by distance, so that milling about near the finish does not pass for many short laps.
  let halfM = laps.reduce((sum, lapM) => sum + lapM, 0) / 2;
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
