import type { Bounds } from '../../services/tiles';
import { metresApart, planeAt, toPoint, type Plane } from '../geo/plane';
import { simplifyLine } from '../geo/simplify';
import type { Line, Point } from '../geo/types';

const MOST_POINTS = 64;

/** Tolerances as shares of the ride's extent. Beyond the last, a ride would lose its shape. */
const TOLERANCES = [1 / 250, 1 / 120, 1 / 60];
const GRID_CELLS = 16;

/** A ride's shape in a few dozen points. */
export function outlineOf(lines: Line[], [west, south, east, north]: Bounds): Line[] {
  const plane = planeAt(west, south);
  const corner = toPoint(plane, east, north);
  const extentM = Math.max(corner.x, corner.y, 1);

  let outline = lines;
  for (const tolerance of TOLERANCES) {
    if (pointCount(outline) <= MOST_POINTS) return outline;
    outline = outline.map((line) => simplifyLine(line, extentM * tolerance));
  }
  return pointCount(outline) <= MOST_POINTS ? outline : withoutRetracing(outline, plane, extentM / GRID_CELLS);
}

function pointCount(lines: Line[]): number {
  return lines.reduce((count, line) => count + line.length, 0);
}

/** Forty laps look like one, so a leg is kept only if it crosses a grid cell that none before it did. */
function withoutRetracing(lines: Line[], plane: Plane, cellM: number): Line[] {
  const drawn = new Set<number>();
  const kept: Line[] = [];
  for (const line of lines) {
    line.forEach((to, index) => {
      const from = line[index - 1];
      if (!from) return;
      const cells = cellsAlong(toPoint(plane, from[0], from[1]), toPoint(plane, to[0], to[1]), cellM);
      if (cells.every((cell) => drawn.has(cell))) return;
      cells.forEach((cell) => drawn.add(cell));
      const open = kept[kept.length - 1];
      const openEnd = open?.[open.length - 1];
      if (open && openEnd === from) open.push(to);
      else if (open && openEnd === line[index - 2]) open.push(from, to);
      else kept.push([from, to]);
    });
  }
  return [...kept, ...lines.slice(-1).map((line) => line.slice(-2))];
}

function cellsAlong(from: Point, to: Point, cellM: number): number[] {
  const steps = Math.ceil((2 * metresApart(from, to)) / cellM) + 1;
  return Array.from({ length: steps + 1 }, (_, step) => {
    const column = Math.round((from.x + ((to.x - from.x) * step) / steps) / cellM);
    const row = Math.round((from.y + ((to.y - from.y) * step) / steps) / cellM);
    return row * (GRID_CELLS + 1) + column;
  });
}
