import { metresApart } from '../geo/plane';
import { canComplete, createAttempt, progressOf, remainingM, riddenM, type Attempt } from './attempt';
import type { Gate } from './gate';
import type { Rider } from './rider';
import { listSplits } from './splits';
import type { Following, TimedRun } from './state';
import { COMPLETE_SHARE, END_CIRCLE_M, NEAR_END_M, RIDES_ROUTE_M } from './thresholds';
import type { Direction, Finish } from './types';

const SHORT_OF_FINISH_M = 100;
const STOPPED_MS = 3000;

function finishGateOf({ gates }: Following, { course }: Attempt): Gate {
  return course.direction === 'forward' ? gates.backward : gates.forward;
}

export function hasFinished(following: Following, run: Attempt): boolean {
  return (
    finishGateOf(following, run).distanceM <= END_CIRCLE_M &&
    isOnHomeStretch(run) &&
    riddenM(run) >= COMPLETE_SHARE * run.course.lengthM
  );
}

function isOnHomeStretch(run: Attempt): boolean {
  return progressOf(run) >= run.course.homeStretchM && canComplete(run);
}

/** The distance to the finish for a rider who has stopped just outside its circle. */
export function shortOfFinishM(following: Following, run: Attempt, rider: Rider): number | null {
  if ((rider.step.standingMs ?? 0) < STOPPED_MS || remainingM(run) > SHORT_OF_FINISH_M) return null;
  const distanceM = metresApart(finishGateOf(following, run).course.start, rider);
  return distanceM > END_CIRCLE_M && distanceM <= SHORT_OF_FINISH_M && isOnHomeStretch(run) ? distanceM : null;
}

export function finishRun(following: Following, run: Attempt, routeTimeMs: number): Finish {
  const { route, best } = following.race;
  const direction = directionOf(following, run);
  const lastSplit = { progressM: Math.max(progressOf(run), run.splits.progressM), timeMs: routeTimeMs };
  const timed: TimedRun = { direction, routeTimeMs, splits: listSplits({ ...lastSplit, before: run.splits }) };

  if (routeTimeMs < timeOf(best[direction])) following.race = { route, best: { ...best, [direction]: timed } };
  if (routeTimeMs < timeOf(following.fastest)) {
    // The clock stops at the circle's edge, and the metres inside it count as ridden.
    const insideM = remainingM(run) <= NEAR_END_M ? remainingM(run) : 0;
    following.fastest = { ...timed, routeDistanceM: Math.min(run.course.lengthM, riddenM(run) + insideM) };
  }

  const bestMs = Math.min(timeOf(best.forward), timeOf(best.backward));
  const finish = { routeTimeMs, gapToBestMs: bestMs === Infinity ? null : routeTimeMs - bestMs };
  following.finish = { ...finish, direction };
  clearForNextRun(following);
  return finish;
}

function timeOf(run: TimedRun | null | undefined): number {
  return run?.routeTimeMs ?? Infinity;
}

/** An out-and-back is ridden both ways at once. It counts as forward, so that its runs race each other. */
function directionOf({ attempts }: Following, finished: Attempt): Direction {
  const other = attempts.find((attempt) => attempt.course !== finished.course && canComplete(attempt));
  if (!other) return finished.course.direction;
  const [forward, backward] = finished.course.direction === 'forward' ? [finished, other] : [other, finished];
  return riddenM(backward) > riddenM(forward) + RIDES_ROUTE_M ? 'backward' : 'forward';
}

/** On a loop the next run may have begun a few metres before this one finished, and that one stays. */
function clearForNextRun(following: Following): void {
  const { attempts, race, watch } = following;
  following.attempts = [race.route.forward, race.route.backward].map(
    (course) =>
      attempts.find((attempt) => attempt.course === course && hasJustBegun(attempt)) ?? createAttempt(course, null),
  );
  for (const attempt of following.attempts) attempt.underWay = false;
  following.lead = null;
  watch.armed = watch.noticeUp = false;
}

function hasJustBegun({ startMs, travelM, course }: Attempt): boolean {
  return startMs !== null && travelM < course.lengthM - course.homeStretchM;
}
