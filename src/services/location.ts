export interface LatLon {
  lat: number;
  lon: number;
}

export interface Fix extends LatLon {
  /** Whole epoch milliseconds, on the receiver's clock. */
  ts: number;
  accuracyM: number;
  speedMps: number | null;
}

export interface Notice {
  title: string;
  body: string;
}

export interface LocationService {
  /** Starts fixes that go on with the screen off. Safe to repeat. Rejects when the system refuses. */
  start(notice: Notice): Promise<void>;
  /** Safe to call when nothing runs. */
  stop(): Promise<void>;
  /** Updates outlive the process, so this can be true at launch. */
  isRunning(): Promise<boolean>;
  /** The system keeps the app alive until the listener's promise settles. */
  onFixes(listener: (fixes: Fix[]) => Promise<void>): void;
  /** Keeps timers running behind a locked screen until `until` settles, where the platform allows it. */
  keepTimersRunning(until: Promise<void>): void;
}
