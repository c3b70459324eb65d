import { metresBetween } from '../geo/distance';
import type { Rider } from './rider';
import type { Course } from './route';
import { END_CIRCLE_M, NEAR_END_M } from './thresholds';

const WAIT_MS = 10_000;

/** The fixes of a rider who waits at the circle's edge drift this far out of it. */
const EDGE_DRIFT_M = 5;

/** The circle around a course's start, and the rider's present visit to it. */
export interface Gate {
  course: Course;
  /** Infinite while the rider is nowhere near. */
  distanceM: number;
  arrived: boolean;
  arrivedAtMs: number;
  /** Time stood since last entering the circle, without the stand that is going on. */
  stoodMs: number;
  /** The ride clock when the rider was last in the circle, unless they have ridden out of it since. */
  insideAtMs: number | null;
}

/** A moment from which a run can be timed. */
export interface Start {
  by: 'arriving' | 'movingOff';
  clockMs: number;
}

export function createGate(course: Course): Gate {
  return { course, distanceM: Infinity, arrived: false, arrivedAtMs: 0, stoodMs: 0, insideAtMs: null };
}

export function watchGate(gate: Gate, rider: Rider): Start | null {
  const { start } = gate.course;
  const east = rider.x - start.x;
  const north = rider.y - start.y;
  const isFar = east * east + north * north > 4 * NEAR_END_M * NEAR_END_M;
  gate.distanceM = isFar ? Infinity : metresBetween(start, rider.step);
  if (gate.arrived) return watchVisit(gate, rider);
  if (gate.distanceM > END_CIRCLE_M) return null;

  gate.arrived = true;
  gate.stoodMs = 0;
  gate.arrivedAtMs = gate.insideAtMs = rider.step.clockMs;
  return { by: 'arriving', clockMs: rider.step.clockMs };
}

function watchVisit(gate: Gate, { step }: Rider): Start | null {
  const { distanceM, insideAtMs } = gate;
  const standsOn = step.standingMs !== null && insideAtMs !== null;
  if (distanceM <= END_CIRCLE_M + (standsOn ? EDGE_DRIFT_M : 0)) gate.insideAtMs = step.clockMs;
  else if (!standsOn) gate.insideAtMs = null;
  if (distanceM > NEAR_END_M) gate.arrived = false;

  if (insideAtMs === null) gate.stoodMs = 0;
  if (!step.departure || insideAtMs === null) return null;
  gate.stoodMs += step.departure.stoodMs;
  if (gate.stoodMs < WAIT_MS) return null;
  // Creeping out of the circle earns no head start.
  return { by: 'movingOff', clockMs: Math.min(step.departure.clockMs, gate.insideAtMs ?? insideAtMs) };
}

/** The rider has stood in the circle for so long that the run will begin on moving off. */
export function isWaiting({ arrived, insideAtMs, stoodMs }: Gate, { step }: Rider): boolean {
  return arrived && insideAtMs !== null && step.standingMs !== null && stoodMs + step.standingMs >= WAIT_MS;
}
