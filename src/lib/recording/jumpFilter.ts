import { metresBetween } from '../geo/distance';
import { SIGNAL_GAP_MS, SPEED_LIMIT_MPS } from './thresholds';
import type { TrackPoint } from './types';

/** This many fixes that agree with each other are believed. */
const QUORUM = 3;

/** A fix that lands this much further than the last speed would carry the rider may be a stray. */
const LURCH_M = 10;

/** An accepted fix that too few others have backed so far. */
interface Doubt {
  before: TrackPoint | null;
  backers: number;
  lurched: boolean;
}

export interface JumpFilter {
  last: TrackPoint | null;
  lastSpeedMps: number;
  doubt: Doubt | null;
  /** Fixes out of reach of the last accepted one, which agree with each other. */
  held: TrackPoint[];
}

interface Verdict {
  /** Empty while the fix is held. */
  accepted: TrackPoint[];
  /** `raised`: this fix may be overruled later. `upheld`: undo everything since that was said. */
  doubt: 'raised' | 'upheld' | null;
  /** Nobody rode the way to the first accepted fix. */
  jumped: boolean;
}

const HELD: Verdict = { accepted: [], doubt: null, jumped: false };

export function createJumpFilter(): JumpFilter {
  return { last: null, lastSpeedMps: 0, doubt: null, held: [] };
}

/** The 120 km/h filter. Null means that the fix left no trace and need not be stored. */
export function judge(filter: JumpFilter, point: TrackPoint): Verdict | null {
  const { last, doubt, held } = filter;
  if (last && point.ts <= last.ts) return null;
  if (last?.segment !== point.segment) return acceptInDoubt(filter, point, null, false);

  const legM = metresBetween(last, point);
  if (doubt && returnsFromStray(doubt, last, point)) return settle(filter, [point], 'upheld', false);

  const inReach = legM <= reachM(last, point);
  const lastHeld = held.length > 0 ? held[held.length - 1] : undefined;
  if (lastHeld && metresBetween(lastHeld, point) < Math.min(legM / 2, reachM(lastHeld, point))) {
    return backHeld(filter, point, inReach);
  }
  if (inReach) return accept(filter, last, point, legM);
  if (lastHeld && point.ts <= lastHeld.ts) return null;
  filter.held = [point];
  return HELD;
}

function reachM(from: TrackPoint, to: TrackPoint): number {
  return (SPEED_LIMIT_MPS * (to.ts - from.ts)) / 1000;
}

function returnsFromStray({ before, backers, lurched }: Doubt, stray: TrackPoint, point: TrackPoint): boolean {
  if (!before || !lurched || backers > 1) return false;
  return metresBetween(before, point) < Math.min(metresBetween(before, stray), metresBetween(stray, point));
}

function accept(filter: JumpFilter, last: TrackPoint, point: TrackPoint, legM: number): Verdict {
  const elapsedMs = point.ts - last.ts;
  const lurched = legM > (filter.lastSpeedMps * elapsedMs) / 1000 + LURCH_M;
  filter.lastSpeedMps = (legM * 1000) / elapsedMs;
  if (elapsedMs > SIGNAL_GAP_MS) return acceptInDoubt(filter, point, last, false);
  if (lurched) return acceptInDoubt(filter, point, last, true);

  if (filter.doubt && ++filter.doubt.backers >= QUORUM) filter.doubt = null;
  if (filter.held.length > 0) filter.held = [];
  filter.last = point;
  return { accepted: [point], doubt: null, jumped: false };
}

function acceptInDoubt(filter: JumpFilter, point: TrackPoint, before: TrackPoint | null, lurched: boolean): Verdict {
  const verdict = settle(filter, [point], 'raised', false);
  filter.doubt = { before, backers: 1, lurched };
  return verdict;
}

function backHeld(filter: JumpFilter, point: TrackPoint, inReach: boolean): Verdict {
  const { doubt, held } = filter;
  held.push(point);
  // A receiver that lagged and then caught up: nothing was wrong.
  if (inReach && !doubt && held.length < QUORUM) return settle(filter, held, null, false);
  if (held.length < QUORUM) return HELD;
  if (!doubt) return settle(filter, held, null, true);

  const [first = point] = held;
  const jumped = doubt.before !== null && metresBetween(doubt.before, first) > reachM(doubt.before, first);
  return settle(filter, held, 'upheld', jumped);
}

function settle(filter: JumpFilter, accepted: TrackPoint[], doubt: Verdict['doubt'], jumped: boolean): Verdict {
  filter.last = accepted[accepted.length - 1] ?? null;
  filter.doubt = null;
  filter.held = [];
  return { accepted, doubt, jumped };
}
