import CheapRuler from 'cheap-ruler';

import type { Coordinate, Line } from '../../src/lib/geo/types';
import type { RidePlan } from '../../src/lib/session/types';
import type { Fix } from '../../src/services/location';
import { controls } from './controls';
import { COURSES } from './courses';

const ROLL_OUT_M = 10;
const HEADING_OVER_M = 10;
const SIDEWAYS_MPS = 25;
const STORAGE_KEY = 'simulator.rider';

/** A rider who takes the panel's course, or the followed route with an approach, a second at a time. */
export interface Rider {
  rideId: string;
  hasArrived(): boolean;
  second(ts: number, rolling: boolean): Fix;
}

function wayFor({ route }: RidePlan): { way: Line; ruler: CheapRuler } {
  const { course, direction, approachM } = controls();
  const line: Line = route ? route.lines.flat() : [...COURSES[course]];
  if (direction === 'backward') line.reverse();
  const ruler = new CheapRuler(line[0]![1], 'meters');
  const before = (part: Line, metres: number): Coordinate =>
    ruler.destination(part[0]!, metres, ruler.bearing(ruler.along(part, HEADING_OVER_M), part[0]!));
  return { ruler, way: route ? [before(line, approachM), ...line, before([...line].reverse(), ROLL_OUT_M)] : line };
}

export function createRider(plan: RidePlan): Rider {
  const { way, ruler } = wayFor(plan);
  const lengthM = ruler.lineDistance(way);
  // After a reload the rider stands where the app died.
  let alongM = (JSON.parse(localStorage.getItem(STORAGE_KEY) ?? '{}') as Record<string, number>)[plan.id] ?? 0;
  let asideM = 0;

  return {
    rideId: plan.id,
    hasArrived: () => alongM >= lengthM,

    second(ts, rolling) {
      const { paceKmh, natural, strayM, accuracyM } = controls();
      const wobble = (wavelengthM: number): number => (natural ? Math.sin(alongM / wavelengthM + ts / 60_000) : 0);
      const speedMps = rolling ? Math.min((paceKmh / 3.6) * (1 + 0.2 * wobble(70)), lengthM - alongM) : 0;
      alongM += speedMps;
      asideM += Math.max(-SIDEWAYS_MPS, Math.min(SIDEWAYS_MPS, strayM - asideM));
      localStorage.setItem(STORAGE_KEY, JSON.stringify({ [plan.id]: alongM }));

      // A long base, so that a strayed rider is not flung round a corner.
      const reachM = HEADING_OVER_M + asideM;
      const heading = ruler.bearing(ruler.along(way, alongM - reachM), ruler.along(way, alongM + reachM));
      const [lon, lat] = ruler.destination(ruler.along(way, alongM), asideM + 1.2 * wobble(17), heading + 90);
      return { ts, lat, lon, accuracyM, speedMps };
    },
  };
}
