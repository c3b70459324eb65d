import { unwrapLon } from '../../src/lib/geo/longitude';
import { toCoordinate, type Plane } from '../../src/lib/geo/plane';
import type { Point } from '../../src/lib/geo/types';
import type { Fix } from '../../src/services/location';
import { createRandom } from './random';

/** The share of its error that a fix hands on to the next: real errors drift, they do not scatter. */
const MEMORY = 0.97;
const SPEED_NOISE_PER_M = 0.07;

export interface ReceiverOptions {
  seed: number;
  /** The standard deviation of the error to the east and to the north. 0 gives exact positions and speeds. */
  noiseM: number;
  reportsSpeed: boolean;
}

type Receiver = (ts: number, truth: Point, speedMps: number) => Fix;

export function createReceiver(plane: Plane, { seed, noiseM, reportsSpeed }: ReceiverOptions): Receiver {
  const random = createRandom(seed);
  const drift = (errorM: number): number => MEMORY * errorM + random.normal(noiseM * Math.sqrt(1 - MEMORY ** 2));
  let error = { x: random.normal(noiseM), y: random.normal(noiseM) };

  return (ts, truth, speedMps) => {
    error = { x: drift(error.x), y: drift(error.y) };
    const [lon, lat] = toCoordinate(plane, { x: truth.x + error.x, y: truth.y + error.y });
    return {
      ts,
      lat,
      lon: unwrapLon(lon, 0),
      accuracyM: Math.round(4 + random.between(0, 2.5 * noiseM)),
      speedMps: reportsSpeed ? Math.abs(speedMps + random.normal(SPEED_NOISE_PER_M * noiseM)) : null,
    };
  };
}
