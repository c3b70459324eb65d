import { metresApart } from '../geo/plane';
import type { Point } from '../geo/types';

/** A position and a heading, which is a unit vector, or zero while unknown. */
export interface Pose extends Point {
  headingX: number;
  headingY: number;
}

/** A straight piece of a course, from its position along its heading. */
export interface Leg extends Pose {
  index: number;
  startM: number;
  lengthM: number;
}

/** Where a rider is on a course. */
export interface Place {
  leg: Leg;
  progressM: number;
  offsetM: number;
  /** 1 when heading the course's way, -1 against it, 0 across it or unknown. */
  alignment: number;
}

export function legBetween(from: Point, to: Point, index: number, startM: number): Leg {
  const lengthM = metresApart(from, to);
  const headingX = lengthM && (to.x - from.x) / lengthM;
  const headingY = lengthM && (to.y - from.y) / lengthM;
  return { x: from.x, y: from.y, headingX, headingY, index, startM, lengthM };
}

export function placeOn(leg: Leg, pose: Pose): Place {
  const { headingX, headingY, lengthM } = leg;
  const east = pose.x - leg.x;
  const north = pose.y - leg.y;
  const aheadM = east * headingX + north * headingY;
  const alongM = aheadM < 0 ? 0 : aheadM > lengthM ? lengthM : aheadM;
  const offEast = east - alongM * headingX;
  const offNorth = north - alongM * headingY;
  return {
    leg,
    progressM: leg.startM + alongM,
    offsetM: Math.sqrt(offEast * offEast + offNorth * offNorth),
    alignment: pose.headingX * headingX + pose.headingY * headingY,
  };
}

export function pointAt({ leg, progressM }: Place): Point {
  const alongM = progressM - leg.startM;
  return { x: leg.x + alongM * leg.headingX, y: leg.y + alongM * leg.headingY };
}
