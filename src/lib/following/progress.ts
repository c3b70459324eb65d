import { isAtBreak, type Attempt } from './attempt';
import { cover } from './coverage';
import { leapTo, noteUnseen } from './leap';
import type { Place } from './leg';
import { measurePausedGain, notePause } from './pausedGain';
import type { Rider } from './rider';
import type { Route } from './route';
import { lastSureOf, lookElsewhere, lookNearby } from './sighting';
import { withSplit } from './splits';
import { BACK_ON_ROUTE_M, OFF_ROUTE_FIXES, TURN_M } from './thresholds';

/** Within 25° of the course's way: riding along it, not across. */
const RUNS_ALONG = 0.9;

/** Where to look for the rider: `nowhere` when they are known to be off the route. */
type Scope = 'nowhere' | 'nearby' | 'anywhere';

/** Moves an attempt on by one step: along the stretch where the rider was if that fits, else to one that does. */
export function advance(attempt: Attempt, route: Route, rider: Rider, scope: Scope): void {
  const { way, clockMs } = rider.step;
  const was = attempt.place;
  if (way === 'paused') notePause(attempt, rider);
  if (rider.reappeared && (scope !== 'nowhere' || attempt.missedFixes < OFF_ROUTE_FIXES)) noteUnseen(attempt, rider);
  attempt.travelM += rider.travelM;

  const near = scope === 'nowhere' ? null : lookNearby(attempt, rider);
  const elsewhere = scope === 'anywhere' ? lookElsewhere(attempt, route, rider, near) : null;
  const place = elsewhere ?? near;
  if (!place) {
    attempt.missedFixes++;
    goAstray(attempt, rider);
    return;
  }

  if (was && !elsewhere) rideOn(attempt, was, place, rider);
  else leapTo(attempt, lastSureOf(attempt, rider), place, rider);
  if (attempt.pause) measurePausedGain(attempt, place, way === 'paused' || place !== near || attempt.missedFixes > 0);
  attempt.place = place;
  attempt.missedFixes = 0;
  attempt.offsetAreaM2 += place.offsetM * rider.travelM;
  if (attempt.startMs !== null && attempt.anchor === place) {
    attempt.splits = withSplit(attempt.splits, place.progressM, clockMs - attempt.startMs);
  }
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
  if (isAtBreak(attempt)) return;
  attempt.astrayM += rider.travelM;
  if (attempt.astrayM >= TURN_M) attempt.streakM = 0;
}
