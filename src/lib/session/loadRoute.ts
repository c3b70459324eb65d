import { bestOfEachDirection } from '../ranking';
import type { Storage } from '../storage';
import { type Race, raceOf, routeOf } from '../tracking/race';
import type { FollowedRoute } from './types';

interface LoadedRoute {
  route: FollowedRoute;
  race: Race;
}

export async function loadRoute({ rides, journal }: Storage, routeId: string | null): Promise<LoadedRoute | null> {
  if (routeId === null) return null;
  const runs = await rides.runsOf(routeId);
  const original = runs.find(({ id }) => id === routeId);
  const originalEvents = await journal.events(routeId);
  const line = routeOf(originalEvents);
  if (!original?.bbox || !line) throw new Error(`Ride ${routeId} cannot be followed`);

  const bestRuns = await Promise.all(
    bestOfEachDirection(runs).map(async ({ ride, direction }) => ({
      direction,
      routeTimeMs: ride.routeTimeMs,
      events: ride === original ? originalEvents : await journal.events(ride.id),
    })),
  );
  return {
    race: raceOf(line, bestRuns),
    route: {
      id: routeId,
      title: original.title,
      bbox: original.bbox,
      lines: await rides.lines(routeId),
      bests: bestRuns.map(({ direction, routeTimeMs }) => ({ direction, routeTimeMs })),
    },
  };
}
