import {
  hairpins,
  laps,
  line,
  loop,
  outAndBack,
  part,
  repeatRide,
  reversed,
  shifted,
  through,
  winding,
} from '../../../dev/rides';

const road = winding(1200);
const circuit = loop(1200);

test('a rider who gives up is incomplete, with the metres ridden', () => {
  const run = repeatRide(road, (rider) => rider.ride(part(road, 0, 720)));
  expect(run).toMatchObject({ direction: 'forward', routeTimeMs: null, incompleteReason: 'missedFinish' });
  expect(run.routeDistanceM).toBeCloseTo(720, -2);
  expect(run.coverage).toBeCloseTo(0.6, 1);
});

test('stopping short of the finish says once how far it is', () => {
  const run = repeatRide(road, (rider) => rider.ride(part(road, 0, 1160)).stand(60));
  expect(run.cues).toEqual([{ cue: 'clockStarted' }, { cue: 'shortOfFinish', metres: expect.closeTo(40, -1.3) }]);
  expect(run.shown.at(-1)).toMatchObject({ shortOfFinishM: expect.closeTo(40, -1.3) });
});

test.each([
  ['a shortcut across a loop', circuit, [...part(circuit, 0, 300), ...part(circuit, 900)]],
  ['turning early', outAndBack(1200), [...part(outAndBack(1200), 0, 500), ...part(outAndBack(1200), 700)]],
  [
    'cutting every hairpin',
    hairpins(150, 7),
    [...through([0, 0]), ...shifted(hairpins(100, 7), 25, 0), ...through([150, 150])],
  ],
])('%s is not the route', (_, route, ridden) => {
  expect(repeatRide(route, (rider) => rider.ride(ridden))).toMatchObject({
    routeTimeMs: null,
    incompleteReason: 'skippedRoute',
  });
});

test('turning a little early on a long route still counts', () => {
  const out = part(outAndBack(5000), 0, 2400);
  const run = repeatRide(outAndBack(5000), (rider) => rider.ride(out).ride(reversed(out)));
  expect(run).toMatchObject({ incompleteReason: null, coverage: expect.closeTo(0.96, 1.7) });
});

test('losing the signal at the start of a loop and finding it beside the finish is no run', () => {
  const run = repeatRide(circuit, (rider) =>
    rider
      .stand(5)
      .loseSignal()
      .stand(300)
      .ride(part(circuit, 1140, 1141))
      .regainSignal()
      .ride(part(circuit, 1141)),
  );
  expect(run.routeTimeMs).toBeNull();
});

test.each([
  [1, 3],
  [19, 20],
])('%d of %d laps are not the route', (ridden, count) => {
  expect(repeatRide(laps(400, count), (rider) => rider.ride(laps(400, ridden))).routeTimeMs).toBeNull();
});

test('where the original wandered off and back after its last lap, all its laps are enough', () => {
  const route = [...laps(1000, 4), ...through([0, -70], [0, 0])];
  expect(repeatRide(route, (rider) => rider.ride(route)).routeTimeMs).toBeCloseTo(824_000, -4);
  expect(repeatRide(route, (rider) => rider.ride(laps(1000, 4))).routeTimeMs).toBeCloseTo(796_000, -4);
});

test('on the shortest route the clock runs until 90% is ridden', () => {
  expect(repeatRide(line(102), (rider) => rider.ride(line(102)), { noiseM: 0 }).routeTimeMs).toBe(19_000);
});

test('a loop ridden twice keeps the faster run', () => {
  const run = repeatRide(circuit, (rider) => rider.ride(circuit, 4).ride(circuit, 8));
  expect(run.routeTimeMs).toBeCloseTo(152_000, -4);
  expect(run.stages).toEqual(['timed', 'finished', 'timed', 'finished']);
});

test('the walk up never stands for the ride down', () => {
  const run = repeatRide(road, (rider) =>
    rider.ride(reversed(road), 1.5).stand(60).ride(road, 10).stand(30).ride(reversed(road), 1.5),
  );
  expect(run).toMatchObject({ direction: 'forward', routeTimeMs: expect.closeTo(118_000, -4) });
});

test.each([
  ['road', road],
  ['loop', circuit],
  ['loop that overshoots its start', [...circuit, ...part(circuit, 0, 120)]],
])('rolling on home from a %s leaves the time up and says nothing', (_, route) => {
  const run = repeatRide(route, (rider) => rider.ride(route).ride(shifted(route.slice(-1), 200, -300)));
  expect(run.said).toEqual(['clockStarted', 'finished']);
  expect(run.stages).toEqual(['timed', 'finished']);
});
