import { metresBetween } from '../geo/distance';
import { unwrapLon } from '../geo/longitude';
import type { Line } from '../geo/types';
import { createSpeedometer, measureSpeed, type Speedometer } from './speed';
import { departureFrom, keepStanding, noticeStand, standAt, type Stand } from './standing';
import { SIGNAL_GAP_MS } from './thresholds';
import { beginLine, EMPTY_TRAIL, extendLine, linesOf, type Trail } from './trail';
import type { Reading, Step, TrackPoint } from './types';

/** Distance is measured in strides at least this long, or jitter would lengthen every slow ride. */
const STRIDE_M = 4;
const RECENT_READINGS = 20;

/** What the accepted fixes of a ride add up to. */
export interface Track {
  last: Reading | null;
  segment: number;
  /** The latest readings since the line was last broken. */
  recent: Reading[];
  stand: Stand | null;
  speed: Speedometer;
  distanceM: number;
  /** Where the last stride ended, which is the trail's last point, and the distance up to there. */
  strideEnd: Reading | null;
  strideEndM: number;
  trail: Trail;
}

export function createTrack(): Track {
  return {
    last: null,
    segment: 0,
    recent: [],
    stand: null,
    speed: createSpeedometer(),
    distanceM: 0,
    strideEnd: null,
    strideEndM: 0,
    trail: EMPTY_TRAIL,
  };
}

export function copyTrack(track: Track): Track {
  return { ...track, recent: [...track.recent], speed: { ...track.speed } };
}

export function recordPoint(track: Track, point: TrackPoint, clockMs: number, jumped: boolean): Step {
  const { last, distanceM } = track;
  const legM = last ? metresBetween(last, point) : 0;
  const now = readingOf(point, clockMs, last, legM);
  const paused = last !== null && point.segment !== track.segment;
  const breaksLine = !last || paused || jumped;

  if (breaksLine) breakLine(track, now);
  if (track.recent.push(now) > 2 * RECENT_READINGS) track.recent = track.recent.slice(-RECENT_READINGS);
  track.last = now;
  track.segment = point.segment;

  let stand = track.stand ?? noticeStand(track.recent, now);
  // A line begins standing, so that waiting for the first push draws nothing.
  if (breaksLine) stand = standAt(now, stand?.sinceTs ?? now.ts);
  track.stand = stand && keepStanding(stand, track.recent, now);

  measureSpeed(track.speed, track.recent, now, track.stand !== null);
  if (!track.stand && track.strideEnd) {
    stride(track, now, track.strideEnd === last ? legM : metresBetween(track.strideEnd, now));
  }

  const unseen = jumped || now.elapsedMs > SIGNAL_GAP_MS;
  return {
    lat: now.lat,
    lon: now.lon,
    clockMs: now.clockMs,
    way: paused ? 'paused' : unseen ? 'unseen' : 'seen',
    addedM: track.distanceM - distanceM,
    speedMps: track.speed.nowMps,
    topSpeedMps: track.speed.topMps,
    standingMs: track.stand && now.ts - track.stand.sinceTs,
    departure: stand && !track.stand ? departureFrom(stand, track.recent, now) : null,
  };
}

function readingOf(point: TrackPoint, clockMs: number, last: Reading | null, legM: number): Reading {
  const elapsedMs = last ? point.ts - last.ts : 0;
  return {
    ts: point.ts,
    lat: point.lat,
    lon: last ? unwrapLon(point.lon, last.lon) : point.lon,
    accuracyM: point.accuracyM,
    speedMps: point.speedMps,
    clockMs: last && last.clockMs > clockMs ? last.clockMs : clockMs,
    elapsedMs,
    legMps: last ? (legM * 1000) / elapsedMs : 0,
  };
}

function breakLine(track: Track, now: Reading): void {
  track.recent = [];
  track.strideEnd = now;
  track.strideEndM = track.distanceM;
  track.trail = beginLine(track.trail, [now.lon, now.lat]);
}

function stride(track: Track, now: Reading, strideM: number): void {
  const reachedM = track.strideEndM + strideM;
  if (reachedM > track.distanceM) track.distanceM = reachedM;
  if (strideM < STRIDE_M) return;
  track.strideEnd = now;
  track.strideEndM = reachedM;
  track.trail = extendLine(track.trail, [now.lon, now.lat]);
}

/** The whole trail. A ride that went anywhere ends on its last fix, also in mid-stride or standing. */
export function trackLines({ trail, last, strideEnd }: Track): Line[] {
  const endsShort = last && last !== strideEnd && trail.tail.length > 1;
  return linesOf(endsShort ? extendLine(trail, [last.lon, last.lat]) : trail);
}
