import type { Bounds } from '../../services/tiles';
import type { Line } from './types';

export function boundsOf(lines: readonly Line[]): Bounds | null {
  const bounds: Bounds = [Infinity, Infinity, -Infinity, -Infinity];
  for (const line of lines) {
    for (const coordinate of line) {
      bounds[0] = Math.min(bounds[0], coordinate[0]);
      bounds[1] = Math.min(bounds[1], coordinate[1]);
      bounds[2] = Math.max(bounds[2], coordinate[0]);
      bounds[3] = Math.max(bounds[3], coordinate[1]);
    }
  }
  return bounds[0] === Infinity ? null : bounds;
}
