import { metresApart, toPoint, type Plane } from '../geo/plane';
import type { Point } from '../geo/types';
import { SPEED_LIMIT_MPS } from '../recording/thresholds';
import type { Step } from '../recording/types';
import type { Pose } from './leg';
import { MOST_PAUSED_GAIN_M, TURN_M } from './thresholds';

/** Over a shorter way, jitter would turn the heading. */
const HEADING_BASE_M = 4.5;

/** Out of sight, a rider is believed to go this much faster than ever before in the ride, or than a gentle roll. */
const UNSEEN_HASTE = 1.5;
const GENTLE_ROLL_MPS = 4;

/** The rider on the route's plane, after one step. */
export interface Rider extends Pose {
  step: Step;
  /** Where the heading was last taken. */
  bearingPoint: Point;
  /** The straight distance from the step before. */
  movedM: number;
  /** The part of that which was ridden with the ride clock running. */
  travelM: number;
  /** The rider moved during a pause or a loss of signal that ends with this step. */
  reappeared: boolean;
  /** How far the rider can have come since the step before, if the signal was lost in between. */
  unseenReachM: number;
}

export function moveRider(before: Rider | null, step: Step, plane: Plane): Rider {
  const point = toPoint(plane, step.lon, step.lat);
  const rider: Rider = {
    x: point.x,
    y: point.y,
    headingX: 0,
    headingY: 0,
    step,
    bearingPoint: point,
    movedM: before ? metresApart(before, point) : 0,
    travelM: step.addedM,
    reappeared: false,
    unseenReachM: 0,
  };
  if (!before) return rider;
  if (step.way !== 'paused') takeHeading(rider, before);
  if (step.way !== 'seen') guessTravel(rider, before.step);
  return rider;
}

function takeHeading(rider: Rider, { bearingPoint, headingX, headingY, step }: Rider): void {
  const baseM = metresApart(bearingPoint, rider);
  if (baseM >= HEADING_BASE_M && rider.step.standingMs === null) {
    rider.headingX = (rider.x - bearingPoint.x) / baseM;
    rider.headingY = (rider.y - bearingPoint.y) / baseM;
  } else {
    rider.bearingPoint = bearingPoint;
    // The straight line across a loss of signal says nothing of the way on.
    if (step.way !== 'seen') return;
    rider.headingX = headingX;
    rider.headingY = headingY;
  }
}

function guessTravel(rider: Rider, before: Step): void {
  const { step } = rider;
  const seconds = (step.clockMs - before.clockMs) / 1000;
  const straightM = Math.min(rider.movedM, SPEED_LIMIT_MPS * seconds + MOST_PAUSED_GAIN_M);
  const keptUpM = Math.max(before.speedMps, step.speedMps) * seconds;
  const flatOutM = Math.max(step.topSpeedMps, GENTLE_ROLL_MPS) * seconds;
  rider.reappeared = Math.max(rider.movedM, Math.min(before.speedMps, step.speedMps) * seconds) > TURN_M;
  rider.travelM = step.way === 'paused' ? Math.min(straightM, keptUpM) : straightM;
  rider.unseenReachM = UNSEEN_HASTE * Math.max(straightM, keptUpM, flatOutM);
}
