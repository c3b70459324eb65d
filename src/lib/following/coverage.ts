interface Stretch {
  fromM: number;
  toM: number;
}

/** The stretches of a course that were ridden. Its own bounds are those of the one being ridden now. */
export interface Coverage extends Stretch {
  others: readonly Stretch[];
  othersM: number;
  /** Where the present stretch would run into another. */
  limitM: number;
}

export function createCoverage(): Coverage {
  return { fromM: 0, toM: 0, others: [], othersM: 0, limitM: Infinity };
}

export function coveredM({ fromM, toM, othersM }: Coverage): number {
  return othersM + toM - fromM;
}

/** A stretch counts once, however often it is ridden. */
export function cover(coverage: Coverage, fromM: number, toM: number): void {
  if (toM <= fromM) return;
  if (fromM >= coverage.fromM && fromM <= coverage.toM && toM < coverage.limitM) {
    if (toM > coverage.toM) coverage.toM = toM;
  } else {
    Object.assign(coverage, merged([...coverage.others, { fromM: coverage.fromM, toM: coverage.toM }], fromM, toM));
  }
}

function merged(stretches: readonly Stretch[], fromM: number, toM: number): Coverage {
  const touching = stretches.filter((stretch) => stretch.fromM <= toM && stretch.toM >= fromM);
  const others = stretches.filter((stretch) => !touching.includes(stretch));
  return {
    fromM: Math.min(fromM, ...touching.map((stretch) => stretch.fromM)),
    toM: Math.max(toM, ...touching.map((stretch) => stretch.toM)),
    others,
    othersM: others.reduce((sum, stretch) => sum + stretch.toM - stretch.fromM, 0),
    limitM: Math.min(...others.map((stretch) => (stretch.fromM > toM ? stretch.fromM : Infinity))),
  };
}
