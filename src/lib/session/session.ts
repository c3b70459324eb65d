import { Mutex } from 'async-mutex';

import type { Services } from '../../services';
import type { Fix } from '../../services/location';
import type { RideCommand } from '../../services/lockScreen';
import type { Storage } from '../storage';
import { NewerDatabaseError } from '../storage/database';
import { ownRouteTimeMs } from '../tracking/race';
import { type ActiveRide, createActiveRide, lastMomentOf, type RideSetup } from './activeRide';
import { createOutbox } from './outbox';
import { setUpNewRide, setUpUnfinishedRide } from './rideSetup';
import type { RideRequest, SessionCue, SessionState, Stopped } from './types';

interface SessionListener {
  state(state: SessionState): void;
  cue(cue: SessionCue): void;
}

/** Drives one ride at a time, with or without a screen. Each call settles once its effect is stored. */
export interface Session {
  /** Opens the database and takes up an unfinished ride. Every other call waits for it. */
  restore(): Promise<void>;
  start(request: RideRequest, countIn: boolean): Promise<void>;
  cancelCountdown(): Promise<void>;
  deliver(fixes: Fix[]): Promise<void>;
  /** Safe to repeat. A press from the lock screen names its ride, and counts only while that ride is live. */
  press(command: RideCommand, rideId?: string): Promise<void>;
  /** Catches up after frozen timers. */
  wake(): Promise<void>;
  /** Rejects, and keeps the ride, when it cannot be stored. */
  save(title: string): Promise<void>;
  discard(): Promise<void>;
}

export function createSession(
  { clock, system }: Pick<Services, 'clock' | 'system'>,
  storage: Storage,
  listener: SessionListener,
): Session {
  const { journal } = storage;
  const outbox = createOutbox();
  const lifecycle = new Mutex();
  let restored: Promise<void> = Promise.resolve();
  let ride: ActiveRide | null = null;
  let withoutRide: SessionState = { phase: 'loading' };
  let storageFailing = false;
  let cancelTick: (() => void) | undefined;

  function publish(): void {
    cancelTick?.();
    const state = ride?.state(storageFailing) ?? withoutRide;
    listener.state(state);
    if (!ride || state.phase === 'stopped') return;
    const intoSecond = state.phase === 'riding' && state.live.status === 'recording' ? state.live.movingMs % 1000 : 0;
    cancelTick = clock.after(ride.isCounting() ? ride.msToNextNumber() : 1000 - intoSecond, wake);
  }

  async function publishAndStore(): Promise<void> {
    publish();
    const failed = await outbox.flush().then(
      () => false,
      () => true,
    );
    if (failed === storageFailing) return;
    storageFailing = failed;
    publish();
  }

  async function withRide(act: (current: ActiveRide) => void): Promise<void> {
    await restored;
    if (!ride) return;
    act(ride);
    await publishAndStore();
  }

  function wake(): Promise<void> {
    return withRide((current) => current.catchUp());
  }

  function takeUp(setup: RideSetup): void {
    const { id, record } = setup.plan;
    ride = createActiveRide(setup, {
      cue: listener.cue,
      store(firstSeq, events) {
        if (record) outbox.add(() => journal.append(id, firstSeq, events));
      },
    });
    if (ride.isCounting()) listener.cue({ cue: 'countdownBegan' });
  }

  function cancel(): void {
    listener.cue({ cue: 'cancelled' });
    outbox.replaceAll(journal.discardUnfinished);
    ride = null;
  }

  /** Ends a stopped ride, unless `conclude` rejects. */
  function close(conclude: (stopped: Stopped) => Promise<void>): Promise<void> {
    return lifecycle.runExclusive(async () => {
      const state = ride?.state(storageFailing);
      if (state?.phase !== 'stopped') return;
      if (state.plan.record) await conclude(state);
      ride = null;
      publish();
    });
  }

  return {
    wake,

    restore: () =>
      (restored = lifecycle.runExclusive(async () => {
        try {
          const setup = ride ? null : await setUpUnfinishedRide(storage, clock);
          if (setup) takeUp(setup);
          withoutRide = { phase: 'idle' };
        } catch (error) {
          withoutRide = { phase: 'unavailable', reason: error instanceof NewerDatabaseError ? 'newer' : 'unreadable' };
        }
        publish();
      })),

    start: (request, countIn) =>
      lifecycle.runExclusive(async () => {
        if (ride) return;
        const id = system.newId();
        const setup = await setUpNewRide(storage, clock, { ...request, id, countIn });
        const header = { id, activity: request.activity, followedRideId: request.routeId };
        if (request.record) outbox.add(() => journal.begin(header, lastMomentOf(setup.events)));
        takeUp(setup);
        await publishAndStore();
      }),

    cancelCountdown: () =>
      withRide((current) => {
        if (current.isCounting()) cancel();
      }),

    deliver: (fixes) => withRide((current) => current.deliver(fixes, system.isInBackground())),

    press: (command, rideId) =>
      withRide((current) => {
        if (rideId && (rideId !== current.plan.id || current.state(storageFailing).phase === 'stopped')) return;
        current.catchUp();
        if (!current.isCounting()) current.press(command);
        else if (command === 'stop') cancel();
      }),

    save: (title) =>
      close(async ({ plan, result }) => {
        await outbox.flush();
        const events = await journal.events(plan.id);
        await journal.save(plan.id, { ...result, title, ownRouteTimeMs: ownRouteTimeMs(events) });
      }),

    discard: () =>
      close(async () => {
        outbox.replaceAll(journal.discardUnfinished);
        await publishAndStore();
      }),
  };
}
