import { isAtBreak, provenProgressOf, type Attempt } from './attempt';
import type { Place } from './leg';
import { placeAnywhere, placeNear } from './projection';
import type { Rider } from './rider';
import type { Route } from './route';
import { NEAR_END_M, OFF_ROUTE_FIXES, OFF_ROUTE_M, TURN_M } from './thresholds';

/** The rider's place on the stretch where they were. */
export function lookNearby(attempt: Attempt, rider: Rider): Place | null {
  if (!attempt.place || rider.reappeared) return null;
  const near = placeNear(attempt.course, attempt.place, rider);
  return near && near.progressM < attempt.place.progressM && isWayAcrossBreak(attempt, near) ? null : near;
}

/** The place from which a rider who turns up on another stretch has come. */
export function lastSureOf(attempt: Attempt, rider: Rider): Place | null {
  return rider.reappeared && attempt.missedFixes === 0 ? attempt.place : attempt.anchor;
}

/** Another stretch that fits, for a rider who has left theirs, has turned on it, or has only lately leapt to it. */
export function lookElsewhere(attempt: Attempt, route: Route, rider: Rider, near: Place | null): Place | null {
  const turned = attempt.astrayM >= TURN_M && (near ? near.alignment < 0 : rider.reappeared);
  if (near && !turned && attempt.unprovenM <= 0) return null;
  const anyHeading = rider.reappeared || (!near && attempt.pause !== null);
  const isUrgent = anyHeading || (!near && attempt.missedFixes < OFF_ROUTE_FIXES);
  if (!isUrgent && attempt.travelM < attempt.nextSearchM) return null;

  attempt.nextSearchM = attempt.travelM + TURN_M;
  const fromM = lastSureOf(attempt, rider)?.progressM ?? 0;
  // With fixes far apart every step is a reappearance, and a turn must still be noticed.
  let found = !anyHeading || turned ? placeAnywhere(route, attempt.course, fromM, rider, false) : null;
  if (!found && anyHeading) found = placeAnywhere(route, attempt.course, fromM, rider, true);
  if (!found || isWayAcrossBreak(attempt, found)) return null;
  return !near || turned || undoesLeap(found, near, fromM) ? found : null;
}

/** A leap is taken back when the rider returns to where it began, and not for the lap before that. */
function undoesLeap(found: Place, near: Place, fromM: number): boolean {
  return Math.abs(found.progressM - near.progressM) > OFF_ROUTE_M && found.progressM >= fromM - OFF_ROUTE_M;
}

/** The way across a break may lead back along the route, as when the original walked up its hill in a pause. */
function isWayAcrossBreak(attempt: Attempt, place: Place): boolean {
  return place.progressM < provenProgressOf(attempt) - NEAR_END_M && isAtBreak(attempt);
}
