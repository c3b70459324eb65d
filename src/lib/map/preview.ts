import type { Bounds } from '../../services/tiles';
import type { Line } from '../geo/types';

const RADIANS = Math.PI / 180;
const MARGIN = 1.3;
// About 200 m, so that a ride of a few steps is not blown up to fill the square.
const SMALLEST_SIDE_DEGREES = 0.003;

const mercatorY = (lat: number): number => Math.asinh(Math.tan(lat * RADIANS)) / RADIANS;
const latitudeAt = (y: number): number => Math.atan(Math.sinh(y * RADIANS)) / RADIANS;

export interface Preview {
  /** The square of the map that the path is drawn over. */
  bounds: Bounds;
  /** An SVG path in a box of 100 by 100. */
  path: string;
}

export function previewOf(lines: Line[], [west, south, east, north]: Bounds): Preview {
  const side = Math.max(SMALLEST_SIDE_DEGREES, MARGIN * Math.max(east - west, mercatorY(north) - mercatorY(south)));
  const left = (west + east - side) / 2;
  const top = (mercatorY(south) + mercatorY(north) + side) / 2;
  const percent = (degrees: number): string => ((100 * degrees) / side).toFixed(1);
  // The closing "h0" makes a line of one point show as a dot.
  const path = lines
    .map(
      (line) => `M${line.map(([lon, lat]) => `${percent(lon - left)} ${percent(top - mercatorY(lat))}`).join('L')}h0`,
    )
    .join('');
  return { path, bounds: [left, latitudeAt(top - side), left + side, latitudeAt(top)] };
}
