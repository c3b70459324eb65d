import type { Step } from '../recording/types';
import { newsOf } from './announce';
import { tellsDirection } from './direction';
import { lookForFinish } from './finish';
import { watchGate } from './gate';
import { challengeLead, isOutrun } from './lead';
import { isOffRoute, noteOffRoute, noteOnRoute } from './offRoute';
import { advance } from './progress';
import { moveRider, type Rider } from './rider';
import { beginRun, noteUnderWay, settleRivalry } from './start';
import type { Following } from './state';
import { RIDES_ROUTE_M } from './thresholds';
import type { FollowCue } from './types';

/** One whole step of following. Adds what is to be said to `cues`. */
export function follow(following: Following, step: Step, cues: FollowCue[]): void {
  const { gates, watch } = following;
  const { route } = following.race;
  const rider = moveRider(following.rider, step, route.plane);
  following.rider = rider;

  // The way to this fix is part of a run that began on moving off, and no part of one that begins here.
  const forward = watchGate(gates.forward, rider);
  const backward = watchGate(gates.backward, rider);
  if (forward?.by === 'movingOff') beginRun(following, route.forward, forward, rider);
  if (backward?.by === 'movingOff') beginRun(following, route.backward, backward, rider);
  const onRoute = advanceAttempts(following, rider);
  const mayFinish = gates.forward.arrived || gates.backward.arrived || following.lead?.lastLapTimeMs;
  const finish = mayFinish ? lookForFinish(following, rider) : null;
  if (finish) cues.push({ cue: 'finished', ...finish });
  if (forward?.by === 'arriving') beginRun(following, route.forward, forward, rider);
  if (backward?.by === 'arriving') beginRun(following, route.backward, backward, rider);

  if (onRoute) {
    weighAttempts(following);
    noteOnRoute(watch, route, rider);
  } else {
    if (noteOffRoute(watch, following.lead)) cues.push({ cue: 'offRoute' });
    // Having left the route after a finish, the rider may come back to it with no clock running.
    if (!watch.armed) following.told.untimed = false;
  }

  const { lead } = following;
  if (!lead) return;
  lead.directionTold ||= tellsDirection(following, lead);
  if (lead.underWay) following.finish = null;
  if (lead.underWay || lead.streakM >= RIDES_ROUTE_M) watch.armed = true;
  const news = newsOf(following, lead, rider);
  if (news) cues.push(news);
}

/** Returns whether the rider is on any part of the route. */
function advanceAttempts({ attempts, lead, watch, race }: Following, rider: Rider): boolean {
  const wasOff = watch.offFixes > 0;
  const stillOff = wasOff && isOffRoute(watch, race.route, rider);
  let placed = false;
  // Loops on this path count by index, since an interpreter pays dearly for iterators.
  for (let index = 0, attempt = attempts[0]; attempt; attempt = attempts[++index]) {
    const outrun = lead !== null && attempt !== lead && isOutrun(attempt, lead);
    if (outrun && (attempt.startMs === null || attempt.astrayM >= RIDES_ROUTE_M)) continue;
    advance(attempt, race.route, rider, stillOff ? 'nowhere' : outrun ? 'nearby' : 'anywhere');
    if (attempt.missedFixes === 0) placed = true;
  }
  return wasOff ? !stillOff : placed || !isOffRoute(watch, race.route, rider);
}

function weighAttempts(following: Following): void {
  const { attempts } = following;
  for (let index = 0, attempt = attempts[0]; attempt; attempt = attempts[++index]) {
    if (attempt.startMs !== null && !attempt.underWay) noteUnderWay(following, attempt);
    if (attempt !== following.lead) challengeLead(following, attempt);
    if (attempt.rivalAtM !== null) settleRivalry(following, attempt, attempt.rivalAtM);
  }
}
