import type { Fix } from '../../services/location';
import { SPEED_LIMIT_MPS, WORST_ACCURACY_M } from './thresholds';
import type { TrackPoint } from './types';

/** What can be said against a fix without looking at any other. A NaN fails each comparison. */
export function isSound({ ts, lat, lon, accuracyM }: Fix): boolean {
  const isOnEarth = lat >= -90 && lat <= 90 && lon >= -180 && lon <= 180;
  const isUnset = lat === 0 && lon === 0;
  return isOnEarth && !isUnset && accuracyM >= 0 && accuracyM <= WORST_ACCURACY_M && ts < Infinity;
}

/** An impossible speed is treated as none, since the position beside it may still be right. */
export function toTrackPoint({ ts, lat, lon, accuracyM, speedMps }: Fix, segment: number): TrackPoint {
  const isPossible = speedMps !== null && speedMps >= 0 && speedMps <= SPEED_LIMIT_MPS;
  return { ts, lat, lon, accuracyM, speedMps: isPossible ? speedMps : null, segment };
}
