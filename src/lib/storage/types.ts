import type { Activity } from '../../constants/activities';
import type { Bounds } from '../../services/tiles';
import type { Direction, IncompleteReason } from '../following/types';
import type { Line } from '../geo/types';
import type { RideFigures, StoredEvent } from '../recording/types';
import type { RideResult } from '../tracking/types';

export interface RideHeader {
  id: string;
  activity: Activity;
  followedRideId: string | null;
}

export interface Ride extends RideHeader, RideFigures {
  title: string;
  notes: string;
  favorite: boolean;
  /** ISO date and time, with the offset of the place where it was ridden. */
  startedAt: string;
  endedAt: string;
  followDirection: Direction | null;
  /** On the followed route, or over the ride's own line when it follows none. */
  routeTimeMs: number | null;
  routeDistanceM: number | null;
  routeCoverage: number | null;
  incompleteReason: IncompleteReason | null;
  bbox: Bounds | null;
  outline: Line[];
  /** Holds the best time of a route that has been followed. */
  isBest: boolean;
}

export interface FinishedRide extends RideResult {
  title: string;
  /** Kept for runs too, since each becomes a route of its own once its original is deleted. */
  ownRouteTimeMs: number | null;
}

/** Writes the one ride that is under way. */
export interface RideJournal {
  /** Stores the ride with its start press as event 0. Safe to repeat. */
  begin(ride: RideHeader, startTs: number): Promise<void>;
  /** Stores all of the events or none, numbered from `firstSeq`. Safe to repeat. */
  append(rideId: string, firstSeq: number, events: readonly StoredEvent[]): Promise<void>;
  unfinished(): Promise<RideHeader | null>;
  /** Any ride's points and presses, in the order they were appended. */
  events(rideId: string): Promise<StoredEvent[]>;
  save(rideId: string, ride: FinishedRide): Promise<void>;
  discardUnfinished(): Promise<void>;
}
