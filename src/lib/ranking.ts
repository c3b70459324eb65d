import type { Direction, Finish } from './following/types';
import { shownGapMs } from './format/durations';
import type { Ride } from './storage/types';

type TimedRide = Ride & { routeTimeMs: number };

export function isTimed(ride: Ride): ride is TimedRide {
  return ride.routeTimeMs !== null;
}

/** Following a repeat follows its original, so that all runs of a route share one list. */
export function routeIdOf(ride: Ride): string {
  return ride.followedRideId ?? ride.id;
}

/** The original defines which way is forward. */
export function directionOf(ride: Ride): Direction | null {
  return ride.followedRideId === null ? 'forward' : ride.followDirection;
}

interface DirectionBest {
  ride: TimedRide;
  direction: Direction;
}

/** From runs sorted by time: the best of each direction that has one, the faster first. */
export function bestOfEachDirection(runs: readonly Ride[]): DirectionBest[] {
  const bests: DirectionBest[] = [];
  for (const ride of runs.filter(isTimed)) {
    const direction = directionOf(ride);
    if (direction && !bests.some((best) => best.direction === direction)) bests.push({ ride, direction });
  }
  return bests;
}

/** Whether a finish is a new best, and its gap to the best before it in the whole seconds that riders see. */
export function verdictOn({ routeTimeMs, gapToBestMs }: Finish): { newBest: boolean; gapMs: number } {
  if (gapToBestMs === null) return { newBest: true, gapMs: 0 };
  return { newBest: gapToBestMs < 0, gapMs: shownGapMs(routeTimeMs, routeTimeMs - gapToBestMs) };
}

export interface RankedRun {
  ride: Ride;
  /** Null for an incomplete run. */
  place: { rank: number; timeMs: number; gapMs: number; shareOfSlowest: number; bestThisWay: boolean } | null;
}

/** From runs sorted by time, with the incomplete ones last. */
export function rankRuns(runs: readonly Ride[]): RankedRun[] {
  const times = runs.filter(isTimed).map((ride) => ride.routeTimeMs);
  const [bestMs = 0, slowestMs = 1] = [times[0], times.at(-1)];
  const bests = bestOfEachDirection(runs);
  return runs.map((ride, index) => ({
    ride,
    place: isTimed(ride)
      ? {
          rank: index + 1,
          timeMs: ride.routeTimeMs,
          gapMs: shownGapMs(ride.routeTimeMs, bestMs),
          shareOfSlowest: ride.routeTimeMs / slowestMs,
          bestThisWay: bests.some((best) => best.ride === ride),
        }
      : null,
  }));
}
