import { metresApart, planeAt, toPoint } from '../../src/lib/geo/plane';
import type { Line, Point } from '../../src/lib/geo/types';
import type { Press, RideEvent } from '../../src/lib/recording/types';
import type { Fix, LatLon } from '../../src/services/location';
import { ORIGIN, part, toward, type Path } from './paths';
import { PLACES } from './places';
import { createReceiver, type ReceiverOptions } from './receiver';

export interface RideOptions extends Partial<ReceiverOptions> {
  place?: LatLon;
  /** When Start is pressed. The first fix is taken then, and one more every second. */
  startTs?: number;
  speedMps?: number;
}

export interface SimulatedRide {
  /** Rides a path, first going straight to its beginning if the rider is somewhere else. */
  ride(path: Path, speedMps?: number): SimulatedRide;
  /** The same for map coordinates, which should lie near the ride's `place`. */
  rideAlong(line: Line, speedMps?: number): SimulatedRide;
  /** Rides up to the beginning of a path, from this far behind it. */
  approach(path: Path, lengthM: number): SimulatedRide;
  stand(seconds: number): SimulatedRide;
  /** Fixes keep coming in a pause, as they do on a phone. */
  pause(): SimulatedRide;
  resume(): SimulatedRide;
  loseSignal(): SimulatedRide;
  regainSignal(): SimulatedRide;
  /** Presses and fixes so far. */
  events(): RideEvent[];
  fixes(): Fix[];
  /** Presses Stop and returns all events. */
  stop(): RideEvent[];
}

/** For example: `simulateRide({ seed: 2 }).approach(route, 300).stand(60).ride(route).stop()`. */
export function simulateRide(options: RideOptions = {}): SimulatedRide {
  const { place = PLACES.hamburg, startTs = Date.UTC(2026, 5, 1, 16), speedMps: usualMps = 5 } = options;
  const { seed = 1, noiseM = 2, reportsSpeed = true } = options;
  const plane = planeAt(place.lon, place.lat);
  const receive = createReceiver(plane, { seed, noiseM, reportsSpeed });
  const events: RideEvent[] = [{ ts: startTs, press: 'start' }];
  let ts = startTs;
  let position: Point | null = null;
  let hasSignal = true;

  function reach(point: Point, speedMps: number): void {
    if (position) ts += 1000;
    position = point;
    const fix = receive(ts, point, speedMps);
    if (hasSignal) events.push(fix);
  }

  function ride(path: Path, speedMps = usualMps): SimulatedRide {
    let at = position ?? path[0] ?? ORIGIN;
    if (!position) reach(at, speedMps);
    let untilFixM = speedMps;
    for (const corner of path) {
      while (metresApart(at, corner) >= untilFixM) {
        at = toward(at, corner, untilFixM);
        reach(at, speedMps);
        untilFixM = speedMps;
      }
      untilFixM -= metresApart(at, corner);
      at = corner;
    }
    if (speedMps - untilFixM > 0.001) reach(at, speedMps);
    return simulated;
  }

  function press(name: Press['press']): SimulatedRide {
    events.push({ ts, press: name });
    return simulated;
  }

  function setSignal(present: boolean): SimulatedRide {
    hasSignal = present;
    return simulated;
  }

  const simulated: SimulatedRide = {
    ride,
    rideAlong: (line, speedMps) =>
      ride(
        line.map(([lon, lat]) => toPoint(plane, lon, lat)),
        speedMps,
      ),
    approach(path, lengthM) {
      const [start = ORIGIN] = path;
      const [ahead = start] = part(path, 5);
      return ride([toward(start, ahead, -lengthM), start]);
    },
    stand(seconds) {
      const untilTs = ts + seconds * 1000;
      while (ts < untilTs) reach(position ?? ORIGIN, 0);
      return simulated;
    },
    pause: () => press('pause'),
    resume: () => press('resume'),
    loseSignal: () => setSignal(false),
    regainSignal: () => setSignal(true),
    events: () => [...events],
    fixes: () => events.filter((event): event is Fix => !('press' in event)),
    stop: () => press('stop').events(),
  };
  return simulated;
}
