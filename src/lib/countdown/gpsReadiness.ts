import type { Fix } from '../../services/location';

const READY_WITHIN_M = 20;
const READY_FOR_MS = 5000;

export function newestSharpFix(known: Fix | null, fixes: readonly Fix[]): Fix | null {
  return fixes
    .filter(({ accuracyM }) => accuracyM > 0 && accuracyM <= READY_WITHIN_M)
    .reduce((newest, fix) => (newest && newest.ts >= fix.ts ? newest : fix), known);
}

/** The accuracy to show beside "Ready", or null while searching. */
export function readyAccuracyM(sharpFix: Fix | null, now: number): number | null {
  return sharpFix && now - sharpFix.ts <= READY_FOR_MS ? Math.ceil(sharpFix.accuracyM) : null;
}
