import simplify from 'simplify-js';

import { METRES_PER_DEGREE } from './distance';
import { planeAt } from './plane';
import type { Line } from './types';

/** Keeps both ends, and every coordinate without which the line would move by more than the tolerance. */
export function simplifyLine(line: Line, toleranceM: number): Line {
  const first = line[0];
  if (!first) return [];
  const { metresPerLon } = planeAt(first[0], first[1]);
  const points = line.map((coordinate) => ({
    x: coordinate[0] * metresPerLon,
    y: coordinate[1] * METRES_PER_DEGREE,
    coordinate,
  }));
  // The library returns a selection of the objects it was given, which its types do not say.
  return (simplify(points, toleranceM, true) as typeof points).map((point) => point.coordinate);
}
