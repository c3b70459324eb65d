import type { LatLon } from '../../services/location';
import { metresBetween } from '../geo/distance';
import { SIGNAL_GAP_MS } from './thresholds';
import type { Departure, Reading } from './types';

/** Slower than the slowest walk. */
export const STANDING_MPS = 0.35;

/** The receiver's speed must average this much over a few fixes, since it flickers while standing. */
const MOVING_OFF_MPS = 0.5;
const MOVING_OFF_FIXES = 5;

/** Positions that move faster than this prove a receiver wrong that reports standing. */
const JITTER_MPS = 2.5;

/** Without a receiver's speed, it takes this long to tell standing from a slow walk. */
const STILL_WINDOW_MS = 8000;

/** Fixes wander this far around someone who stands, or as far as their accuracy says. */
const WANDER_M = 8;

/** The spot follows the fixes this slowly: drift never gets away from it, and a walker does. */
const DRIFT_MS = 25_000;

export interface Stand extends LatLon {
  sinceTs: number;
}

export function standAt({ lat, lon }: LatLon, sinceTs: number): Stand {
  return { lat, lon, sinceTs };
}

/** The stand that a moving rider has come to, if any. `recent` ends with `now`. */
export function noticeStand(recent: readonly Reading[], now: Reading): Stand | null {
  if (now.elapsedMs > SIGNAL_GAP_MS && now.legMps < STANDING_MPS) return standAt(now, now.ts - now.elapsedMs);
  if (now.speedMps !== null) {
    if (now.speedMps >= STANDING_MPS) return null;
    // Some receivers report 0 for "unknown", so a 0 counts only after a real speed.
    const isMeasured = now.speedMps > 0 || Boolean(recent[recent.length - 2]?.speedMps);
    if (isMeasured && now.legMps < JITTER_MPS) return standAt(now, now.ts);
  }
  return standFromPositions(recent, now);
}

function standFromPositions(recent: readonly Reading[], now: Reading): Stand | null {
  for (let index = recent.length - 2; index >= 0; index--) {
    const earlier = recent[index];
    if (!earlier) break;
    const awayM = metresBetween(earlier, now);
    if (awayM > WANDER_M) break;
    const elapsedMs = now.ts - earlier.ts;
    if (elapsedMs >= STILL_WINDOW_MS)
      return awayM < (STANDING_MPS * elapsedMs) / 1000 ? standAt(now, earlier.ts) : null;
  }
  return null;
}

/** The stand after one more fix, or null when the rider has moved off. */
export function keepStanding(stand: Stand, recent: readonly Reading[], now: Reading): Stand | null {
  if (reportsMovingOff(recent, now) || metresBetween(stand, now) > wanderM(now)) return null;
  const pull = now.elapsedMs / (now.elapsedMs + DRIFT_MS);
  return {
    lat: stand.lat + (now.lat - stand.lat) * pull,
    lon: stand.lon + (now.lon - stand.lon) * pull,
    sinceTs: stand.sinceTs,
  };
}

/** It takes twice as much to overrule a receiver that measures standing. */
function wanderM({ accuracyM, speedMps }: Reading): number {
  return Math.max(speedMps && speedMps < MOVING_OFF_MPS ? 2 * WANDER_M : WANDER_M, accuracyM);
}

function reportsMovingOff(recent: readonly Reading[], now: Reading): boolean {
  if ((now.speedMps ?? 0) < MOVING_OFF_MPS) return false;
  const latest = recent.slice(-MOVING_OFF_FIXES);
  return latest.reduce((sum, { speedMps }) => sum + (speedMps ?? 0), 0) >= MOVING_OFF_MPS * latest.length;
}

/** Looks back for the fix since which the rider has been getting away from the spot. */
export function departureFrom(stand: Stand, recent: readonly Reading[], now: Reading): Departure {
  let first = now;
  for (let index = recent.length - 2; index >= 0 && first.elapsedMs <= SIGNAL_GAP_MS; index--) {
    const earlier = recent[index];
    if (!earlier) break;
    const awayMps = ((metresBetween(stand, first) - metresBetween(stand, earlier)) * 1000) / first.elapsedMs;
    const wasMoving = first.speedMps ? first.speedMps >= MOVING_OFF_MPS : awayMps >= now.legMps / 4;
    if (!wasMoving) break;
    first = earlier;
  }
  return { stoodMs: Math.max(0, first.ts - stand.sinceTs), clockMs: first.clockMs };
}
