import type { FollowCue } from '../../src/lib/following/types';
import type { RideEvent, StoredEvent } from '../../src/lib/recording/types';
import { ownRouteTimeMs, raceOf, routeOf, type Race } from '../../src/lib/tracking/race';
import { createTracker } from '../../src/lib/tracking/tracker';
import type { LiveView, RideResult } from '../../src/lib/tracking/types';

interface PlayedRide {
  result: RideResult;
  stored: StoredEvent[];
  cues: FollowCue[];
  /** What the screen showed after each fix. */
  views: (LiveView & { ts: number })[];
}

/** A race on a ride's route, against that ride. */
export function raceAgainst(original: readonly RideEvent[]): Race | null {
  const route = routeOf(original);
  const routeTimeMs = ownRouteTimeMs(original);
  return route && raceOf(route, routeTimeMs === null ? [] : [{ events: original, direction: 'forward', routeTimeMs }]);
}

/** Delivers a ride's events one by one, following the original if there is one. */
export function playRide(ride: readonly RideEvent[], original?: readonly RideEvent[]): PlayedRide {
  const tracker = createTracker(original ? raceAgainst(original) : null);
  const played: Omit<PlayedRide, 'result'> = { stored: [], cues: [], views: [] };
  for (const event of ride) {
    const { stored, cues } = tracker.feed([event]);
    played.stored.push(...stored);
    played.cues.push(...cues);
    if (!('press' in event)) played.views.push({ ...tracker.view(event.ts), ts: event.ts });
  }
  return { ...played, result: tracker.result() };
}
