import {
  figureEight,
  hairpins,
  laps,
  lollipop,
  loop,
  outAndBack,
  part,
  PLACES,
  playRide,
  repeatRide,
  reversed,
  simulateRide,
  through,
  winding,
} from '../../../dev/rides';

const SHAPES = {
  road: winding(1200),
  loop: loop(1200),
  'figure eight': figureEight(1200),
  lollipop: lollipop(300, 600),
  hairpins: hairpins(220, 5),
  'three laps': laps(400, 3),
  'laps of a small rink': laps(100, 12),
  'out-and-back': outAndBack(1200),
};

describe.each(Object.entries(SHAPES))('%s', (name, route) => {
  test.each(['forward', 'backward'])('ridden %s', (direction) => {
    const path = direction === 'forward' ? route : reversed(route);
    const run = repeatRide(route, (rider) => rider.ride(path));
    expect(run.direction).toBe(name === 'out-and-back' ? 'forward' : direction);
    expect(run.routeTimeMs).toBeCloseTo(236_000, -4);
    expect(run.said).toEqual(['clockStarted', 'finished']);
    expect(run.stages).toEqual(['timed', 'finished']);
    run.shown.forEach((view, second) => {
      if (view.stage === 'timed' && second >= 20) expect(view.remainingM).toBeCloseTo(1200 - 5 * second, -2);
    });
  });
});

test.each(Object.entries(PLACES))('a loop is timed alike at %s', (_, place) => {
  const run = repeatRide(SHAPES.loop, (rider) => rider.ride(SHAPES.loop), { place });
  expect(run.routeTimeMs).toBeCloseTo(236_000, -4);
});

test('at 65 km/h, with fixes 18 m apart', () => {
  const run = repeatRide(SHAPES.road, (rider) => rider.approach(SHAPES.road, 300).ride(SHAPES.road), { speedMps: 18 });
  expect(run.routeTimeMs).toBeCloseTo(67_000, -4);
});

test.each(['road', 'hairpins', 'three laps', 'out-and-back'] as const)(
  'a tunnel on the %s counts as ridden',
  (name) => {
    const route = SHAPES[name];
    const run = repeatRide(route, (rider) =>
      rider
        .ride(part(route, 0, 450))
        .loseSignal()
        .ride(part(route, 450, 700))
        .regainSignal()
        .ride(part(route, 700)),
    );
    expect(run.coverage).toBeGreaterThan(0.97);
    expect(run.said).toEqual(['clockStarted', 'finished']);
  },
);

test('a fix every 8 s is enough to notice the turn of an out-and-back', () => {
  const original = simulateRide().ride(SHAPES['out-and-back']).stand(8).stop();
  const sparse = original.filter((event) => 'press' in event || event.ts % 8000 === 0);
  expect(playRide(sparse, original).result.run?.routeTimeMs).toBe(240_000);
});

test('on a shared stem the direction stays open until the fork, and then stays told', () => {
  const { shown } = repeatRide(SHAPES.lollipop, (rider) => rider.ride(reversed(SHAPES.lollipop)));
  expect(new Set(shown.slice(0, 60).map(({ direction }) => direction))).toEqual(new Set([null]));
  expect(new Set(shown.slice(75).map(({ direction }) => direction))).toEqual(new Set(['backward']));
});

test("the original's rests and milling about need not be repeated", () => {
  const original = simulateRide()
    .ride(through([0, 0], [600, 0]))
    .stand(300)
    .ride(through([610, 12], [590, 10], [600, 0]), 1.5)
    .ride(through([1500, 0]))
    .stand(200);
  expect(repeatRide(original, (rider) => rider.ride(through([0, 0], [1500, 0]))).coverage).toBeGreaterThan(0.98);
});
