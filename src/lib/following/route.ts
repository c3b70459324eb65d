import Flatbush from 'flatbush';

import type { LatLon } from '../../services/location';
import { boundsOf } from '../geo/bounds';
import { metresApart, planeAt, toCoordinate, toPoint, type Plane } from '../geo/plane';
import type { Line, Point } from '../geo/types';
import { finishWindowOf, type FinishWindow } from './laps';
import { legBetween, placeOn, type Leg, type Place, type Pose } from './leg';
import { BACK_ON_ROUTE_M } from './thresholds';
import type { Direction } from './types';

/** A route in one direction. What its original covered while paused has no legs and no length. */
export interface Course extends FinishWindow {
  direction: Direction;
  legs: Leg[];
  lengthM: number;
  start: Point & LatLon;
  finish: Point;
  /** The progress at each stretch that may be ridden any way. */
  breaksM: number[];
}

export interface Route extends Record<Direction, Course> {
  plane: Plane;
  /** Of the forward legs. */
  index: Flatbush;
}

export function routeAlong(lines: readonly Line[]): Route | null {
  const bounds = boundsOf(lines);
  if (!bounds) return null;
  const plane = planeAt((bounds[0] + bounds[2]) / 2, (bounds[1] + bounds[3]) / 2);
  const paths = lines.map((line) => line.map((coordinate) => toPoint(plane, coordinate[0], coordinate[1])));
  const pathsBack = paths.map((path) => [...path].reverse()).reverse();
  const start = paths[0]?.[0];
  const end = pathsBack[0]?.[0];
  if (!start || !end) return null;

  const forward = courseOf('forward', paths, start, end, plane);
  return { plane, forward, backward: courseOf('backward', pathsBack, end, start, plane), index: indexOf(forward.legs) };
}

function courseOf(direction: Direction, paths: Point[][], start: Point, finish: Point, plane: Plane): Course {
  const legs: Leg[] = [];
  const breaksM: number[] = [];
  let lengthM = 0;
  let from = start;
  for (const path of paths) {
    path.forEach((to, corner) => {
      if (corner === 0 && metresApart(from, to) > BACK_ON_ROUTE_M) breaksM.push(lengthM);
      if (corner > 0 || path.length === 1) {
        const leg = legBetween(corner > 0 ? from : to, to, legs.length, lengthM);
        legs.push(leg);
        lengthM += leg.lengthM;
      }
      from = to;
    });
  }
  // Shares of the length are taken, and a ride of nothing but tiny segments has none.
  lengthM ||= 1;
  const [lon, lat] = toCoordinate(plane, start);
  const window = finishWindowOf(legs, lengthM, finish);
  return { direction, legs, lengthM, start: { ...start, lon, lat }, finish, breaksM, ...window };
}

/** Half of one lap, or of a route without laps. */
export function halfLapM({ lengthM, lastLapFromM }: Course): number {
  return lengthM - lastLapFromM;
}

function indexOf(legs: readonly Leg[]): Flatbush {
  const index = new Flatbush(legs.length);
  for (const { x, y, headingX, headingY, lengthM } of legs) {
    const endX = x + headingX * lengthM;
    const endY = y + headingY * lengthM;
    index.add(Math.min(x, endX), Math.min(y, endY), Math.max(x, endX), Math.max(y, endY));
  }
  index.finish();
  return index;
}

/** The rider's place on every leg that may lie within the radius. */
export function placesAround({ index }: Route, { direction, legs }: Course, pose: Pose, radiusM: number): Place[] {
  const places: Place[] = [];
  for (const found of index.search(pose.x - radiusM, pose.y - radiusM, pose.x + radiusM, pose.y + radiusM)) {
    const leg = legs[direction === 'forward' ? found : legs.length - 1 - found];
    if (leg) places.push(placeOn(leg, pose));
  }
  return places;
}

export function distanceToRoute(route: Route, pose: Pose): number {
  // The nearest box need not hold the nearest leg, but its leg says how far to look.
  const leg = route.forward.legs[route.index.neighbors(pose.x, pose.y, 1)[0] ?? 0];
  const atMostM = leg ? placeOn(leg, pose).offsetM : 0;
  const places = placesAround(route, route.forward, pose, atMostM);
  return places.reduce((nearestM, { offsetM }) => Math.min(nearestM, offsetM), atMostM);
}
