import { clock } from './clock';

/** Gives up on a native call that may never answer. */
export function orNullAfter<T>(limitMs: number, answer: Promise<T>): Promise<T | null> {
  return new Promise((resolve, reject) => {
    const cancel = clock.after(limitMs, () => resolve(null));
    answer.finally(cancel).then(resolve, reject);
  });
}
