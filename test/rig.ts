import { randomUUID } from 'node:crypto';
import { setImmediate } from 'node:timers/promises';

import { createSimulatedClock, type SimulatedClock } from '../dev/standIns/clock';
import type { RideEvent } from '../src/lib/recording/types';
import type { RideRequest, SessionState } from '../src/lib/session/types';
import type { Services } from '../src/services';
import type { Fix } from '../src/services/location';
import type { LockScreenContent, RideCommand } from '../src/services/lockScreen';
import { type Runtime, startRuntime } from '../src/store/runtime';
import { createNodeDatabase, type NodeDatabase } from './nodeDatabase';

export const RIDE: RideRequest = { activity: 'longboard', routeId: null, record: true };

/** The app without screens, on a phone whose clock, storage and services a test or benchmark controls. */
export class Rig {
  readonly clock: SimulatedClock = createSimulatedClock(Date.UTC(2026, 5, 1, 16));
  readonly preferences = new Map<string, string>();
  /** What the rider heard and felt, each with the seconds since Start. */
  readonly cues: string[] = [];
  /** How far the phone's wall clock has been set from the true time. */
  wallOffsetMs = 0;
  languageCodes = ['en'];
  inBackground = false;
  locating = false;
  tilesCached = true;
  lockScreen: LockScreenContent | null = null;
  app!: Runtime;
  deliver!: (fixes: Fix[]) => Promise<void>;
  pressOnLockScreen!: (command: RideCommand, rideId: string) => Promise<void>;
  returnToApp!: () => void;
  private startedAt = 0;
  private process = { alive: false };

  constructor(public database: NodeDatabase = createNodeDatabase()) {}

  get phase(): SessionState['phase'] {
    return this.app.store.getState().liveRide.phase;
  }

  in<Phase extends SessionState['phase']>(phase: Phase): Extract<SessionState, { phase: Phase }> {
    if (this.phase !== phase) throw new Error(`The session is ${this.phase}, not ${phase}`);
    return this.app.store.getState().liveRide as Extract<SessionState, { phase: Phase }>;
  }

  count(rows: string): number {
    return this.database.sqlite.prepare(`SELECT count(*) FROM ${rows}`).pluck().get() as number;
  }

  kill(): void {
    this.process.alive = false;
  }

  async launch(overrides: Partial<Services> = {}): Promise<this> {
    this.kill();
    this.process = { alive: true };
    this.app = startRuntime({ ...this.services(this.process), ...overrides });
    do await setImmediate();
    while (this.phase === 'loading');
    return this;
  }

  async start(countIn: boolean, request: Partial<RideRequest> = {}): Promise<void> {
    this.startedAt = this.clock.now();
    await this.app.session.start({ ...RIDE, ...request }, countIn);
    await setImmediate();
  }

  async wait(ms: number): Promise<void> {
    await this.clock.advance(ms);
    await setImmediate();
  }

  /** Delivers each fix, and makes each press but Start, at its time. */
  async play(events: RideEvent[], receiverOffsetMs: number = 0): Promise<void> {
    for (const event of events) {
      await this.clock.advance(event.ts - this.clock.now());
      if (!('press' in event)) await this.deliver([{ ...event, ts: event.ts + receiverOffsetMs }]);
      else if (event.press !== 'start') await this.app.session.press(event.press);
    }
    await setImmediate();
  }

  private services(process: { alive: boolean }): Services {
    const { clock, preferences } = this;
    const cue = async (what: string): Promise<void> =>
      void this.cues.push(`${(clock.now() - this.startedAt) / 1000} ${what}`);
    const needsScreens = (): never => {
      throw new Error('Only screens use this service');
    };
    return {
      database: this.database,
      clock: {
        now: () => clock.now() + this.wallOffsetMs,
        steady: clock.steady,
        after: (ms, task) => clock.after(ms, () => process.alive && task()),
      },
      keyValue: {
        getItem: async (key) => preferences.get(key) ?? null,
        setItem: async (key, value) => void preferences.set(key, value),
        removeItem: async (key) => void preferences.delete(key),
      },
      location: {
        start: async () => void (this.locating = true),
        stop: async () => void (this.locating = false),
        isRunning: async () => this.locating,
        onFixes: (listener) => (this.deliver = listener),
        keepTimersRunning: () => undefined,
      },
      lockScreen: {
        show: async (content) => void (this.lockScreen = content),
        hide: async () => void (this.lockScreen = null),
        alert: ({ title }) => cue(`alert ${title}`),
        onCommand: (listener) => (this.pressOnLockScreen = listener),
      },
      speech: {
        hold: () => cue('hold'),
        say: (text, language) => cue(`${language} ${text}`),
        release: () => cue('release'),
        silence: () => cue('silence'),
      },
      haptics: { pulse: (kind) => cue(`pulse ${kind}`) },
      system: {
        languageCodes: () => this.languageCodes,
        newId: randomUUID,
        isInBackground: () => this.inBackground,
        onForeground: (listener) => {
          this.returnToApp = listener;
          return needsScreens;
        },
        navigateTo: needsScreens,
      },
      tiles: { style: needsScreens, snapshot: needsScreens, clear: async () => void (this.tilesCached = false) },
      permissions: {
        read: needsScreens,
        requestForeground: needsScreens,
        requestBackground: needsScreens,
        requestNotifications: needsScreens,
        openSettings: needsScreens,
      },
    };
  }
}
