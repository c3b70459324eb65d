import { metresApart } from '../../src/lib/geo/plane';
import type { Point } from '../../src/lib/geo/types';

/** Metres east and north of the place of the ride. */
export type Path = readonly Point[];

export const ORIGIN: Point = { x: 0, y: 0 };

export function lengthOf(path: Path): number {
  return path.reduce((sum, point, index) => sum + metresApart(path[index - 1] ?? point, point), 0);
}

export function toward(from: Point, to: Point, metres: number): Point {
  const share = metres / (metresApart(from, to) || 1);
  return { x: from.x + (to.x - from.x) * share, y: from.y + (to.y - from.y) * share };
}

/** The stretch between two distances along a path. */
export function part(path: Path, fromM: number, toM = Infinity): Path {
  const points: Point[] = [];
  let startM = 0;
  path.forEach((to, index) => {
    const from = path[index - 1] ?? to;
    const endM = startM + metresApart(from, to);
    if (endM >= fromM && startM <= toM) {
      if (points.length === 0) points.push(toward(from, to, fromM - startM));
      points.push(endM <= toM ? to : toward(from, to, toM - startM));
    }
    startM = endM;
  });
  return points;
}

export function reversed(path: Path): Path {
  return [...path].reverse();
}

export function shifted(path: Path, eastM: number, northM: number): Path {
  return path.map(({ x, y }) => ({ x: x + eastM, y: y + northM }));
}

/** A path through corners, each given as metres east and north. */
export function through(...corners: [x: number, y: number][]): Path {
  return corners.map(([x, y]) => ({ x, y }));
}
