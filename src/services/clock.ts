export interface Clock {
  /** The phone's wall clock in epoch milliseconds. The rider or the network may set it at any time. */
  now(): number;
  /** Milliseconds that nobody can set. They may stand still while the phone sleeps. */
  steady(): number;
  /** Runs `task` later and returns a way to cancel it. Timers freeze in the background, so it may run very late. */
  after(delayMs: number, task: () => void): () => void;
}
