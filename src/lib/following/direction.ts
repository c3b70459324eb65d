import { riddenM, type Attempt } from './attempt';
import type { Following } from './state';
import { NEAR_END_M, RIDES_ROUTE_M, TELLS_DIRECTION_M } from './thresholds';

/** GPS noise alone does not make one course fit this much better than another. */
const CLOSER_FIT_M = 6;

export function fitsCloser(attempt: Attempt, other: Attempt): boolean {
  return attempt.offsetAreaM2 / attempt.travelM + CLOSER_FIT_M < other.offsetAreaM2 / other.travelM;
}

/**
 * Of two opposite readings of the same riding, the better one. An out-and-back is ridden both ways at once; it counts
 * as forward, so that its runs race each other.
 */
export function betterReading(one: Attempt, other: Attempt): Attempt {
  const forward = one.course.direction === 'forward' ? one : other;
  const backward = forward === one ? other : one;
  if (fitsCloser(forward, backward)) return forward;
  return fitsCloser(backward, forward) || riddenM(backward) > riddenM(forward) + RIDES_ROUTE_M ? backward : forward;
}

/** Both directions stay open until the riding tells them apart. If half the route has not, nothing will. */
export function tellsDirection({ attempts, gates }: Following, lead: Attempt): boolean {
  if (riddenM(lead) >= lead.course.lengthM / 2) return true;
  if (!lead.underWay && gates.forward.distanceM <= NEAR_END_M && gates.backward.distanceM <= NEAR_END_M) return false;
  return !attempts.some((other) => other.course !== lead.course && contends(other, lead));
}

function contends(other: Attempt, lead: Attempt): boolean {
  return lead.startMs === null ? other.streakM > 0 : other.startMs !== null && other.astrayM < TELLS_DIRECTION_M;
}
