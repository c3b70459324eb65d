import type { Fix, LatLon } from '../../services/location';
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

/** An accepted fix, with what is known of the way to it. */
export interface Reading extends Fix {
  clockMs: number;
  /** Time since the reading before, pauses included. */
  elapsedMs: number;
  /** The straight distance from the reading before, over that time. */
  legMps: number;
}

export interface Departure {
  stoodMs: number;
  /** When the rider moved off, which can be a few fixes before it was certain. */
  clockMs: number;
}

/** What recording makes of an accepted fix, and hands to following. */
export interface Step extends LatLon {
  clockMs: number;
  /** How the rider got here from the step before. */
  way: 'seen' | 'unseen' | 'paused';
  addedM: number;
  speedMps: number;
  topSpeedMps: number;
  /** How long the rider has stood; null while moving. */
  standingMs: number | null;
  /** Set on the step that ends a stand. */
  departure: Departure | null;
}
