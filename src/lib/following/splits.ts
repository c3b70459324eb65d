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

/** A finished run's route time at rising progress. */
export interface SplitTable {
  progressM: number[];
  timeMs: number[];
}

export function tableOf(latest: Split): SplitTable {
  const table: SplitTable = { progressM: [], timeMs: [] };
  for (let split: Split | null = latest; split; split = split.before) {
    table.progressM.push(split.progressM);
    table.timeMs.push(split.timeMs);
  }
  return { progressM: table.progressM.reverse(), timeMs: table.timeMs.reverse() };
}

export function timeAt({ progressM, timeMs }: SplitTable, atM: number): number {
  let low = 0;
  let high = progressM.length - 1;
  while (high - low > 1) {
    const middle = (low + high) >> 1;
    if ((progressM[middle] ?? 0) <= atM) low = middle;
    else high = middle;
  }
  const fromM = progressM[low] ?? 0;
  const toM = progressM[high] ?? 0;
  const share = atM >= toM ? 1 : (atM - fromM) / (toM - fromM);
  return (1 - share) * (timeMs[low] ?? 0) + share * (timeMs[high] ?? 0);
}
