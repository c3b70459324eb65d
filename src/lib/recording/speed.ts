import { STANDING_MPS } from './standing';
import type { Reading } from './types';

/** Speed from positions is the median over this many legs, of which one stray fix lengthens two. */
const LEGS = 7;
const SPOILED_LEGS = 2;

export interface Speedometer {
  nowMps: number;
  topMps: number;
  /** The two speeds before this one, for smoothing. */
  previousMps: number;
  earlierMps: number;
}

export function createSpeedometer(): Speedometer {
  return { nowMps: 0, topMps: 0, previousMps: 0, earlierMps: 0 };
}

/** The receiver's speed where it gives one, otherwise from positions. `recent` ends with `now`. */
export function measureSpeed(meter: Speedometer, recent: readonly Reading[], now: Reading, standing: boolean): void {
  let provenMps = 0;
  if (standing) {
    meter.nowMps = 0;
  } else if (now.speedMps !== null && now.speedMps >= STANDING_MPS) {
    meter.nowMps = provenMps = now.speedMps;
  } else {
    const fastestFirst = recent
      .slice(Math.max(1, recent.length - LEGS))
      .map((reading) => reading.legMps)
      .sort((a, b) => b - a);
    const middle = fastestFirst.length >> 1;
    meter.nowMps = fastestFirst[middle] ?? 0;
    provenMps = fastestFirst[Math.max(middle, SPOILED_LEGS)] ?? 0;
  }

  const smoothedMps = middleOf(meter.earlierMps, meter.previousMps, provenMps);
  if (smoothedMps > meter.topMps) meter.topMps = smoothedMps;
  meter.earlierMps = meter.previousMps;
  meter.previousMps = provenMps;
}

function middleOf(a: number, b: number, c: number): number {
  if (a > b === b > c) return b;
  return a > b === a > c ? c : a;
}
