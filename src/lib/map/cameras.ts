import type { MapCamera } from '../../services/mapSurface';
import type { Bounds } from '../../services/tiles';

const RIDING_ZOOM = 16;
const WIDEST_ZOOM = 10;
const IN_VIEW_WHILE_RIDING_M = 90;
// About 50 m around the ride, so that one of a single point still has an area to fit.
const MARGIN_DEGREES = 0.0005;

export function wholeRideCamera([west, south, east, north]: Bounds): MapCamera {
  const margin = MARGIN_DEGREES;
  return { bounds: [west - margin, south - margin, east + margin, north + margin], padding: 24 };
}

/** Steps back until something this far from the rider is in view. */
export function zoomToSee(metres: number): number {
  const stepsBack = Math.max(0, Math.ceil(Math.log2(metres / IN_VIEW_WHILE_RIDING_M)));
  return Math.max(WIDEST_ZOOM, RIDING_ZOOM - stepsBack);
}
