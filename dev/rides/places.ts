import type { LatLon } from '../../src/services/location';

/** Shapes set off eastward, so a ride from one of the last three crosses the line that it is named for. */
export const PLACES = {
  hamburg: { lat: 53.55, lon: 9.99 },
  farNorth: { lat: 78.22, lon: 15.63 },
  dateLine: { lat: -16.8, lon: 179.999 },
  equator: { lat: -0.0002, lon: 32.5 },
  greenwich: { lat: 51.48, lon: -0.001 },
} satisfies Record<string, LatLon>;
