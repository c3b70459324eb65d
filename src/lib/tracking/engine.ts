import type { Fix } from '../../services/location';
import { follow } from '../following/follow';
import { copyFollowing, createFollowing, revertFollowing, type Following, type Race } from '../following/state';
import type { FollowCue } from '../following/types';
import { createJumpFilter, judge, type JumpFilter } from '../recording/jumpFilter';
import { isSound, toTrackPoint } from '../recording/soundFix';
import { applyPress, clockAt, createTimeline, segmentAt, type Timeline } from '../recording/timeline';
import { copyTrack, createTrack, recordPoint, type Track } from '../recording/track';
import type { RideEvent, StoredEvent, TrackPoint } from '../recording/types';

interface Derived {
  track: Track;
  following: Following | null;
}

/** The state of one ride. Steps change it in place, since phones interpret this code for every fix. */
export interface Engine extends Derived {
  timeline: Timeline;
  filter: JumpFilter;
  /** How things stood before the last fix that may yet be overruled. */
  beforeDoubt: Derived | null;
}

export function createEngine(race: Race | null): Engine {
  return {
    timeline: createTimeline(),
    filter: createJumpFilter(),
    track: createTrack(),
    following: race && createFollowing(race),
    beforeDoubt: null,
  };
}

export function feedEngine(engine: Engine, events: readonly RideEvent[]): { stored: StoredEvent[]; cues: FollowCue[] } {
  const stored: StoredEvent[] = [];
  const cues: FollowCue[] = [];
  events.forEach((event) => {
    const kept = 'press' in event ? applyPress(engine.timeline, event) : applyFix(engine, event, cues);
    if (kept) stored.push(kept);
  });
  return { stored, cues };
}

function applyFix(engine: Engine, fix: Fix, cues: FollowCue[]): TrackPoint | null {
  const segment = segmentAt(engine.timeline, fix.ts);
  if (segment === null || !isSound(fix)) return null;
  const point = toTrackPoint(fix, segment);
  const verdict = judge(engine.filter, point);
  if (!verdict) return null;

  if (verdict.doubt === 'upheld') revert(engine);
  const { track, following, timeline } = engine;
  if (verdict.doubt === 'raised') {
    engine.beforeDoubt = { track: copyTrack(track), following: following && copyFollowing(following) };
  }
  for (let index = 0, accepted = verdict.accepted[0]; accepted; accepted = verdict.accepted[++index]) {
    const step = recordPoint(track, accepted, clockAt(timeline, accepted.ts, segment), verdict.jumped && index === 0);
    if (following) follow(following, step, cues);
  }
  return point;
}

function revert(engine: Engine): void {
  if (!engine.beforeDoubt) return;
  const { track, following } = engine.beforeDoubt;
  engine.track = track;
  engine.following = engine.following && following && revertFollowing(engine.following, following);
  engine.beforeDoubt = null;
}
