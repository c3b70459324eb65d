import { canComplete, createAttempt, progressOf, riddenM, type Attempt } from './attempt';
import { cover } from './coverage';
import type { Start } from './gate';
import { setLead } from './lead';
import { placeNear } from './projection';
import type { Rider } from './rider';
import type { Course } from './route';
import type { Following } from './state';
import { END_CIRCLE_M, NEAR_END_M, RIDES_ROUTE_M, TELLS_DIRECTION_M } from './thresholds';

/** A run that comes by the start again goes on only if it rode this share of the way there. */
const EARNED_SHARE = 0.75;

/** A run that goes on this far beyond the start was only passing it. */
const PASSING_M = 200;

/** Riders roll out after a finish, so it takes this much to call it another run. */
const ROLL_OUT_M = 80;

/** Opens a run. One that was going well stays beside it, since the route may only be passing its own start. */
export function beginRun(following: Following, course: Course, start: Start, rider: Rider): void {
  const { attempts, lead } = following;
  const rival = attempts.find((attempt) => attempt.course === course && isGoingWell(attempt));
  const run = createAttempt(course, start.clockMs);
  run.rivalAtM = rival ? progressOf(rival) : null;
  putOnStart(run, start, rider);

  following.attempts = [...attempts.filter((attempt) => attempt.course !== course || attempt === rival), run];
  if (!lead || !following.attempts.includes(lead) || !keepsLead(following, lead)) setLead(following, run);
  if (!following.finish) following.watch.armed = true;
}

function isGoingWell(attempt: Attempt): boolean {
  const progressM = progressOf(attempt);
  const earned = riddenM(attempt) >= EARNED_SHARE * progressM;
  return attempt.underWay && progressM > NEAR_END_M && earned && canComplete(attempt);
}

function putOnStart(run: Attempt, start: Start, rider: Rider): void {
  const [leg] = run.course.legs;
  if (!leg) return;
  const line = { leg, progressM: 0, offsetM: 0, alignment: 0 };
  const place = (start.by === 'arriving' && placeNear(run.course, line, { ...rider, movedM: 0, travelM: 0 })) || line;
  run.place = run.anchor = place;
  run.travelM = start.by === 'arriving' ? place.progressM : END_CIRCLE_M;
  cover(run.coverage, 0, place.progressM);
}

function keepsLead({ gates }: Following, lead: Attempt): boolean {
  if (lead.underWay) return lead.missedFixes === 0 && isGoingWell(lead);
  // Where both ends are one place, forward is shown until the riding tells.
  return lead.startMs !== null && lead.course.direction === 'forward' && gates.forward.arrived;
}

export function noteUnderWay({ gates, finish }: Following, run: Attempt): void {
  if (run.missedFixes > 0 || run.astrayM > 0 || gates[run.course.direction].distanceM <= END_CIRCLE_M) return;
  run.underWay = riddenM(run) >= (finish ? ROLL_OUT_M : TELLS_DIRECTION_M);
}

/** A run begins at the last arrival from which it was ridden: drops either the newer run or its rival, once it shows. */
export function settleRivalry(following: Following, run: Attempt, rivalAtM: number): void {
  const rival = following.attempts.find((attempt) => attempt.course === run.course && attempt !== run);
  if (rival) {
    const wentOn = (rival.anchor?.progressM ?? 0) >= rivalAtM + PASSING_M;
    if (!wentOn && !startedOver(run, rival, rivalAtM)) return;
    const [kept, dropped] = wentOn ? [rival, run] : [run, rival];
    if (following.lead === dropped) setLead(following, kept);
    following.attempts = following.attempts.filter((attempt) => attempt !== dropped);
  }
  run.rivalAtM = null;
}

function startedOver(run: Attempt, rival: Attempt, rivalAtM: number): boolean {
  if (run.streakM < RIDES_ROUTE_M) return false;
  const sideBySide = Math.abs(progressOf(rival) - progressOf(run)) < END_CIRCLE_M;
  return sideBySide && progressOf(rival) - run.streakM < rivalAtM - NEAR_END_M && canComplete(run);
}
