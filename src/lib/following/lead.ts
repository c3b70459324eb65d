import { metresApart } from '../geo/plane';
import { canComplete, gainedWhilePaused, provenProgressOf, riddenM, skippedTooMuch, type Attempt } from './attempt';
import { betterReading } from './direction';
import { bestIncompleteOf } from './result';
import type { Following } from './state';
import { TELLS_DIRECTION_M } from './thresholds';

/** A rider who goes on this far after leaving the course, or too much of it out, is not coming back for it. */
const NO_RETURN_M = 200;

/** Of two stretches that both fit, one that is this much nearer is the one being ridden. */
const CLEARLY_NEARER_M = 12;

/** Riding the route this close before an end is only the approach to it. */
const ARRIVING_M = 100;

export function setLead(following: Following, attempt: Attempt): void {
  following.bestIncomplete = bestIncompleteOf(following);
  following.lead = attempt;
}

/** The clock is shown until it is certain that the run cannot count. */
export function isOnTheClock(attempt: Attempt): boolean {
  if (attempt.startMs === null || (!attempt.pause && gainedWhilePaused(attempt))) return false;
  return attempt.streakM < NO_RETURN_M || !skippedTooMuch(attempt);
}

/** Far behind a lead that is being ridden, and so not worth searching the route for. */
export function isOutrun(attempt: Attempt, lead: Attempt): boolean {
  if (lead.streakM < TELLS_DIRECTION_M) return false;
  return (lead.underWay && attempt.startMs === null) || isFarBehind(attempt, lead);
}

function isFarBehind(attempt: Attempt, lead: Attempt): boolean {
  return 2 * riddenM(attempt) < riddenM(lead);
}

/** The lead changes hands only when the riding speaks against it, so that the screen stays calm. */
export function challengeLead(following: Following, challenger: Attempt): void {
  const { lead } = following;
  if (challenger.streakM < TELLS_DIRECTION_M || (lead && !outrides(challenger, lead))) return;
  if (challenger.startMs !== null || !isAboutToArrive(following, challenger)) setLead(following, challenger);
}

export function isAboutToArrive({ rider }: Following, { course }: Attempt): boolean {
  return rider !== null && metresApart(rider, course.finish) < Math.min(ARRIVING_M, course.lengthM / 4);
}

function outrides(challenger: Attempt, lead: Attempt): boolean {
  const leadIsAstray = lead.astrayM >= TELLS_DIRECTION_M;
  if (challenger.underWay && lead.underWay) return outridesRun(challenger, lead, leadIsAstray);
  if (challenger.underWay) return leadIsAstray || canComplete(challenger);
  if (lead.underWay) return lead.missedFixes > 0 && lead.astrayM >= NO_RETURN_M;
  if (leadIsAstray) return true;
  if (lead.startMs !== null || !lead.place || !challenger.place) return false;
  return lead.place.offsetM - challenger.place.offsetM >= CLEARLY_NEARER_M;
}

function outridesRun(challenger: Attempt, lead: Attempt, leadIsAstray: boolean): boolean {
  if (leadIsAstray) return !canComplete(lead) || riddenM(challenger) >= riddenM(lead) || lead.astrayM >= NO_RETURN_M;
  const fitsBetter =
    challenger.course === lead.course
      ? provenProgressOf(challenger) > (lead.rivalAtM ?? Infinity)
      : !isFarBehind(challenger, lead) && betterReading(lead, challenger) === challenger;
  return (fitsBetter || !isOnTheClock(lead)) && canComplete(challenger);
}
