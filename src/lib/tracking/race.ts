import { closedFollowing } from '../following/finish';
import { routeAlong, type Route } from '../following/route';
import type { Race, TimedRun } from '../following/state';
import { SHORTEST_ROUTE_M } from '../following/thresholds';
import type { Direction } from '../following/types';
import { trackLines } from '../recording/track';
import type { RideEvent } from '../recording/types';
import { createEngine, feedEngine, type Engine } from './engine';

export type { Race };

interface SavedRun {
  events: readonly RideEvent[];
  direction: Direction;
  routeTimeMs: number;
}

/** Null when the ride is too short to time. */
export function routeOf(events: readonly RideEvent[]): Route | null {
  const { track } = replay(null, events);
  return track.distanceM < SHORTEST_ROUTE_M ? null : routeAlong(trackLines(track));
}

/** Replays the best run of each direction once, to learn its time at every progress. */
export function raceOf(route: Route, bestRuns: readonly SavedRun[]): Race {
  const best: Partial<Record<Direction, TimedRun>> = {};
  for (const { events, direction, routeTimeMs } of bestRuns) {
    best[direction] = { direction, routeTimeMs, splits: fastestRun(route, events)?.splits ?? null };
  }
  return { route, best };
}

/** The time of a ride on its own route, by the rules that time its repeats. */
export function ownRouteTimeMs(events: readonly RideEvent[]): number | null {
  const route = routeOf(events);
  return (route && fastestRun(route, events))?.routeTimeMs ?? null;
}

function fastestRun(route: Route, events: readonly RideEvent[]): TimedRun | null {
  const { following } = replay({ route, best: {} }, events);
  return following && closedFollowing(following).fastest;
}

function replay(race: Race | null, events: readonly RideEvent[]): Engine {
  const engine = createEngine(race);
  feedEngine(engine, events);
  return engine;
}
