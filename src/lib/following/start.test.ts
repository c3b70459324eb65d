import { laps, line, loop, outAndBack, part, repeatRide, reversed, through, winding } from '../../../dev/rides';

const road = winding(1200);

test('a plain run is timed from the first fix in one circle to the first in the other', () => {
  const run = repeatRide(line(1000), (rider) => rider.ride(through([-302, 0], [1100, 0]), 7), { noiseM: 0 });
  // Fix 41 is the first beyond -20 m, and fix 184 the first beyond 980 m.
  expect(run).toMatchObject({ direction: 'forward', routeTimeMs: 143_000, incompleteReason: null });
  expect(run.shown[0]).toMatchObject({ stage: 'approaching', toStartM: expect.closeTo(302, 0), direction: null });
  expect(run.stages).toEqual(['approaching', 'timed', 'finished']);
});

test('an approach along the route is not timed', () => {
  const run = repeatRide(road, (rider) => rider.ride(reversed(part(road, 0, 500))).ride(road));
  expect(run.routeTimeMs).toBeCloseTo(240_000, -4);
  expect(run.said).toEqual(['untimed', 'clockStarted', 'finished']);
});

test.each([
  ['road', road],
  ['loop', loop(1200)],
  ['out-and-back', outAndBack(1200)],
  ['route of laps', laps(400, 3)],
])('a false start on a %s costs nothing', (_, route) => {
  const opening = part(route, 0, 150);
  const run = repeatRide(route, (rider) => rider.ride(opening).ride(reversed(opening)).ride(route));
  expect(run.routeTimeMs).toBeCloseTo(240_000, -4);
});

test('a false start that covers much of a short out-and-back costs nothing either', () => {
  const route = outAndBack(700);
  for (const openingM of [220, 230, 240, 250]) {
    const opening = part(route, 0, openingM);
    const run = repeatRide(route, (rider) => rider.ride(opening).ride(reversed(opening)).ride(route));
    expect(run.routeTimeMs).toBeCloseTo(140_000, -4);
  }
});

test.each([true, false])('waiting at the start is still the approach (reportsSpeed %s)', (reportsSpeed) => {
  const run = repeatRide(road, (rider) => rider.approach(road, 100).stand(120).ride(road), { reportsSpeed });
  expect(run.routeTimeMs).toBeCloseTo(236_000, -4);
  expect(run.shown[100]).toMatchObject({ stage: 'timed', routeTimeMs: 0 });
  expect(run.said).toEqual(['clockStarted', 'finished']);
});

test('so is a wait during which the receiver sends nothing', () => {
  const run = repeatRide(road, (rider) => rider.approach(road, 100).loseSignal().stand(120).regainSignal().ride(road));
  expect(run.routeTimeMs).toBeCloseTo(236_000, -4);
});

test('a halt of under 10 s at the start is part of the run', () => {
  const run = repeatRide(road, (rider) => rider.approach(road, 100).stand(8).ride(road));
  expect(run.routeTimeMs).toBeCloseTo(248_000, -4);
});

test('a rest at the start between two laps does not begin the run anew', () => {
  const run = repeatRide(laps(400, 12), (rider) => rider.ride(loop(400)).stand(60).ride(laps(400, 11)));
  expect(run.routeTimeMs).toBeCloseTo(1_016_000, -4);
  expect(run.said).toEqual(['clockStarted', 'finished']);
});

test('a rider who joins midway is told once that no clock is running', () => {
  const run = repeatRide(road, (rider) => rider.ride(through([550, 300])).ride(reversed(part(road, 50, 600))));
  expect(run).toMatchObject({ direction: 'backward', routeTimeMs: null, incompleteReason: 'missedStart' });
  expect(run.said).toEqual(['untimed']);
  expect(run.stages).toEqual(['approaching', 'untimed']);
});
