import type { LatLon } from '../../services/location';

const EARTH_RADIUS_M = 6_371_008.8;
export const RADIANS_PER_DEGREE = Math.PI / 180;
export const METRES_PER_DEGREE = EARTH_RADIUS_M * RADIANS_PER_DEGREE;

/** The haversine distance. It is within 0.6% of the distance on the WGS 84 ellipsoid. */
export function metresBetween(from: LatLon, to: LatLon): number {
  const north = Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2);
  const east = Math.sin(((to.lon - from.lon) * RADIANS_PER_DEGREE) / 2);
  const narrowing = Math.cos(from.lat * RADIANS_PER_DEGREE) * Math.cos(to.lat * RADIANS_PER_DEGREE);
  const halfChord = Math.sqrt(north * north + narrowing * east * east);
  return 2 * EARTH_RADIUS_M * Math.asin(halfChord < 1 ? halfChord : 1);
}
