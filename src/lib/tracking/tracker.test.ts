import * as fc from 'fast-check';

import {
  figureEight,
  hairpins,
  laps,
  lengthOf,
  line,
  lollipop,
  loop,
  outAndBack,
  part,
  PLACES,
  playRide,
  raceAgainst,
  repeatRide,
  simulateRide,
  winding,
  withFault,
} from '../../../dev/rides';
import type { Press, RideEvent } from '../recording/types';
import { createTracker } from './tracker';

const QUICK = { seed: 7, numRuns: 40 };
const LENGTH_M = 900;

const routes = fc.constantFrom(
  winding(900),
  loop(900),
  outAndBack(900),
  figureEight(900),
  lollipop(200, 500),
  hairpins(160, 5),
  laps(300, 3),
);
const conditions = fc.record({
  seed: fc.nat(),
  place: fc.constantFrom(...Object.values(PLACES)),
  noiseM: fc.integer({ min: 0, max: 3 }),
  speedMps: fc.integer({ min: 3, max: 12 }),
  reportsSpeed: fc.boolean(),
});
const faults = fc.oneof(
  fc.record({ northM: fc.constantFrom(15, 25, 50, 200, 5000) }),
  fc.record({ lat: fc.double(), lon: fc.double() }),
  fc.record({ accuracyM: fc.double() }),
  fc.record({ speedMps: fc.double() }),
  fc.record({ ts: fc.constantFrom(NaN, Infinity, 0) }),
);
const presses = fc.constantFrom<Press['press']>('start', 'pause', 'resume', 'resume', 'stop');

/** A repeat with bursts of wrong fixes, and presses at any time, some dated back. */
const roughRepeats = fc
  .record({
    route: routes,
    options: conditions,
    bursts: fc.array(fc.tuple(fc.nat(150), fc.integer({ min: 1, max: 5 }), faults)),
    strayPresses: fc.array(fc.tuple(fc.nat(70), fc.nat(5), presses), { maxLength: 5 }),
  })
  .map(({ route, options, bursts, strayPresses }) => {
    const original = simulateRide(options).ride(route).stop();
    let ride: RideEvent[] = [...original];
    for (const [first, length, fault] of bursts) {
      ride = withFault(
        ride,
        Array.from({ length }, (_, index) => first + index),
        fault,
      );
    }
    for (const [second, secondsBack, press] of strayPresses) {
      ride.splice(second + 1, 0, { ts: original[0].ts + (second - secondsBack) * 1000, press });
    }
    return { original, ride, endTs: original[original.length - 1].ts };
  });

function badFigures(value: unknown, key = ''): string[] {
  if (typeof value === 'object' && value)
    return Object.entries(value).flatMap(([name, inner]) => badFigures(inner, name));
  const mayBeNegative = /^(gap|\d)/.test(key);
  return typeof value === 'number' && !(Number.isFinite(value) && (mayBeNegative || value >= 0)) ? [key] : [];
}

function deepFreeze(value: unknown) {
  if (typeof value === 'object' && value && !Object.isFrozen(value))
    Object.values(Object.freeze(value)).forEach(deepFreeze);
}

test('no figure is ever NaN or negative, and no view is changed later', () => {
  const property = fc.property(roughRepeats, ({ original, ride }) => {
    const tracker = createTracker(raceAgainst(original));
    const views = ride.map((event, second) => {
      tracker.feed([event]);
      const view = tracker.view(original[0].ts + (second - 3) * 1000);
      deepFreeze(view);
      return { ...view, trail: null };
    });
    expect(badFigures([views, tracker.result()])).toEqual([]);
  });
  fc.assert(property, QUICK);
});

test('any split into batches gives one result', () => {
  const property = fc.property(roughRepeats, fc.array(fc.nat(200)), ({ original, ride }, cuts) => {
    const tracker = createTracker(raceAgainst(original));
    const starts = [0, ...cuts].sort((a, b) => a - b);
    const fed = starts.map((start, index) => tracker.feed(ride.slice(start, starts[index + 1])));
    const oneByOne = playRide(ride, original);
    expect(tracker.result()).toEqual(oneByOne.result);
    expect(fed.flatMap(({ cues }) => cues)).toEqual(oneByOne.cues);
  });
  fc.assert(property, QUICK);
});

test('replaying what was stored rebuilds the ride', () => {
  const property = fc.property(roughRepeats, ({ original, ride, endTs }) => {
    const race = raceAgainst(original);
    const [live, recovered] = [createTracker(race), createTracker(race)];
    const fed = live.feed(ride);
    expect(recovered.feed(fed.stored)).toEqual(fed);
    expect(recovered.view(endTs)).toEqual(live.view(endTs));
    expect(recovered.result()).toEqual(live.result());
  });
  fc.assert(property, QUICK);
});

test('a longer approach never changes the route time', () => {
  const property = fc.property(routes, conditions, fc.integer({ min: 1, max: 70 }), (route, options, secondsLess) => {
    const original = simulateRide(options).ride(route).stop();
    const long = simulateRide({ ...options, seed: options.seed + 1 })
      .approach(route, 1000)
      .ride(route)
      .stop();
    const short: RideEvent[] = [{ ts: long[0].ts + secondsLess * 1000, press: 'start' }, ...long.slice(1)];
    const { routeTimeMs } = playRide(long, original).result.run!;
    expect(routeTimeMs).not.toBeNull();
    expect(playRide(short, original).result.run?.routeTimeMs).toBe(routeTimeMs);
  });
  fc.assert(property, QUICK);
});

test('a ride that covers well under 90% is never ranked', () => {
  const cuts = fc.tuple(fc.integer({ min: 50, max: 350 }), fc.integer({ min: 300, max: 500 }));
  const property = fc.property(routes, conditions, cuts, (route, options, [fromM, leftOutM]) => {
    const [before, after] = [part(route, 0, fromM), part(route, fromM + leftOutM)];
    // The cut itself may run along the route, so only a way that is really short proves anything.
    fc.pre(lengthOf([...before, ...after]) < 0.8 * LENGTH_M);
    expect(repeatRide(route, (rider) => rider.ride(before).ride(after), options).routeTimeMs).toBeNull();
  });
  fc.assert(property, QUICK);
});

test('the speed shows 0 once the last fix is stale, while the clock goes on', () => {
  const events = simulateRide({ noiseM: 0, startTs: 0 }).ride(line(100)).events();
  const tracker = createTracker(null);
  tracker.feed(events);
  expect(tracker.view(21_000)).toMatchObject({ speedMps: 5, movingMs: 21_000, follow: null });
  expect(tracker.view(30_000)).toMatchObject({ speedMps: 0, movingMs: 30_000 });
});
