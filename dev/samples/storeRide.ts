import type { Activity } from '../../src/constants/activities';
import type { Line } from '../../src/lib/geo/types';
import type { RideEvent } from '../../src/lib/recording/types';
import { loadRoute } from '../../src/lib/session/loadRoute';
import type { Storage } from '../../src/lib/storage';
import { ownRouteTimeMs } from '../../src/lib/tracking/race';
import { createTracker } from '../../src/lib/tracking/tracker';
import { type RideOptions, type SimulatedRide, simulateRide } from '../rides';

export interface SampleRide {
  id: string;
  title?: string;
  activity?: Activity;
  follows?: string;
  notes?: string;
  favorite?: boolean;
}

export function rideAlong(line: Line, options: RideOptions): SimulatedRide {
  const [lon, lat] = line[0]!;
  return simulateRide({ place: { lat, lon }, noiseM: 1, ...options }).rideAlong(line);
}

/** Stores a ride through the code that stores a real one. */
export async function storeRide(storage: Storage, ride: SampleRide, events: RideEvent[]): Promise<void> {
  const { id, title = id, activity = 'longboard', follows = null, notes, favorite } = ride;
  const tracker = createTracker((await loadRoute(storage, follows))?.race ?? null);
  const { stored } = tracker.feed(events);
  const result = tracker.result();
  await storage.journal.begin({ id, activity, followedRideId: follows }, result.startedAt);
  await storage.journal.append(id, 1, stored.slice(1));
  await storage.journal.save(id, { ...result, title, ownRouteTimeMs: ownRouteTimeMs(stored) });
  if (notes) await storage.rides.setNotes(id, notes);
  if (favorite) await storage.rides.setFavorite(id, true);
}
