import {
  hairpins,
  line,
  outAndBack,
  part,
  repeatRide,
  reversed,
  simulateRide,
  through,
  winding,
  type Path,
} from '../../../dev/rides';

const road = winding(2000);

const pausing = (route: Path, fromM: number, toM: number) =>
  repeatRide(route, (rider) =>
    rider
      .ride(part(route, 0, fromM))
      .pause()
      .ride(part(route, fromM, toM))
      .stand(90)
      .resume()
      .ride(part(route, toM)),
  );

test('paused time is not route time', () => {
  expect(pausing(road, 800, 800).routeTimeMs).toBeCloseTo(396_000, -4);
  expect(pausing(outAndBack(2000), 1000, 1000).routeTimeMs).toBeCloseTo(396_000, -4);
});

test('rolling 35 m while paused is allowed', () => {
  expect(pausing(road, 800, 835).routeTimeMs).toBeCloseTo(389_000, -4);
});

test.each([
  ['65 m', road, 800, 865],
  ['800 m', road, 600, 1400],
  ['a hairpin, to a spot 25 m away,', hairpins(400, 5), 340, 485],
])('gaining %s while paused makes the run incomplete, and the rider is told', (_, route, fromM, toM) => {
  const run = pausing(route, fromM, toM);
  expect(run).toMatchObject({ routeTimeMs: null, incompleteReason: 'movedWhilePaused' });
  expect(run.said).toEqual(['clockStarted', 'untimed']);
});

describe('a stretch that the original covered while paused', () => {
  const original = simulateRide()
    .ride(part(road, 0, 600))
    .pause()
    .ride(part(road, 600, 1400))
    .resume()
    .ride(part(road, 1400));

  test('may be ridden any way, with no notice', () => {
    const run = repeatRide(original, (rider) =>
      rider
        .ride(part(road, 0, 600))
        .ride(through([900, 400]))
        .ride(part(road, 1400)),
    );
    expect(run.said).toEqual(['clockStarted', 'finished']);
  });

  test('may be paused again', () => {
    expect(repeatRide(original, () => original).routeTimeMs).toBeCloseTo(236_000, -4);
  });

  test('may lead back along the route', () => {
    const hill = line(600);
    const twoDescents = simulateRide().ride(hill).pause().ride(reversed(hill)).resume().ride(hill);
    const run = repeatRide(twoDescents, (rider) => rider.ride(hill).ride(reversed(hill)).ride(hill));
    expect(run.routeTimeMs).toBeCloseTo(356_000, -4);
    expect(run.said).toEqual(['clockStarted', 'finished']);
  });
});
