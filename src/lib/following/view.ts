import { metresBetween } from '../geo/distance';
import { progressOf, remainingM, type Attempt } from './attempt';
import { shortOfFinishM } from './finish';
import { isWaiting } from './gate';
import { isOnTheClock } from './lead';
import type { Rider } from './rider';
import { distanceToRoute } from './route';
import { timeAt } from './splits';
import type { Following } from './state';
import { END_CIRCLE_M, NEAR_END_M } from './thresholds';
import type { Direction, FollowView } from './types';

export function followViewOf(following: Following, clockMs: number, recording: boolean): FollowView {
  const { rider, lead, finish, watch, race, gates } = following;
  if (!rider) return { stage: 'approaching', toStartM: null, direction: null, offRouteM: null };

  const offRouteM = watch.noticeUp && recording ? distanceToRoute(race.route, rider) : null;
  if (finish) return { stage: 'finished', ...finish, offRouteM };
  if (!lead || onlyTouchedStart(following, lead)) return approachView(following, rider, offRouteM);

  const direction = lead.directionTold ? lead.course.direction : null;
  const remaining = remainingM(lead);
  const progress = 1 - remaining / lead.course.lengthM;
  if (lead.startMs === null || !isOnTheClock(lead)) {
    return { stage: 'untimed', remainingM: remaining, progress, direction, offRouteM };
  }
  const waiting = !lead.underWay && isWaiting(gates[lead.course.direction], rider);
  return {
    stage: 'timed',
    routeTimeMs: waiting ? 0 : Math.max(0, clockMs - lead.startMs),
    gapMs: gapOf(following, lead, rider.step.clockMs - lead.startMs),
    shortOfFinishM: shortOfFinishM(lead, rider),
    remainingM: remaining,
    progress,
    direction,
    offRouteM,
  };
}

function onlyTouchedStart({ gates }: Following, lead: Attempt): boolean {
  return lead.startMs !== null && !lead.underWay && lead.missedFixes > 0 && !gates[lead.course.direction].arrived;
}

function approachView({ gates, watch }: Following, { step }: Rider, offRouteM: number | null): FollowView {
  const toForwardM = metresBetween(gates.forward.course.start, step);
  const toBackwardM = metresBetween(gates.backward.course.start, step);
  const nearer: Direction = toForwardM <= toBackwardM ? 'forward' : 'backward';
  const toStartM = Math.min(toForwardM, toBackwardM);
  const endsDiffer =
    Math.abs(toForwardM - toBackwardM) > END_CIRCLE_M && Math.max(toForwardM, toBackwardM) > NEAR_END_M;
  const isAtOneEnd = watch.offFixes === 0 && toStartM <= NEAR_END_M && endsDiffer;
  return { stage: 'approaching', toStartM, direction: isAtOneEnd ? nearer : null, offRouteM };
}

/** Compared as of the last fix, since progress is not known for any later moment. */
function gapOf({ race }: Following, run: Attempt, routeTimeMs: number): number | null {
  const splits = race.best[run.course.direction]?.splits;
  if (!splits) return null;
  return run.underWay ? Math.round(routeTimeMs - timeAt(splits, progressOf(run))) : 0;
}
