import type { Fix } from '../../services/location';
import type { Line } from '../geo/types';

export interface Press {
  ts: number;
  /** A `resume` may follow a `stop`: the rider continued the ride. */
  press: 'start' | 'pause' | 'resume' | 'stop';
}

export type RideEvent = Fix | Press;

export interface TrackPoint extends Fix {
  /** Counts up after each resume. */
  segment: number;
}

/** What a ride stores. Replaying these in order rebuilds everything else. */
export type StoredEvent = TrackPoint | Press;

export interface RideFigures {
  distanceM: number;
  movingMs: number;
  maxSpeedMps: number;
  avgSpeedMps: number;
}

/** A piece keeps its identity until its lines change, so that the map redraws only what is new. */
export interface TrailPiece {
  id: string;
  lines: Line[];
}
