import { line, playRide, simulateRide, withFault } from '../../../dev/rides';

const ride = (reportsSpeed: boolean) => simulateRide({ noiseM: 0, reportsSpeed }).ride(line(500)).stop();
const everySecond = Array.from({ length: 101 }, (_, second) => second);

test("speed is the receiver's where it gives one", () => {
  const { views, result } = playRide(withFault(ride(true), everySecond, { speedMps: 5.5 }));
  expect(views[50].speedMps).toBe(5.5);
  expect(result.maxSpeedMps).toBe(5.5);
  expect(result.avgSpeedMps).toBeCloseTo(5);
});

test.each([null, 0, -1, NaN])('speed comes from positions where the receiver says %s', (speedMps) => {
  const { views, result } = playRide(withFault(ride(true), everySecond, { speedMps }));
  expect(views[50].speedMps).toBeCloseTo(5);
  expect(result.distanceM).toBeCloseTo(500, 0);
});

test('one stray speed does not set the top speed', () => {
  expect(playRide(withFault(ride(true), [50], { speedMps: 30 })).result.maxSpeedMps).toBe(5);
});

test.each([0, 1, 2, 50, 100])('a stray position at second %d does not set the top speed', (second) => {
  expect(playRide(withFault(ride(false), [second], { northM: 25 })).result.maxSpeedMps).toBeCloseTo(5);
});
