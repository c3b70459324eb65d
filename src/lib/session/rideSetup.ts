import type { Clock } from '../../services/clock';
import { COUNTDOWN_MS } from '../countdown/countdown';
import type { Storage } from '../storage';
import { lastMomentOf, type RideSetup } from './activeRide';
import { loadRoute } from './loadRoute';
import { createTimeBase } from './timeBase';
import type { RideRequest } from './types';

export async function setUpNewRide(
  storage: Storage,
  clock: Clock,
  { id, activity, routeId, record, countIn }: RideRequest & { id: string; countIn: boolean },
): Promise<RideSetup> {
  const followed = await loadRoute(storage, routeId);
  const time = createTimeBase(clock);
  return {
    plan: { id, activity, record, route: followed?.route ?? null },
    race: followed?.race ?? null,
    time,
    // The deadline is the start press, so it is stored, and outlives a locked or killed app.
    events: [{ ts: time.now() + (countIn ? COUNTDOWN_MS : 0), press: 'start' }],
    recovered: false,
  };
}

export async function setUpUnfinishedRide(storage: Storage, clock: Clock): Promise<RideSetup | null> {
  const header = await storage.journal.unfinished();
  if (!header) return null;
  const followed = await loadRoute(storage, header.followedRideId);
  const events = await storage.journal.events(header.id);
  // Only a countdown's deadline may lie ahead. Anything else that does means that the clock was set back.
  const notBefore = lastMomentOf(events) - (events.length === 1 ? COUNTDOWN_MS : 0);
  return {
    plan: { id: header.id, activity: header.activity, record: true, route: followed?.route ?? null },
    race: followed?.race ?? null,
    time: createTimeBase(clock, notBefore),
    events,
    recovered: true,
  };
}
