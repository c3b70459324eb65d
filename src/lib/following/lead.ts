import { gainedWhilePaused, skippedTooMuch, type Attempt } from './attempt';
import { bestIncompleteOf } from './result';
import type { Following } from './state';
import { TELLS_DIRECTION_M } from './thresholds';

/** A rider who goes on this far after leaving too much out is not coming back for it. */
const NO_RETURN_M = 200;

/** Of two stretches that both fit, one that is this much nearer is the one being ridden. */
const CLEARLY_NEARER_M = 12;

export function setLead(following: Following, attempt: Attempt | null): void {
  following.bestIncomplete = bestIncompleteOf(following);
  following.lead = attempt;
  if (attempt) attempt.ruledOut = false;
}

/** The clock is shown until it is certain that the run cannot count. */
export function isOnTheClock(attempt: Attempt): boolean {
  if (attempt.startMs === null || (!attempt.pause && gainedWhilePaused(attempt))) return false;
  return attempt.streakM < NO_RETURN_M || !skippedTooMuch(attempt);
}

/** The lead changes hands only when the riding speaks against it, so that the screen stays calm. */
export function challengeLead(following: Following, challenger: Attempt): void {
  const { lead } = following;
  if (challenger.streakM >= TELLS_DIRECTION_M) {
    if (!lead || outrides(challenger, lead)) setLead(following, challenger);
  } else if (lead && lead.streakM >= TELLS_DIRECTION_M && challenger.astrayM >= TELLS_DIRECTION_M) {
    challenger.ruledOut = true;
  }
}

function outrides(challenger: Attempt, lead: Attempt): boolean {
  if (challenger.underWay !== lead.underWay) return challenger.underWay;
  if (lead.astrayM >= TELLS_DIRECTION_M) return true;
  if (lead.startMs !== null || !lead.place || !challenger.place) return false;
  return lead.place.offsetM - challenger.place.offsetM >= CLEARLY_NEARER_M;
}
