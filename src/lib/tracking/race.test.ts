import {
  line,
  loop,
  outAndBack,
  PLACES,
  playRide,
  repeatRide,
  reversed,
  simulateRide,
  winding,
} from '../../../dev/rides';
import { ownRouteTimeMs, raceOf, routeOf } from './race';
import { createTracker } from './tracker';

const road = winding(1200);

test('a ride under 100 m is too short to time', () => {
  const ride = (lengthM: number) => simulateRide({ noiseM: 0 }).ride(line(lengthM)).stop();
  expect(routeOf([])).toBeNull();
  expect(routeOf(ride(99))).toBeNull();
  expect(ownRouteTimeMs(ride(99))).toBeNull();
  expect(ownRouteTimeMs(ride(101))).toBe(19_000);
});

test("the original's own time leaves out its wait at the start and its rest at the end", () => {
  expect(ownRouteTimeMs(simulateRide().stand(60).ride(road).stand(60).stop())).toBeCloseTo(236_000, -4);
});

test("the saved line ends exactly on the route's ends", () => {
  const ride = simulateRide({ place: PLACES.dateLine }).stand(30).ride(road).stand(30).stop();
  const [saved] = playRide(ride).result.lines;
  const { forward, backward } = routeOf(ride)!;
  const ends = [forward, backward].map(({ start }) => [expect.closeTo(start.lon, 10), expect.closeTo(start.lat, 10)]);
  expect([saved[0], saved.at(-1)]).toEqual(ends);
});

test.each([
  ['road', road],
  ['out-and-back', outAndBack(1200)],
])('ahead or behind on a %s compares with the best run at the same progress', (_, route) => {
  const { shown, cues } = repeatRide(route, (rider) => rider.ride(route, 6));
  expect(shown[50]).toMatchObject({ gapMs: expect.closeTo(-10_000, -3.7) });
  expect(shown[150]).toMatchObject({ gapMs: expect.closeTo(-30_000, -3.7) });
  expect(cues.at(-1)).toMatchObject({ gapToBestMs: expect.closeTo(-39_000, -3.7) });
});

test('with no best run in this direction it is hidden, and the finish compares with the other', () => {
  const { shown, cues } = repeatRide(road, (rider) => rider.ride(reversed(road), 4));
  expect(shown[100]).toMatchObject({ stage: 'timed', gapMs: null });
  expect(cues.at(-1)).toMatchObject({ gapToBestMs: expect.closeTo(59_000, -4) });
});

test('a run earlier in the same ride is the one to beat, and the race that was handed in stays as it was', () => {
  const race = raceOf(routeOf(simulateRide().ride(loop(1200)).stop())!, []);
  const { cues } = createTracker(race).feed(simulateRide().ride(loop(1200), 6).ride(loop(1200), 4).stop());
  expect(cues.filter(({ cue }) => cue === 'finished')).toMatchObject([
    { gapToBestMs: null },
    { gapToBestMs: expect.closeTo(101_000, -4) },
  ]);
  expect(race.best).toEqual({});
});
