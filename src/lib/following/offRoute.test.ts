import { line, playRide, repeatRide, simulateRide, through, withFault } from '../../../dev/rides';

const road = line(1000);
const exact = { noiseM: 0 };

test('the notice comes once with the third fix beyond 30 m, and clears within 20 m', () => {
  const run = repeatRide(road, (rider) => rider.ride(through([0, 0], [502, 0], [502, 70], [502, 0], [1000, 0])), exact);
  const noticed = run.shown.flatMap(({ offRouteM }) => offRouteM ?? []).map(Math.round);
  expect([noticed[0], noticed.at(-1)]).toEqual([43, 22]);
  expect(run.said).toEqual(['clockStarted', 'offRoute', 'finished']);
});

test.each([
  [[50, 51], 0],
  [[50, 51, 52], 1],
])('fixes %j that are 50 m off raise %d notices', (seconds, notices) => {
  const original = simulateRide(exact).ride(road).stop();
  const { cues } = playRide(withFault(original, seconds, { northM: 50 }), original);
  expect(cues.filter(({ cue }) => cue === 'offRoute')).toHaveLength(notices);
  expect(cues.at(-1)?.cue).toBe('finished');
});

test('standing fixes count', () => {
  const run = repeatRide(road, (rider) => rider.ride(through([0, 0], [500, 0], [500, 33])).stand(5), exact);
  expect(run.said).toContain('offRoute');
});

test('crossing the route on the approach does not arm it', () => {
  const run = repeatRide(road, (rider) => rider.ride(through([700, 200], [300, -200], [0, -200])).ride(road));
  expect(run.said).toEqual(['clockStarted', 'finished']);
});

test('riding along the route arms it with no clock running', () => {
  const run = repeatRide(road, (rider) => rider.ride(through([300, 0], [400, 0], [400, 100])));
  expect(run.said).toEqual(['untimed', 'offRoute']);
});

test('it is off while paused', () => {
  const run = repeatRide(road, (rider) =>
    rider
      .ride(through([0, 0], [500, 0], [500, 100]))
      .pause()
      .stand(5),
  );
  expect(run.shown.at(-6)?.offRouteM).toBeGreaterThan(90);
  expect(run.shown.at(-1)?.offRouteM).toBeNull();
});

test('a stretch passed off route is not ridden', () => {
  const run = repeatRide(road, (rider) =>
    rider.ride(through([0, 0], [300, 0], [300, 50], [500, 50], [500, 0], [1000, 0])),
  );
  expect(run).toMatchObject({ incompleteReason: 'skippedRoute', coverage: expect.closeTo(0.8, 1) });
});
