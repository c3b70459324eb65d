/** For extras such as speech, which must never break or hold up a ride. */
export async function bestEffort(task: () => Promise<void>): Promise<void> {
  try {
    await task();
  } catch {
    // The ride goes on without it.
  }
}
