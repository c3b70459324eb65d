import { coveredM, createCoverage, type Coverage } from './coverage';
import type { Place } from './leg';
import type { Course } from './route';
import { FIRST_SPLIT, type Split } from './splits';
import { COMPLETE_SHARE, MOST_PAUSED_GAIN_M, NEAR_END_M, TELLS_DIRECTION_M } from './thresholds';

/** A rider's line may be this much tighter than the original's. More than that is cutting corners. */
const TIGHTER_LINE = 1.08;

/** Less than this share of the way so far is finding the route, not riding it. */
const EARNED_SHARE = 0.75;

/** One reading of the ride: that the rider is on this course, and has been since this start. */
export interface Attempt {
  course: Course;
  /** On the ride clock. Null for a rider who joined without passing the start. */
  startMs: number | null;
  /** The rider has left the start and ridden `underWayAtM` of the course. */
  underWay: boolean;
  underWayAtM: number;
  directionTold: boolean;
  /** The progress of the run that was still alive when this one began. */
  rivalAtM: number | null;

  /** Where the rider was last seen on the course, and how many fixes ago. */
  place: Place | null;
  missedFixes: number;
  /** The last place that was beyond doubt. */
  anchor: Place | null;
  /** After a leap along the course: how much riding it still takes to believe it. */
  unprovenM: number;
  /** The travel at which the whole course may next be searched. */
  nextSearchM: number;

  travelM: number;
  /** Metres ridden along the course without a break, and metres travelled since it was last ridden. */
  streakM: number;
  astrayM: number;
  /** Metres that may have been ridden without signal and are not yet accounted for. */
  unseenM: number;
  /** The area between the rider's line and the course, which says how well the two fit. */
  offsetAreaM2: number;
  coverage: Coverage;
  splits: Split;
  /** The route time at a pass of the finish after which the original only milled about. */
  lastLapTimeMs: number | null;

  pausedGainM: number;
  /** How things stood at the last pause, until the rider's place after it is certain. */
  pause: { progressM: number; travelM: number; gainM: number; moved: boolean } | null;
}

export function createAttempt(course: Course, startMs: number | null): Attempt {
  return {
    course,
    startMs,
    underWay: false,
    underWayAtM: TELLS_DIRECTION_M,
    directionTold: false,
    rivalAtM: null,
    place: null,
    missedFixes: 0,
    anchor: null,
    unprovenM: 0,
    nextSearchM: 0,
    travelM: 0,
    streakM: 0,
    astrayM: 0,
    unseenM: 0,
    offsetAreaM2: 0,
    coverage: createCoverage(),
    splits: FIRST_SPLIT,
    lastLapTimeMs: null,
    pausedGainM: 0,
    pause: null,
  };
}

export function progressOf({ place }: Attempt): number {
  return place ? place.progressM : 0;
}

export function provenProgressOf({ anchor }: Attempt): number {
  return anchor ? anchor.progressM : 0;
}

export function riddenM({ coverage, travelM }: Attempt): number {
  return Math.min(coveredM(coverage), travelM * TIGHTER_LINE);
}

export function remainingM(attempt: Attempt): number {
  return Math.max(0, attempt.course.lengthM - progressOf(attempt));
}

/** Even riding all the rest would not make it complete. */
export function skippedTooMuch(attempt: Attempt): boolean {
  return riddenM(attempt) + remainingM(attempt) < COMPLETE_SHARE * attempt.course.lengthM;
}

export function gainedWhilePaused({ pausedGainM }: Attempt): boolean {
  return pausedGainM > MOST_PAUSED_GAIN_M;
}

export function canComplete(attempt: Attempt): boolean {
  return attempt.startMs !== null && !gainedWhilePaused(attempt) && !skippedTooMuch(attempt);
}

/** A run that was sound when the rider's place on it was last beyond doubt. */
export function isGoingWell(attempt: Attempt): boolean {
  const provenM = provenProgressOf(attempt);
  const neededM = Math.max(EARNED_SHARE * provenM, provenM - (1 - COMPLETE_SHARE) * attempt.course.lengthM);
  return attempt.underWay && provenM > NEAR_END_M && riddenM(attempt) >= neededM && !gainedWhilePaused(attempt);
}

/** The rider has come to a stretch that the original covered while paused, and may ride it any way. */
export function isAtBreak({ course, anchor }: Attempt): boolean {
  return anchor !== null && course.breaksM.some((breakM) => Math.abs(breakM - anchor.progressM) <= NEAR_END_M);
}
