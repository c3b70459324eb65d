import type { LatLon } from '../../services/location';
import { unwrapLon } from '../geo/longitude';
import type { Coordinate, Line } from '../geo/types';

export function endsOf(lines: Line[]): { start: Coordinate; finish: Coordinate } | null {
  const [start, finish] = [lines[0]?.[0], lines.at(-1)?.at(-1)];
  return start && finish ? { start, finish } : null;
}

/** For other apps, which expect a longitude within ±180. */
export function startOf(lines: Line[]): LatLon | null {
  const start = endsOf(lines)?.start;
  return start ? { lat: start[1], lon: unwrapLon(start[0], 0) } : null;
}
