import { metresApart } from '../geo/plane';
import type { Attempt } from './attempt';
import { cover } from './coverage';
import { pointAt, type Place } from './leg';
import type { Rider } from './rider';
import { halfLapM, type Course } from './route';
import { OFF_ROUTE_FIXES, OFF_ROUTE_M } from './thresholds';

/** One fix after a loss of signal is too little to tell the direction by. */
const UNSEEN_STREAK_M = 25;

/** Whoever vanishes at the start of a loop and reappears beside it has not ridden round. */
export function noteUnseen(attempt: Attempt, { unseenReachM, movedM }: Rider): void {
  attempt.unseenM = Math.min(unseenReachM, Math.max(attempt.course.lengthM / 2, 2 * movedM));
}

/** The rider turned up on another stretch of the course. Decides how much of the way there counts as ridden. */
export function leapTo(attempt: Attempt, from: Place | null, to: Place, rider: Rider): void {
  const { anchor, coverage, course, unseenM, astrayM } = attempt;
  const gainM = from ? to.progressM - from.progressM : 0;
  const stayedOnRoute = from !== null && attempt.missedFixes < OFF_ROUTE_FIXES;
  const crossedUnseen = gainM > 0 && unseenM > 0 && gainM <= unseenM + astrayM;

  if (crossedUnseen || (gainM > 0 && stayedOnRoute && isKnot(course, from, to))) {
    const riddenM = crossedUnseen ? spendUnseen(attempt, gainM, to, rider) : gainM;
    cover(coverage, to.progressM - riddenM, to.progressM);
    attempt.unprovenM = from === anchor ? 0 : attempt.unprovenM - gainM;
  } else {
    // A turn shows only after a few metres, and those were already ridden on the new stretch.
    const turnM = stayedOnRoute && to.alignment > 0 ? Math.min(astrayM, OFF_ROUTE_M, to.progressM) : 0;
    cover(coverage, to.progressM - turnM, to.progressM);
    attempt.streakM = 0;
    attempt.unprovenM = anchor && attempt.startMs !== null ? Math.abs(to.progressM - anchor.progressM) : 0;
  }

  attempt.astrayM = to.alignment > 0 || crossedUnseen ? 0 : astrayM + rider.travelM;
  if (attempt.unprovenM <= 0) attempt.anchor = to;
}

function spendUnseen(attempt: Attempt, gainM: number, to: Place, rider: Rider): number {
  const crossedM = Math.min(gainM, attempt.unseenM);
  attempt.unseenM -= crossedM;
  if (!attempt.pause) {
    attempt.travelM += Math.max(0, crossedM - rider.travelM);
    if (to.alignment > 0) attempt.streakM += Math.min(crossedM, UNSEEN_STREAK_M);
  }
  return crossedM;
}

/** Where the original milled about on one spot, passing that spot rides all of it. A tiny lap is no such spot. */
function isKnot(course: Course, from: Place, to: Place): boolean {
  if (to.progressM - from.progressM >= halfLapM(course)) return false;
  const { legs } = course;
  const entry = pointAt(from);
  const exit = pointAt(to);
  for (let leg = legs[from.leg.index + 1]; leg && leg.index <= to.leg.index; leg = legs[leg.index + 1]) {
    if (metresApart(leg, entry) > OFF_ROUTE_M && metresApart(leg, exit) > OFF_ROUTE_M) return false;
  }
  return true;
}
