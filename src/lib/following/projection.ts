import { placeOn, type Place } from './leg';
import type { Rider } from './rider';
import { placesAround, type Course, type Route } from './route';
import { OFF_ROUTE_M } from './thresholds';

/** A place this near and this well aligned needs no comparing with others. */
const SNUG_M = 12;
const SNUG_ALIGNMENT = 0.8;

/** Within 60° of the course's way. */
const HEADS_ALONG = 0.5;

/** The rider's place on the stretch where they were, or null when they have left it. */
export function placeNear({ legs }: Course, was: Place, rider: Rider): Place | null {
  let place = placeOn(was.leg, rider);
  for (let next = legs[was.leg.index + 1]; next && place.progressM >= next.startM; next = legs[next.index + 1]) {
    const onNext = placeOn(next, rider);
    if (onNext.offsetM > place.offsetM) break;
    place = onNext;
  }
  if (place.offsetM <= SNUG_M && place.alignment >= SNUG_ALIGNMENT) return place;

  const fromM = was.progressM - rider.movedM - SNUG_M;
  const toM = was.progressM + 1.5 * rider.movedM + OFF_ROUTE_M;
  let first = was.leg.index;
  while (first > 0 && (legs[first]?.startM ?? 0) > fromM) first--;

  let best: Place | null = null;
  let leastMisfit = Infinity;
  for (let leg = legs[first]; leg && leg.startM <= toM; leg = legs[leg.index + 1]) {
    const candidate = placeOn(leg, rider);
    if (candidate.offsetM > OFF_ROUTE_M) continue;
    const misfit = misfitM(candidate) + Math.abs(candidate.progressM - was.progressM - rider.travelM) / 5;
    if (misfit < leastMisfit) {
      best = candidate;
      leastMisfit = misfit;
    }
  }
  return best;
}

/** Of all places on the course that fit the rider, the one with the least progress since `fromM`. */
export function placeAnywhere(
  route: Route,
  course: Course,
  fromM: number,
  rider: Rider,
  anyHeading: boolean,
): Place | null {
  let best: Place | null = null;
  let leastMisfit = Infinity;
  for (const place of placesAround(route, course, rider, OFF_ROUTE_M)) {
    if (place.offsetM > OFF_ROUTE_M || (!anyHeading && place.alignment < HEADS_ALONG)) continue;
    // Riders mostly go on, so a place behind has to be much nearer than one ahead.
    const gainM = place.progressM - fromM;
    const misfit = 2 * misfitM(place) + (gainM < 0 ? -3 * gainM : gainM);
    if (misfit >= leastMisfit) continue;
    best = place;
    leastMisfit = misfit;
  }
  return best;
}

/** Heading against the course weighs as much as being at the edge of it. */
function misfitM({ offsetM, alignment }: Place): number {
  return offsetM + (OFF_ROUTE_M * (1 - alignment)) / 2;
}
