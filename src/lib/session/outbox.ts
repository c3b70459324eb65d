import { Mutex } from 'async-mutex';

type Write = () => Promise<void>;

/** Writes in order. One that fails stays at the front, with all behind it, until a later flush gets it through. */
interface Outbox {
  add(write: Write): void;
  replaceAll(write: Write): void;
  /** Rejects while a write keeps failing. */
  flush(): Promise<void>;
}

export function createOutbox(): Outbox {
  let waiting: Write[] = [];
  const turn = new Mutex();
  return {
    add: (write) => void waiting.push(write),
    replaceAll: (write) => void (waiting = [write]),
    flush: () =>
      turn.runExclusive(async () => {
        for (let write = waiting[0]; write; write = waiting[0]) {
          await write();
          if (waiting[0] === write) waiting.shift();
        }
      }),
  };
}
