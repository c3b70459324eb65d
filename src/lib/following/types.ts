export type Direction = 'forward' | 'backward';

export type IncompleteReason = 'missedStart' | 'missedFinish' | 'skippedRoute' | 'movedWhilePaused';

/** The run that a ride keeps: its fastest complete one, else its best attempt. */
export interface RunResult {
  direction: Direction | null;
  routeTimeMs: number | null;
  /** Metres of the route that were ridden. */
  routeDistanceM: number;
  /** The share of the route that was ridden, from 0 to 1. */
  coverage: number;
  incompleteReason: IncompleteReason | null;
}

interface OnTheWay {
  remainingM: number;
  /** From 0 to 1. */
  progress: number;
}

export interface Finish {
  routeTimeMs: number;
  /** This time minus the best before it, in either direction. Negative is a new best; null is the first time. */
  gapToBestMs: number | null;
}

export type FollowStage =
  | { stage: 'approaching'; toStartM: number | null }
  | ({ stage: 'untimed' } & OnTheWay)
  | ({
      stage: 'timed';
      routeTimeMs: number;
      /** Against the best run in this direction: negative is ahead. */
      gapMs: number | null;
      /** Set while the rider stands just outside the finish circle. */
      shortOfFinishM: number | null;
    } & OnTheWay)
  | ({ stage: 'finished' } & Finish);

export type FollowView = FollowStage & {
  direction: Direction | null;
  /** The distance to the route while the off-route notice is up. */
  offRouteM: number | null;
};

export type FollowCue =
  | { cue: 'clockStarted' }
  | { cue: 'untimed' }
  | { cue: 'offRoute' }
  | { cue: 'shortOfFinish'; metres: number }
  | ({ cue: 'finished' } & Finish);
