import type { Attempt } from './attempt';
import { cover } from './coverage';
import { leapTo } from './leap';
import type { Place } from './leg';
import { measurePausedGain, notePause } from './pausedGain';
import { placeAnywhere, placeNear } from './projection';
import type { Rider } from './rider';
import type { Route } from './route';
import { withSplit } from './splits';
import { BACK_ON_ROUTE_M, OFF_ROUTE_FIXES, OFF_ROUTE_M } from './thresholds';

/** Going this far without riding the course is a turn, not jitter. It is also the way between two searches. */
const TURN_M = 10;

/** Within 25° of the course's way: riding along it, not across. */
const RUNS_ALONG = 0.9;

/** Moves an attempt on by one step: along the stretch where the rider was if that fits, else to one that does. */
export function advance(attempt: Attempt, route: Route, rider: Rider, offRoute: boolean): void {
  const { way, clockMs } = rider.step;
  const was = attempt.place;
  if (way === 'paused') notePause(attempt, rider);
  if (way !== 'seen' && (!offRoute || attempt.missedFixes < OFF_ROUTE_FIXES)) attempt.unseenM = rider.unseenReachM;
  attempt.travelM += rider.travelM;

  const reappeared = way !== 'seen' && rider.movedM > TURN_M;
  const near = was && !offRoute && !reappeared ? placeNear(attempt.course, was, rider) : null;
  const isCertain = offRoute || (near !== null && near.alignment >= 0 && attempt.unprovenM <= 0);
  const from = reappeared && attempt.missedFixes === 0 ? was : attempt.anchor;
  const elsewhere = isCertain ? null : lookElsewhere(attempt, route, rider, { from, near, reappeared });
  const place = elsewhere ?? near;
  if (!place) {
    attempt.missedFixes++;
    goAstray(attempt, rider);
    return;
  }

  if (was && !elsewhere) rideOn(attempt, was, place, rider);
  else leapTo(attempt, from, place, rider);
  attempt.place = place;
  attempt.missedFixes = 0;
  attempt.offsetAreaM2 += place.offsetM * rider.travelM;
  if (attempt.pause) measurePausedGain(attempt, place);
  if (attempt.startMs !== null && attempt.anchor === place) {
    attempt.splits = withSplit(attempt.splits, place.progressM, clockMs - attempt.startMs);
  }
}

interface Clues {
  from: Place | null;
  near: Place | null;
  reappeared: boolean;
}

function lookElsewhere(attempt: Attempt, route: Route, rider: Rider, { from, near, reappeared }: Clues): Place | null {
  const turned = near !== null && near.alignment < 0 && attempt.astrayM >= TURN_M;
  if (near && !turned && attempt.unprovenM <= 0) return null;
  const anyHeading = reappeared || (!near && attempt.pause !== null);
  const isUrgent = anyHeading || (!near && attempt.missedFixes < OFF_ROUTE_FIXES);
  if (!isUrgent && attempt.travelM < attempt.nextSearchM) return null;

  attempt.nextSearchM = attempt.travelM + TURN_M;
  const search = (ignoreHeading: boolean): Place | null =>
    placeAnywhere(route, attempt.course, from?.progressM ?? 0, rider, ignoreHeading);
  // With fixes far apart every step is a reappearance, and a turn must still be noticed.
  const found = (reappeared && attempt.astrayM >= TURN_M && search(false)) || search(anyHeading);
  const isSameStretch = found && near && !turned && Math.abs(found.progressM - near.progressM) <= OFF_ROUTE_M;
  return isSameStretch ? null : found;
}

function rideOn(attempt: Attempt, was: Place, place: Place, rider: Rider): void {
  const gainM = attempt.missedFixes < OFF_ROUTE_FIXES ? place.progressM - was.progressM : 0;
  if (gainM > 0) cover(attempt.coverage, was.progressM, place.progressM);
  if (gainM <= 0 || place.alignment <= 0) {
    goAstray(attempt, rider);
    return;
  }
  attempt.astrayM = 0;
  if (place.alignment >= RUNS_ALONG && place.offsetM <= BACK_ON_ROUTE_M) {
    attempt.streakM += rider.travelM;
    attempt.unseenM = 0;
  }
  if (attempt.unprovenM > 0) attempt.unprovenM -= gainM;
  else attempt.anchor = place;
}

function goAstray(attempt: Attempt, rider: Rider): void {
  attempt.astrayM += rider.travelM;
  if (attempt.astrayM >= TURN_M) attempt.streakM = 0;
}
