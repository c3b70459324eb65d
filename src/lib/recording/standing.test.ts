import { part, playRide, simulateRide, winding } from '../../../dev/rides';

const road = winding(1000);

describe.each([true, false])('with reportsSpeed %s', (reportsSpeed) => {
  test('standing adds no distance and no trail, shows no speed, and leaves the clock running', () => {
    const ride = simulateRide({ reportsSpeed })
      .ride(part(road, 0, 500))
      .stand(600)
      .ride(part(road, 500))
      .stop();
    const { views, result } = playRide(ride);
    expect(views[690]).toMatchObject({ distanceM: views[120].distanceM, speedMps: 0, movingMs: 690_000 });
    expect(views[690].trail).toBe(views[120].trail);
    expect(result.distanceM / 1000).toBeCloseTo(1, 1);
  });

  test('a slow walk is not standing', () => {
    const { result } = playRide(simulateRide({ reportsSpeed }).ride(road, 0.9).stop());
    expect(result.distanceM / 1000).toBeCloseTo(1, 1);
  });

  test('a ride that never moves is one point', () => {
    const { result } = playRide(simulateRide({ reportsSpeed }).stand(120).stop());
    expect(result.distanceM).toBe(0);
    expect(result.lines.flat()).toHaveLength(1);
  });
});
