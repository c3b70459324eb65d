import { line, part, playRide, simulateRide, withFault } from '../../../dev/rides';

const road = line(1000);
const ride = simulateRide({ noiseM: 0 }).ride(road).stop();
const clean = playRide(ride).result;
const secondsFrom = (first: number, count: number) => Array.from({ length: count }, (_, index) => first + index);

test.each([
  ['worse than 30 m', { accuracyM: 31, northM: 20 }],
  ['of unknown accuracy', { accuracyM: NaN }],
  ['beyond the pole', { lat: 91 }],
  ['without a longitude', { lon: NaN }],
  ['at (0, 0)', { lat: 0, lon: 0 }],
  ['cached from before the ride', { ts: ride[0].ts - 600_000, northM: 2000 }],
])('a fix %s is dropped', (_, fault) => {
  const { result, stored } = playRide(withFault(ride, [0, 50], fault));
  expect(stored).toHaveLength(ride.length - 2);
  expect(result.distanceM).toBeCloseTo(995, 0);
});

test('fixes that arrive twice or late are dropped', () => {
  const redelivered = [...ride.slice(0, 50), ride[49], ride[20], ...ride.slice(50)];
  expect(playRide(redelivered).stored).toEqual(playRide(ride).stored);
});

test.each([
  ['a jump of 200 m', [50], 200],
  ['two in a row', [50, 51], 200],
  ['a stray within the speed limit', [50], 25],
])('%s leaves no trace', (_, seconds, northM) => {
  const { result } = playRide(withFault(ride, seconds, { northM }));
  expect(result.distanceM).toBeCloseTo(1000, 0);
  expect(result.bbox).toEqual(clean.bbox);
});

test.each([60, 2000])('a first fix that is %d m wrong goes, and the fixes after it stay', (northM) => {
  const { result } = playRide(withFault(ride, [0], { northM }));
  expect(result.distanceM).toBeCloseTo(995, 0);
  expect(result.bbox?.[3]).toBe(clean.bbox?.[3]);
});

test('a wrong fix after a loss of signal is taken back', () => {
  const tunnel = simulateRide({ noiseM: 0 })
    .ride(part(road, 0, 200))
    .loseSignal()
    .ride(part(road, 200, 700))
    .regainSignal()
    .ride(part(road, 700))
    .stop();
  const { result } = playRide(withFault(tunnel, [141], { northM: 2000 }));
  expect(result.distanceM).toBeCloseTo(1000, 0);
  expect(result.lines).toHaveLength(1);
});

test('when all later fixes lie elsewhere, they stay and the jump adds no distance', () => {
  const { result } = playRide(withFault(ride, secondsFrom(100, 101), { northM: 500 }));
  expect(result.distanceM).toBeCloseTo(995, 0);
  expect(result.lines).toHaveLength(2);
});
