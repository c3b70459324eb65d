import { metresApart } from '../geo/plane';
import type { Attempt } from './attempt';
import { cover } from './coverage';
import { pointAt, type Place } from './leg';
import type { Rider } from './rider';
import type { Course } from './route';
import { OFF_ROUTE_FIXES, OFF_ROUTE_M } from './thresholds';

/** The rider turned up on another stretch of the course. Decides how much of the way there counts as ridden. */
export function leapTo(attempt: Attempt, place: Place, rider: Rider): void {
  const { anchor, coverage, course, unseenM, astrayM } = attempt;
  const toM = place.progressM;
  const gainM = anchor ? toM - anchor.progressM : 0;
  const stayedOnRoute = attempt.missedFixes < OFF_ROUTE_FIXES;
  attempt.unprovenM = 0;

  if (gainM > 0 && unseenM > 0 && gainM <= unseenM + astrayM) {
    const crossedM = Math.min(gainM, unseenM);
    cover(coverage, toM - crossedM, toM);
    attempt.unseenM -= crossedM;
    if (!attempt.pause) {
      attempt.travelM += Math.max(0, crossedM - rider.travelM);
      attempt.streakM += place.alignment > 0 ? Math.min(crossedM, rider.travelM) : 0;
    }
  } else if (gainM > 0 && anchor && stayedOnRoute && isKnot(course, anchor, place)) {
    cover(coverage, anchor.progressM, toM);
  } else {
    // A turn shows only after a few metres, and those were already ridden on the new stretch.
    if (anchor && stayedOnRoute) cover(coverage, Math.max(0, toM - Math.min(astrayM, OFF_ROUTE_M)), toM);
    attempt.streakM = 0;
    if (attempt.startMs !== null) attempt.unprovenM = Math.abs(gainM);
  }

  if (place.alignment > 0) attempt.astrayM = 0;
  if (attempt.unprovenM === 0) attempt.anchor = place;
}

/** Where the original milled about on one spot, passing that spot rides all of it. */
function isKnot({ legs }: Course, from: Place, to: Place): boolean {
  const entry = pointAt(from);
  const exit = pointAt(to);
  for (let leg = legs[from.leg.index + 1]; leg && leg.index <= to.leg.index; leg = legs[leg.index + 1]) {
    if (metresApart(leg, entry) > OFF_ROUTE_M && metresApart(leg, exit) > OFF_ROUTE_M) return false;
  }
  return true;
}
