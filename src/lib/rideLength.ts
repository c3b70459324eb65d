import { SHORTEST_ROUTE_M } from './following/thresholds';
import type { RideFigures } from './recording/types';

export function isVeryShort({ distanceM, movingMs }: RideFigures): boolean {
  return distanceM < 50 || movingMs < 10_000;
}

export function canBeFollowed({ distanceM }: RideFigures): boolean {
  return distanceM >= SHORTEST_ROUTE_M;
}
