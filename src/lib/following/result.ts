import { gainedWhilePaused, riddenM, skippedTooMuch, type Attempt } from './attempt';
import type { Following } from './state';
import type { IncompleteReason, RunResult } from './types';

const NEVER_ON_ROUTE: RunResult = {
  direction: null,
  routeTimeMs: null,
  routeDistanceM: 0,
  coverage: 0,
  incompleteReason: 'missedStart',
};

export function runResultOf(following: Following): RunResult {
  if (!following.fastest) return bestIncompleteOf(following) ?? NEVER_ON_ROUTE;
  const { direction, routeTimeMs, routeDistanceM } = following.fastest;
  const coverage = routeDistanceM / following.race.route.forward.lengthM;
  return { direction, routeTimeMs, routeDistanceM, coverage, incompleteReason: null };
}

/** The better of the attempt that is being shown and the best one before it. */
export function bestIncompleteOf({ lead, bestIncomplete }: Following): RunResult | null {
  if (!lead) return bestIncomplete;
  const routeDistanceM = Math.min(riddenM(lead), lead.course.lengthM);
  const result: RunResult = {
    direction: lead.course.direction,
    routeTimeMs: null,
    routeDistanceM,
    coverage: routeDistanceM / lead.course.lengthM,
    incompleteReason: reasonOf(lead),
  };
  return bestIncomplete && meritOf(bestIncomplete) >= meritOf(result) ? bestIncomplete : result;
}

function reasonOf(attempt: Attempt): IncompleteReason {
  if (attempt.startMs === null) return 'missedStart';
  if (gainedWhilePaused(attempt)) return 'movedWhilePaused';
  return skippedTooMuch(attempt) ? 'skippedRoute' : 'missedFinish';
}

/** Riding with no clock is often only the way to the start, so it counts half. */
function meritOf({ routeDistanceM, incompleteReason }: RunResult): number {
  return incompleteReason === 'missedStart' ? routeDistanceM / 2 : routeDistanceM;
}
