import type { LocationObject } from 'expo-location';

import type { Fix } from '../services/location';

/** Turns a raw batch into fixes, oldest first and one for each timestamp. */
export function toFixes(locations: LocationObject[]): Fix[] {
  const byTime = new Map<number, Fix>();
  for (const { timestamp, coords } of locations) {
    // An unknown value is negative on iOS and zero on Android, where only the positions can tell it from standing.
    if (coords.accuracy === null || !(coords.accuracy > 0)) continue;
    const speedMps = coords.speed !== null && coords.speed >= 0 ? coords.speed : null;
    const ts = Math.round(timestamp);
    byTime.set(ts, { ts, lat: coords.latitude, lon: coords.longitude, accuracyM: coords.accuracy, speedMps });
  }
  return [...byTime.values()].sort((a, b) => a.ts - b.ts);
}
