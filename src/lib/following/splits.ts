const SPLIT_EVERY_M = 10;

/** The route time at one progress, linked to the splits before it. */
export interface Split {
  readonly progressM: number;
  readonly timeMs: number;
  readonly before: Split | null;
}

export const FIRST_SPLIT: Split = { progressM: 0, timeMs: 0, before: null };

/** Going back forgets the splits ahead, so that progress and time always rise together. */
export function withSplit(latest: Split, progressM: number, timeMs: number): Split {
  let before = latest;
  while (before.progressM > progressM && before.before) before = before.before;
  return progressM - before.progressM >= SPLIT_EVERY_M ? { progressM, timeMs, before } : before;
}

export function listSplits(latest: Split): Split[] {
  const splits: Split[] = [];
  for (let split: Split | null = latest; split; split = split.before) splits.push(split);
  return splits.reverse();
}

export function timeAt(splits: readonly Split[], progressM: number): number {
  let low = 0;
  let high = splits.length - 1;
  while (low < high) {
    const middle = (low + high) >> 1;
    if ((splits[middle]?.progressM ?? 0) < progressM) low = middle + 1;
    else high = middle;
  }
  const after = splits[low] ?? FIRST_SPLIT;
  const { before } = after;
  if (!before || progressM >= after.progressM) return after.timeMs;
  const share = (progressM - before.progressM) / (after.progressM - before.progressM);
  return before.timeMs + share * (after.timeMs - before.timeMs);
}
