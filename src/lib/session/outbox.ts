import { Mutex } from 'async-mutex';

type Write = () => Promise<void>;

/** Writes in order. One that fails stays at the front, with all behind it, until a later flush gets it through. */
export interface Outbox {
  add(write: Write): void;
  /** Rejects while a write keeps failing. */
  flush(): Promise<void>;
}

export function createOutbox(): Outbox {
  const waiting: Write[] = [];
  const turn = new Mutex();
  return {
    add: (write) => void waiting.push(write),
    flush: () =>
      turn.runExclusive(async () => {
        while (waiting[0]) {
          await waiting[0]();
          waiting.shift();
        }
      }),
  };
}
