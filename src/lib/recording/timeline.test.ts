import { line, part, playRide, simulateRide } from '../../../dev/rides';
import { createTracker } from '../tracking/tracker';
import type { Press, RideEvent } from './types';

const road = line(1000);
const paused = simulateRide({ noiseM: 0 })
  .ride(part(road, 0, 400))
  .pause()
  .ride(part(road, 400, 600))
  .resume()
  .ride(part(road, 600))
  .stop();
const isPress = (event: RideEvent) => 'press' in event;
const presses = (...names: Press['press'][]) => names.map((press, second) => ({ ts: second * 1000, press }));

test('a pause stops distance and clock, stores nothing, and begins a new segment', () => {
  const { result, stored, views } = playRide(paused);
  expect(result.distanceM).toBeCloseTo(795, 0);
  expect(result.movingMs).toBe(160_000);
  expect(result.lines).toHaveLength(2);
  expect(stored).toHaveLength(paused.length - 40);
  expect(stored.at(-2)).toMatchObject({ segment: 1 });
  expect(views[100]).toMatchObject({ status: 'paused', speedMps: 0, movingMs: 80_000 });
});

test('a fix counts by its timestamp, also when it arrives after later presses', () => {
  const { stored } = playRide(paused);
  const pressesFirst = [...stored.filter(isPress), ...stored.filter((event) => !isPress(event))];
  expect(playRide(pressesFirst, paused).result).toEqual(playRide(paused, paused).result);
});

test('across a loss of signal the straight distance counts', () => {
  const ride = simulateRide({ noiseM: 0 })
    .ride(part(road, 0, 300))
    .loseSignal()
    .ride(part(road, 300, 800))
    .regainSignal()
    .ride(part(road, 800));
  expect(playRide(ride.stop()).result.distanceM).toBeCloseTo(1000, 0);
});

test('presses that do not fit are ignored, and a stopped ride can be continued', () => {
  const { stored, result } = playRide(
    presses('pause', 'start', 'start', 'resume', 'pause', 'pause', 'stop', 'stop', 'resume', 'stop'),
  );
  expect(stored.map(({ ts }) => ts / 1000)).toEqual([1, 4, 6, 8, 9]);
  expect(result).toMatchObject({ startedAt: 1000, endedAt: 9000, movingMs: 4000 });
});

test('nothing counts before a start that lies in the future', () => {
  const tracker = createTracker(null);
  const fix = { ts: 5000, lat: 53, lon: 10, accuracyM: 5, speedMps: 3 };
  expect(tracker.feed([{ ts: 10_000, press: 'start' }, fix]).stored).toHaveLength(1);
  expect(tracker.view(6000)).toMatchObject({ movingMs: 0, position: null });
  tracker.feed([{ ts: 7000, press: 'stop' }]);
  expect(tracker.result()).toMatchObject({ movingMs: 0, startedAt: 10_000, endedAt: 10_000, lines: [], bbox: null });
});
