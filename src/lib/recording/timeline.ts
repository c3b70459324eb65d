import type { Press } from './types';

/** A stretch of time in which the ride was recording. Its index is the segment of its points. */
interface Span {
  fromTs: number;
  toTs: number;
  clockBeforeMs: number;
}

export interface Timeline {
  spans: Span[];
  lastPress: Press | null;
}

const MAY_FOLLOW: Record<Press['press'] | 'nothing', Press['press'][]> = {
  nothing: ['start'],
  start: ['pause', 'stop'],
  resume: ['pause', 'stop'],
  pause: ['resume', 'stop'],
  stop: ['resume'],
};

export function createTimeline(): Timeline {
  return { spans: [], lastPress: null };
}

/** Returns the press as it is to be stored, or null when it does not fit the ride's state. */
export function applyPress(timeline: Timeline, { ts: pressedTs, press }: Press): Press | null {
  const { spans, lastPress } = timeline;
  if (!Number.isFinite(pressedTs) || !MAY_FOLLOW[lastPress?.press ?? 'nothing'].includes(press)) return null;

  const ts = Math.max(pressedTs, lastPress?.ts ?? pressedTs);
  const span = spans[spans.length - 1];
  if (press === 'start' || press === 'resume') {
    spans.push({ fromTs: ts, toTs: Infinity, clockBeforeMs: clockAt(timeline, ts) });
  } else if (span) {
    span.toTs = Math.min(span.toTs, ts);
  }
  timeline.lastPress = { ts, press };
  return timeline.lastPress;
}

/** The segment that was being recorded at that time; null before the start, in a pause and after the stop. */
export function segmentAt({ spans }: Timeline, ts: number): number | null {
  for (let segment = spans.length - 1; segment >= 0; segment--) {
    const span = spans[segment];
    if (span && ts >= span.fromTs) return ts <= span.toTs ? segment : null;
  }
  return null;
}

/** The ride clock: time since the start, without pauses. */
export function clockAt({ spans }: Timeline, ts: number, segment = spans.length - 1): number {
  const span = spans[segment];
  return span ? span.clockBeforeMs + Math.max(0, Math.min(ts, span.toTs) - span.fromTs) : 0;
}

export function statusOf({ lastPress }: Timeline): 'recording' | 'paused' | 'stopped' {
  if (lastPress?.press === 'pause') return 'paused';
  return lastPress?.press === 'stop' ? 'stopped' : 'recording';
}
