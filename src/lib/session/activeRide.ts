import type { Fix } from '../../services/location';
import type { RideCommand } from '../../services/lockScreen';
import { countdownAt, nextNumberAt, stepCountdown } from '../countdown/countdown';
import { newestSharpFix, readyAccuracyM } from '../countdown/gpsReadiness';
import { unwrapLon } from '../geo/longitude';
import type { RideEvent, StoredEvent } from '../recording/types';
import type { Race } from '../tracking/race';
import { createTracker } from '../tracking/tracker';
import type { LiveView, RideResult } from '../tracking/types';
import type { TimeBase } from './timeBase';
import type { CountingIn, RidePlan, Riding, SessionCue, Stopped } from './types';

// Android tears down an idle background app between two deliveries. No fix is missed, so that is no pause.
const UNBROKEN_MS = 5000;
const DORMANT_AFTER_MS = 15 * 60_000;

export interface RideSetup {
  plan: RidePlan;
  race: Race | null;
  time: TimeBase;
  /** The start press, and all that was stored after it if the ride is a recovered one. */
  events: readonly StoredEvent[];
  recovered: boolean;
}

interface RideOutput {
  store(firstSeq: number, events: StoredEvent[]): void;
  cue(cue: SessionCue): void;
}

/** One ride in memory, from its countdown to its summary. It waits for nothing. */
export interface ActiveRide {
  plan: RidePlan;
  isCounting(): boolean;
  /** Brings the countdown up to the present. Timers freeze, so every input does this too. */
  catchUp(): void;
  /** `unattended` is true while the rider cannot be asked anything. */
  deliver(fixes: Fix[], unattended: boolean): void;
  press(command: RideCommand): void;
  state(storageFailing: boolean): CountingIn | Riding | Stopped;
  msToNextNumber(): number;
}

export function lastMomentOf(events: readonly StoredEvent[]): number {
  return events.reduce((last, { ts }) => Math.max(last, ts), 0);
}

export function createActiveRide(setup: RideSetup, output: RideOutput): ActiveRide {
  const { plan, time } = setup;
  const tracker = createTracker(setup.race);
  tracker.feed(setup.events);
  const lastMoment = lastMomentOf(setup.events);

  let countdown = countdownAt(lastMoment, time.now());
  let recovered = setup.recovered && countdown.number === 0;
  let diedAt = recovered && tracker.view(lastMoment).status === 'recording' ? lastMoment : null;
  let nextSeq = setup.events.length;
  let sharpFix: Fix | null = null;
  let result: RideResult | null = null;

  function feed(events: RideEvent[]): void {
    const { stored, cues } = tracker.feed(events);
    if (stored.length > 0) {
      output.store(nextSeq, stored);
      nextSeq += stored.length;
      result = null;
    }
    for (const cue of cues) output.cue(cue);
  }

  function catchUp(): void {
    if (countdown.number === 0) return;
    const step = stepCountdown(countdown, time.now());
    countdown = step.countdown;
    if (step.cue) output.cue(step.cue);
    if (countdown.number === 0) output.cue({ cue: 'countdownEnded' });
  }

  /** Fixes that reach a restarted app in a pocket take the recording up again. The time it was dead is a pause. */
  function revive(since: number, fixes: Fix[]): void {
    const ts = fixes.find((fix) => fix.ts > since)?.ts;
    if (ts === undefined || ts - since > DORMANT_AFTER_MS) return;
    diedAt = null;
    if (ts - since > UNBROKEN_MS)
      feed([
        { ts: since, press: 'pause' },
        { ts, press: 'resume' },
      ]);
  }

  function liveView(now: number): LiveView {
    const view = tracker.view(diedAt ?? now);
    if (diedAt === null && view.status !== 'paused') return view;
    // A pause records nothing, but the map still shows where the rider is.
    const paused = { ...view, status: 'paused', speedMps: 0 } as const;
    if (!sharpFix || !view.position) return paused;
    return { ...paused, position: [unwrapLon(sharpFix.lon, view.position[0]), sharpFix.lat] };
  }

  return {
    plan,
    catchUp,
    isCounting: () => countdown.number > 0,
    msToNextNumber: () => nextNumberAt(countdown) - time.now(),

    deliver(delivered, unattended) {
      const fixes = time.align(delivered);
      sharpFix = newestSharpFix(sharpFix, fixes);
      catchUp();
      if (diedAt !== null && unattended) revive(diedAt, fixes);
      if (diedAt === null) feed(fixes);
    },

    press(command) {
      const deadTime: RideEvent[] = diedAt === null ? [] : [{ ts: diedAt, press: 'pause' }];
      feed([...deadTime, { ts: time.now(), press: command }]);
      diedAt = null;
      recovered = false;
    },

    state(storageFailing) {
      const now = time.now();
      const gpsAccuracyM = readyAccuracyM(sharpFix, now);
      const { number, deadline } = countdown;
      if (number > 0) return { phase: 'countdown', plan, gpsAccuracyM, number, remainingMs: deadline - now };
      const live = liveView(now);
      if (live.status === 'stopped') return { phase: 'stopped', plan, result: (result ??= tracker.result()) };
      const dormant = diedAt !== null && now - diedAt > DORMANT_AFTER_MS;
      return {
        phase: 'riding',
        plan,
        gpsAccuracyM,
        live,
        recovered,
        dormant,
        storageFailing: storageFailing && plan.record,
      };
    },
  };
}
