import type { LatLon } from '../../services/location';
import { METRES_PER_DEGREE, RADIANS_PER_DEGREE } from './distance';
import { unwrapLon } from './longitude';
import type { Coordinate, Point } from './types';

/**
 * A flat map in metres around one place. Up to 70° of latitude and 20 km north or south of that place, its
 * distances are within 1% of `metresBetween`.
 */
export interface Plane extends LatLon {
  metresPerLon: number;
}

export function planeAt(lon: number, lat: number): Plane {
  return { lon, lat, metresPerLon: METRES_PER_DEGREE * Math.cos(lat * RADIANS_PER_DEGREE) };
}

export function toPoint(plane: Plane, lon: number, lat: number): Point {
  return { x: (unwrapLon(lon, plane.lon) - plane.lon) * plane.metresPerLon, y: (lat - plane.lat) * METRES_PER_DEGREE };
}

export function toCoordinate(plane: Plane, { x, y }: Point): Coordinate {
  return [plane.lon + x / plane.metresPerLon, plane.lat + y / METRES_PER_DEGREE];
}

export function metresApart(from: Point, to: Point): number {
  const east = to.x - from.x;
  const north = to.y - from.y;
  return Math.sqrt(east * east + north * north);
}
