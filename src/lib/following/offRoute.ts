import { metresApart } from '../geo/plane';
import type { Point } from '../geo/types';
import { isAtBreak, type Attempt } from './attempt';
import type { Rider } from './rider';
import { distanceToRoute, type Route } from './route';
import { BACK_ON_ROUTE_M, OFF_ROUTE_FIXES, OFF_ROUTE_M } from './thresholds';

export interface RouteWatch {
  armed: boolean;
  noticeUp: boolean;
  /** Fixes in a row that were off the route. */
  offFixes: number;
  /** A disc that is known to lie off the route, so that no fix inside it needs a search. */
  clearing: (Point & { radiusM: number }) | null;
}

export function createRouteWatch(): RouteWatch {
  return { armed: false, noticeUp: false, offFixes: 0, clearing: null };
}

export function isOffRoute(watch: RouteWatch, route: Route, rider: Rider): boolean {
  if (watch.clearing && metresApart(watch.clearing, rider) < watch.clearing.radiusM) return true;
  const radiusM = distanceToRoute(route, rider) - OFF_ROUTE_M;
  watch.clearing = radiusM > 0 ? { x: rider.x, y: rider.y, radiusM } : null;
  return radiusM > 0;
}

/** Returns whether this fix raises the notice. */
export function noteOffRoute(watch: RouteWatch, lead: Attempt | null): boolean {
  watch.offFixes++;
  if (!watch.armed || watch.noticeUp || watch.offFixes < OFF_ROUTE_FIXES || (lead && isAtBreak(lead))) return false;
  watch.noticeUp = true;
  return true;
}

export function noteOnRoute(watch: RouteWatch, route: Route, rider: Rider): void {
  watch.offFixes = 0;
  if (watch.noticeUp && distanceToRoute(route, rider) <= BACK_ON_ROUTE_M) watch.noticeUp = false;
}
