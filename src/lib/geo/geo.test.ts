import CheapRuler from 'cheap-ruler';
import * as fc from 'fast-check';

import { boundsOf } from './bounds';
import { circleAround } from './circle';
import { metresBetween } from './distance';
import { unwrapLon } from './longitude';
import { metresApart, planeAt, toCoordinate, toPoint } from './plane';
import type { Coordinate } from './types';

const between = (min: number, max: number) => fc.integer({ min: min * 100, max: max * 100 }).map((n) => n / 100);
const metres = ([lonA, latA]: Coordinate, [lonB, latB]: Coordinate) =>
  metresBetween({ lon: lonA, lat: latA }, { lon: lonB, lat: latB });

test('distances are within 0.6% of the ellipsoid', () => {
  const property = fc.property(
    between(-180, 180),
    between(-80, 80),
    between(1, 2000),
    between(0, 360),
    (lon, lat, lengthM, bearing) => {
      const [toLon, toLat] = new CheapRuler(lat, 'meters').destination([lon, lat], lengthM, bearing);
      expect(Math.abs(metres([lon, lat], [unwrapLon(toLon, 0), toLat]) / lengthM - 1)).toBeLessThan(0.006);
    },
  );
  fc.assert(property, { seed: 1, numRuns: 500, examples: [[179.999, 0, 500, 90]] });
});

test('the plane is within 1% up to 70° of latitude and 20 km from its middle', () => {
  const away = between(-20_000, 20_000);
  const property = fc.property(
    between(-180, 180),
    between(-70, 70),
    away,
    away,
    between(0, 360),
    (lon, lat, x, y, bearing) => {
      const plane = planeAt(lon, lat);
      const from = toCoordinate(plane, { x, y });
      const to = new CheapRuler(from[1], 'meters').destination(from, 100, bearing);
      const flatM = metresApart({ x, y }, toPoint(plane, unwrapLon(to[0], 0), to[1]));
      expect(Math.abs(flatM / metres(from, to) - 1)).toBeLessThan(0.01);
      expect(Math.abs(flatM / 100 - 1)).toBeLessThan(0.016);
    },
  );
  fc.assert(property, { seed: 1, numRuns: 500, examples: [[180, 70, 20_000, 20_000, 90]] });
});

test('a circle is closed and round, also in the far north on the date line', () => {
  const center: Coordinate = [179.9999, 78];
  const ring = circleAround(center, 20);
  expect(ring.at(-1)).toEqual(ring[0]);
  for (const corner of ring) expect(metres(center, corner)).toBeCloseTo(20, 1);
  expect(boundsOf([ring])?.[2]).toBeGreaterThan(180);
});
