import type { Activity } from '../../constants/activities';
import type { Bounds } from '../../services/tiles';
import type { CountdownCue } from '../countdown/countdown';
import type { Direction, FollowCue } from '../following/types';
import type { Line } from '../geo/types';
import type { LiveView, RideResult } from '../tracking/types';

export interface RideRequest {
  activity: Activity;
  routeId: string | null;
  /** False for "Just follow", which stores nothing. */
  record: boolean;
}

export interface FollowedRoute {
  id: string;
  title: string;
  lines: Line[];
  bbox: Bounds;
  /** Before this ride: the best of each direction, the faster first. */
  bests: { direction: Direction; routeTimeMs: number }[];
}

export interface RidePlan {
  id: string;
  activity: Activity;
  route: FollowedRoute | null;
  record: boolean;
}

interface Underway {
  plan: RidePlan;
  /** Null while searching. */
  gpsAccuracyM: number | null;
}

export interface CountingIn extends Underway {
  phase: 'countdown';
  number: number;
  remainingMs: number;
}

export interface Riding extends Underway {
  phase: 'riding';
  live: LiveView;
  /** The app restarted, and the rider has yet to choose between resuming and finishing. */
  recovered: boolean;
  /** The app has been dead for so long that the rider has probably moved on. Only they can take it up again. */
  dormant: boolean;
  storageFailing: boolean;
}

export interface Stopped {
  phase: 'stopped';
  plan: RidePlan;
  result: RideResult;
}

export type SessionState =
  | { phase: 'loading' }
  | { phase: 'unavailable'; reason: 'newer' | 'unreadable' }
  | { phase: 'idle' }
  | CountingIn
  | Riding
  | Stopped;

export type SessionCue = { cue: 'countdownBegan' | 'countdownEnded' | 'cancelled' } | CountdownCue | FollowCue;
