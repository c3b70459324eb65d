import { metresApart } from '../geo/plane';
import { canComplete, createAttempt, progressOf, remainingM, riddenM, type Attempt } from './attempt';
import { betterReading, fitsCloser } from './direction';
import type { Rider } from './rider';
import { halfLapM } from './route';
import { tableOf } from './splits';
import { copyFollowing, type Following, type TimedRun } from './state';
import { COMPLETE_SHARE, END_CIRCLE_M, NEAR_END_M, RIDES_ROUTE_M, ROLL_OUT_M } from './thresholds';
import type { Finish } from './types';

const SHORT_OF_FINISH_M = 100;
const STOPPED_MS = 3000;

/** Ends the run that finishes with this fix, if there is one. */
export function lookForFinish(following: Following, rider: Rider): Finish | null {
  for (const run of following.attempts) {
    if (run.startMs === null) continue;
    if (isAtFinish(following, run)) {
      const routeTimeMs = rider.step.clockMs - run.startMs;
      if (progressOf(run) >= run.course.lastPassFromM) return finishRun(following, run, routeTimeMs);
      run.lastLapTimeMs ??= routeTimeMs;
    } else if (run.lastLapTimeMs !== null && (run.astrayM >= RIDES_ROUTE_M || !isOnLastLap(run))) {
      return finishRun(following, run, run.lastLapTimeMs);
    }
  }
  return null;
}

/** As things stand if the ride ends here: a rider who rode every lap need not mill about as the original did. */
export function closedFollowing(following: Following): Following {
  const closed = copyFollowing(following);
  const run = closed.attempts.find((attempt) => attempt.lastLapTimeMs !== null);
  if (run?.lastLapTimeMs) finishRun(closed, run, run.lastLapTimeMs);
  return closed;
}

function isAtFinish(following: Following, run: Attempt): boolean {
  const gate = following.gates[run.course.direction === 'forward' ? 'backward' : 'forward'];
  if (gate.distanceM > END_CIRCLE_M || !isOnLastLap(run)) return false;
  if (riddenM(run) < COMPLETE_SHARE * run.course.lengthM) return false;
  const opposite = oppositeOf(following, run);
  return !opposite || !fitsCloser(opposite, run);
}

function isOnLastLap(run: Attempt): boolean {
  return progressOf(run) >= run.course.lastLapFromM && canComplete(run);
}

/** The same riding read the other way round, where that fits too: on an out-and-back, or a very narrow loop. */
function oppositeOf({ attempts }: Following, { course }: Attempt): Attempt | undefined {
  return attempts.find((other) => other.course !== course && riddenM(other) > course.lengthM / 2 && canComplete(other));
}

/** The distance to the finish for a rider who has stopped just outside its circle. */
export function shortOfFinishM(run: Attempt, rider: Rider): number | null {
  if ((rider.step.standingMs ?? 0) < STOPPED_MS || remainingM(run) > SHORT_OF_FINISH_M) return null;
  const distanceM = metresApart(run.course.finish, rider);
  return distanceM > END_CIRCLE_M && distanceM <= SHORT_OF_FINISH_M && isOnLastLap(run) ? distanceM : null;
}

function finishRun(following: Following, run: Attempt, routeTimeMs: number): Finish {
  const { route, best } = following.race;
  const { direction } = betterReading(run, oppositeOf(following, run) ?? run).course;
  const lastSplit = { progressM: Math.max(progressOf(run), run.splits.progressM), timeMs: routeTimeMs };
  const timed: TimedRun = { direction, routeTimeMs, splits: tableOf({ ...lastSplit, before: run.splits }) };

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

/** On a loop the next run may have begun a few metres before this one finished, and that one stays. */
function clearForNextRun(following: Following): void {
  const { attempts, race, watch } = following;
  following.attempts = [race.route.forward, race.route.backward].map(
    (course) =>
      attempts.find((attempt) => attempt.course === course && hasJustBegun(attempt)) ?? createAttempt(course, null),
  );
  for (const attempt of following.attempts) {
    attempt.underWay = false;
    attempt.underWayAtM = riddenM(attempt) + ROLL_OUT_M;
    attempt.streakM = 0;
  }
  following.lead = null;
  watch.armed = watch.noticeUp = false;
  // Whoever rolls on along the route has just heard that the clock stopped.
  following.told.untimed = true;
}

function hasJustBegun({ startMs, travelM, course }: Attempt): boolean {
  return startMs !== null && travelM < halfLapM(course);
}
