import {
  canComplete,
  createAttempt,
  isGoingWell,
  progressOf,
  provenProgressOf,
  riddenM,
  type Attempt,
} from './attempt';
import { cover } from './coverage';
import type { Start } from './gate';
import { setLead } from './lead';
import { placeNear } from './projection';
import type { Rider } from './rider';
import type { Course } from './route';
import type { Following } from './state';
import { END_CIRCLE_M, NEAR_END_M, ROLL_OUT_M, TELLS_DIRECTION_M } from './thresholds';

/** A run that goes on this far beyond the start was only passing it. */
const PASSING_M = 200;

/** Opens a run. One that was going well stays beside it, since the route may only be passing its own start. */
export function beginRun(following: Following, course: Course, start: Start, rider: Rider): void {
  const { attempts, lead } = following;
  const rival = attempts.find((attempt) => attempt.course === course && isGoingWell(attempt));
  const run = createAttempt(course, start.clockMs);
  run.rivalAtM = rival ? provenProgressOf(rival) : null;
  putOnStart(run, start, rider);

  following.attempts = [...attempts.filter((attempt) => attempt.course !== course || attempt === rival), run];
  if (!lead || !following.attempts.includes(lead) || !keepsLead(following, lead)) setLead(following, run);
  if (following.finish) run.underWayAtM = ROLL_OUT_M;
  else following.watch.armed = true;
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
  if (lead.underWay) {
    const routeLeadsHere = lead.missedFixes === 0 && progressOf(lead) > NEAR_END_M;
    return routeLeadsHere && canComplete(lead) && isGoingWell(lead);
  }
  // Where both ends are one place, forward is shown until the riding tells.
  return lead.startMs !== null && lead.course.direction === 'forward' && gates.forward.arrived;
}

export function noteUnderWay({ gates }: Following, run: Attempt): void {
  const { distanceM } = gates[run.course.direction];
  if (run.missedFixes > 0 || run.astrayM > 0 || distanceM <= END_CIRCLE_M) return;
  run.underWay = riddenM(run) >= run.underWayAtM;
}

/** A run begins at the last arrival from which it was ridden: drops either the newer run or its rival, once it shows. */
export function settleRivalry(following: Following, run: Attempt, rivalAtM: number): void {
  const rival = following.attempts.find((attempt) => attempt.course === run.course && attempt !== run);
  if (rival) {
    const failed = !rival.pause && !isGoingWell(rival);
    const wentOn = !failed && Math.min(provenProgressOf(rival) - rivalAtM, run.travelM) >= PASSING_M;
    if (!wentOn && !failed && !startedOver(run, rival, rivalAtM)) return;
    const [kept, dropped] = wentOn ? [rival, run] : [run, rival];
    if (following.lead === dropped) setLead(following, kept);
    following.attempts = following.attempts.filter((attempt) => attempt !== dropped);
  }
  run.rivalAtM = null;
}

function startedOver(run: Attempt, rival: Attempt, rivalAtM: number): boolean {
  const sideBySide = Math.abs(progressOf(rival) - progressOf(run)) < END_CIRCLE_M;
  if (run.streakM < TELLS_DIRECTION_M || !sideBySide || !canComplete(run)) return false;
  const rivalWentBack = progressOf(rival) < rivalAtM;
  return rivalWentBack || progressOf(run) - riddenM(run) <= END_CIRCLE_M;
}
