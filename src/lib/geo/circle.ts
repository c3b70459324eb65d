import { planeAt, toCoordinate } from './plane';
import type { Coordinate, Line } from './types';

const CORNERS = 48;

/** A closed ring, counterclockwise as GeoJSON wants it. */
export function circleAround(center: Coordinate, radiusM: number): Line {
  const plane = planeAt(...center);
  return Array.from({ length: CORNERS + 1 }, (_, corner) => {
    const angle = (2 * Math.PI * (corner % CORNERS)) / CORNERS;
    return toCoordinate(plane, { x: radiusM * Math.cos(angle), y: radiusM * Math.sin(angle) });
  });
}
