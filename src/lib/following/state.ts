import { createAttempt, type Attempt } from './attempt';
import { createGate, type Gate } from './gate';
import { createRouteWatch, type RouteWatch } from './offRoute';
import type { Rider } from './rider';
import type { Route } from './route';
import type { SplitTable } from './splits';
import type { Direction, Finish, RunResult } from './types';

export interface TimedRun {
  direction: Direction;
  routeTimeMs: number;
  /** Null when only the time is known. */
  splits: SplitTable | null;
}

/** A route, and the runs to beat on it. */
export interface Race {
  readonly route: Route;
  readonly best: Readonly<Partial<Record<Direction, TimedRun>>>;
}

export interface Following {
  /** Its best runs include those of this ride. */
  race: Race;
  rider: Rider | null;
  gates: Record<Direction, Gate>;
  /** One for each direction, and a second while it is open whether an arrival began a new run. */
  attempts: Attempt[];
  /** The attempt that the rider is shown. */
  lead: Attempt | null;
  watch: RouteWatch;
  /** The last finish, until another run is under way. */
  finish: (Finish & { direction: Direction }) | null;
  fastest: (TimedRun & { routeDistanceM: number }) | null;
  bestIncomplete: RunResult | null;
  told: { startAtMs: number; untimed: boolean; shortOfFinish: boolean };
}

export function createFollowing(race: Race): Following {
  const { forward, backward } = race.route;
  return {
    race,
    rider: null,
    gates: { forward: createGate(forward), backward: createGate(backward) },
    attempts: [createAttempt(forward, null), createAttempt(backward, null)],
    lead: null,
    watch: createRouteWatch(),
    finish: null,
    fastest: null,
    bestIncomplete: null,
    told: { startAtMs: -Infinity, untimed: false, shortOfFinish: false },
  };
}

/** Copies all that a step changes in place, and shares the rest. */
export function copyFollowing(following: Following): Following {
  const { gates, lead, watch, told } = following;
  const attempts = following.attempts.map((attempt) => ({ ...attempt, coverage: { ...attempt.coverage } }));
  return {
    ...following,
    gates: { forward: { ...gates.forward }, backward: { ...gates.backward } },
    attempts,
    lead: (lead && attempts[following.attempts.indexOf(lead)]) ?? null,
    watch: { ...watch },
    told: { ...told },
  };
}

/** Goes back to a copy. What the rider has been told since cannot be taken back, and is not to be said again. */
export function revertFollowing({ told, watch }: Following, copy: Following): Following {
  return { ...copy, told, watch: { ...copy.watch, noticeUp: copy.watch.noticeUp || watch.noticeUp } };
}
