import type { Attempt } from './attempt';
import { shortOfFinishM } from './finish';
import { isAboutToArrive, isOnTheClock } from './lead';
import type { Rider } from './rider';
import type { Following } from './state';
import { RIDES_ROUTE_M } from './thresholds';
import type { FollowCue } from './types';

/** What there is to say about the attempt being shown, unless it has been said. */
export function newsOf(following: Following, lead: Attempt, rider: Rider): FollowCue | null {
  const { told, gates } = following;
  if (lead.startMs === null || !isOnTheClock(lead)) {
    if (told.untimed || lead.streakM < RIDES_ROUTE_M || isAboutToArrive(following, lead)) return null;
    told.untimed = true;
    return { cue: 'untimed' };
  }
  // Not on arriving: a rider who then waits, or rolls on past a finish, has begun nothing.
  if (!lead.underWay) return null;
  const arrivedAtMs = Math.min(lead.startMs, gates[lead.course.direction].arrivedAtMs);
  if (arrivedAtMs > told.startAtMs && lead.rivalAtM === null) {
    following.told = { startAtMs: rider.step.clockMs, untimed: false, shortOfFinish: false };
    return { cue: 'clockStarted' };
  }
  const metres = told.shortOfFinish ? null : shortOfFinishM(lead, rider);
  if (metres === null) return null;
  told.shortOfFinish = true;
  return { cue: 'shortOfFinish', metres };
}
