import type { Bounds } from '../../services/tiles';
import type { FollowCue, FollowView, RunResult } from '../following/types';
import type { Coordinate, Line } from '../geo/types';
import type { RideEvent, RideFigures, StoredEvent, TrailPiece } from '../recording/types';

/** All that is derived from a ride's points and presses, and saved with it. */
export interface RideResult extends RideFigures {
  startedAt: number;
  endedAt: number;
  bbox: Bounds | null;
  /** The trail for a full map: one simplified line for each segment. */
  lines: Line[];
  /** The same with a few dozen points in all, for previews. */
  outline: Line[];
  /** Null when no route was followed. */
  run: RunResult | null;
}

export interface LiveView extends RideFigures {
  status: 'recording' | 'paused' | 'stopped';
  speedMps: number;
  position: Coordinate | null;
  trail: TrailPiece[];
  follow: FollowView | null;
}

/** Recording and following over one ride's events. Live, saved and recovered rides all come from it. */
export interface Tracker {
  /** Takes events in order of delivery. Feeding a new tracker all that was `stored` rebuilds this one. */
  feed(events: readonly RideEvent[]): { stored: StoredEvent[]; cues: FollowCue[] };
  /** The cost does not grow with the ride. */
  view(now: number): LiveView;
  result(): RideResult;
}
