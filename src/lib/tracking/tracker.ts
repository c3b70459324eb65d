import { closedFollowing } from '../following/finish';
import { runResultOf } from '../following/result';
import { followViewOf } from '../following/view';
import { boundsOf } from '../geo/bounds';
import { outlineOf } from '../recording/outline';
import { SIGNAL_GAP_MS } from '../recording/thresholds';
import { clockAt, statusOf } from '../recording/timeline';
import { trackLines } from '../recording/track';
import { piecesOf } from '../recording/trail';
import type { RideFigures, TrailPiece } from '../recording/types';
import { createEngine, feedEngine, type Engine } from './engine';
import type { Race } from './race';
import type { LiveView, RideResult, Tracker } from './types';

export function createTracker(race: Race | null): Tracker {
  const engine = createEngine(race);
  let drawnTrail = engine.track.trail;
  let pieces: TrailPiece[] = [];

  return {
    feed: (events) => feedEngine(engine, events),
    view(now) {
      if (drawnTrail !== engine.track.trail) {
        drawnTrail = engine.track.trail;
        pieces = piecesOf(drawnTrail);
      }
      return viewOf(engine, now, pieces);
    },
    result: () => resultOf(engine),
  };
}

function figuresAt({ timeline, track }: Engine, ts: number): RideFigures {
  const { distanceM, speed, last } = track;
  const movingMs = clockAt(timeline, Math.max(ts, last?.ts ?? ts));
  return {
    distanceM,
    movingMs,
    maxSpeedMps: speed.topMps,
    avgSpeedMps: movingMs > 0 ? (distanceM * 1000) / movingMs : 0,
  };
}

function viewOf(engine: Engine, now: number, trail: TrailPiece[]): LiveView {
  const { last, speed } = engine.track;
  const { distanceM, movingMs, maxSpeedMps, avgSpeedMps } = figuresAt(engine, now);
  const status = statusOf(engine.timeline);
  const recording = status === 'recording';
  const isFresh = last !== null && now - last.ts <= SIGNAL_GAP_MS;
  return {
    distanceM,
    movingMs,
    maxSpeedMps,
    avgSpeedMps,
    status,
    speedMps: recording && isFresh ? speed.nowMps : 0,
    position: last && [last.lon, last.lat],
    trail,
    follow: engine.following && followViewOf(engine.following, movingMs, recording),
  };
}

function resultOf(engine: Engine): RideResult {
  const { timeline, track, following } = engine;
  const endedAt = Math.max(timeline.lastPress?.ts ?? 0, track.last?.ts ?? 0);
  const lines = trackLines(track);
  const bbox = boundsOf(lines);
  return {
    ...figuresAt(engine, endedAt),
    startedAt: timeline.spans[0]?.fromTs ?? endedAt,
    endedAt,
    bbox,
    lines,
    outline: bbox ? outlineOf(lines, bbox) : [],
    run: following && runResultOf(closedFollowing(following)),
  };
}
