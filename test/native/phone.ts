import { AppProcess, type Host } from './appProcess';
import { FakeDevice } from './device';
import { FakeLiveActivities } from './liveActivities';
import { FakeLocation } from './location';
import { FakeMapLibre } from './mapLibre';
import { FakeNotifications } from './notifications';
import { isAndroid } from './os';
import { FakeSound } from './sound';
import { FakeStorage } from './storage';
import { FakeTasks } from './tasks';

// Each launch loads React Native and the libraries afresh, and the first one compiles them too.
jest.setTimeout(180_000);
// Otherwise loading the testing library replaces the fake clock with a new one.
process.env.RNTL_SKIP_AUTO_DETECT_FAKE_TIMERS = 'true';

let switchOff: (() => void) | undefined;

afterEach(() => {
  switchOff?.();
  switchOff = undefined;
});

/** A phone in airplane mode, on a fake clock. `entry` runs at each launch, in a fresh module registry. */
export class Phone<Loaded = unknown> implements Host {
  foreground = false;
  app: AppProcess | null = null;
  /** What `entry` returned at the latest launch. */
  loaded!: Loaded;
  readonly device = new FakeDevice(this);
  readonly tasks = new FakeTasks(this);
  readonly location = new FakeLocation(this, this.tasks);
  readonly notifications = new FakeNotifications(this, this.tasks);
  readonly liveActivities = new FakeLiveActivities(this);
  readonly lockScreen = isAndroid ? this.notifications : this.liveActivities;
  readonly sound = new FakeSound(this);
  readonly storage = new FakeStorage();
  readonly mapLibre = new FakeMapLibre();
  readonly fetch = jest.fn().mockRejectedValue(new TypeError('Network request failed'));
  readonly after: Host['after'];
  private readonly overdueTimers = new Map<unknown, () => void>();

  constructor(private readonly entry: () => Loaded) {
    jest.useFakeTimers({ now: new Date('2026-06-11T12:00:00Z') });
    const { setTimeout, clearTimeout } = globalThis;
    this.after = (delayMs, task) => void setTimeout(task, delayMs);
    // Assigning over the fake keeps the marks by which Jest recognises it.
    globalThis.setTimeout = Object.assign((task: () => void, delayMs: number) => {
      const timer = setTimeout(
        () => (this.timersFrozen() ? void this.overdueTimers.set(timer, task) : task()),
        delayMs,
      );
      return timer;
    }, setTimeout);
    globalThis.clearTimeout = Object.assign((timer: number) => {
      this.overdueTimers.delete(timer);
      clearTimeout(timer);
    }, clearTimeout);
    globalThis.fetch = this.fetch;

    switchOff = () => {
      this.kill();
      this.storage.erase();
      jest.useRealTimers();
    };
  }

  wakeApp(): AppProcess {
    if (this.app) return this.app;
    const app = (this.app = new AppProcess());
    const { device, tasks, location, notifications, liveActivities, sound, storage, mapLibre } = this;
    for (const fake of [device, tasks, location, notifications, liveActivities, sound, storage, mapLibre])
      fake.install(app);
    this.loaded = this.entry();
    return app;
  }

  /** Unlocks the phone with the app in front, launching it if need be. */
  open(): Loaded {
    this.foreground = true;
    if (this.app) this.device.announceAppState();
    else this.wakeApp();
    return this.loaded;
  }

  lock(): void {
    this.foreground = false;
    if (this.app) this.device.announceAppState();
  }

  kill(): void {
    this.app?.die();
    this.app = null;
    this.foreground = false;
    this.overdueTimers.clear();
    jest.clearAllTimers();
  }

  async pass(ms: number): Promise<void> {
    for (const [timer, task] of this.overdueTimers) {
      if (!this.timersFrozen() && this.overdueTimers.delete(timer)) task();
    }
    await jest.advanceTimersByTimeAsync(ms);
  }

  private timersFrozen(): boolean {
    return isAndroid && !this.foreground && this.tasks.open.size === 0;
  }
}
