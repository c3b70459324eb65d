import { laps, PLACES, playRide, simulateRide, winding } from '../../../dev/rides';

describe('six hours of laps', () => {
  const { views, result } = playRide(simulateRide().ride(laps(2700, 40)).stop());

  function meanRedrawn(fromSecond: number, toSecond: number) {
    const changed = views
      .slice(fromSecond + 1, toSecond + 1)
      .flatMap(({ trail }, index) => trail.filter((piece) => !views[fromSecond + index].trail.includes(piece)));
    return changed.flatMap(({ lines }) => lines.flat()).length / (toSecond - fromSecond);
  }

  test('a fix redraws as little in hour six as in minute one', () => {
    expect(meanRedrawn(18_000, 21_600) / meanRedrawn(0, 60)).toBeLessThan(1.2);
  });

  test('the trail has few pieces, each with its own id', () => {
    const { trail } = views[views.length - 1];
    expect(trail.length).toBeLessThanOrEqual(26);
    expect(new Set(trail.map(({ id }) => id)).size).toBe(trail.length);
  });

  test('it is saved as one line and a small outline', () => {
    expect(result.lines).toHaveLength(1);
    expect(result.outline.flat().length).toBeLessThan(100);
  });
});

test('a ride across the date line stays in one piece', () => {
  const { result, views } = playRide(simulateRide({ place: PLACES.dateLine }).ride(winding(1000)).stop());
  expect(result.bbox?.[0]).toBeCloseTo(179.999, 3);
  expect(result.bbox?.[2]).toBeCloseTo(180.008, 2);
  expect(views.at(-1)?.position).toEqual(result.lines[0].at(-1));
});
