import { formatISO } from 'date-fns/formatISO';

import type { SqlConnection, SqlValue } from '../../services/database';
import { dayOf } from '../calendar';
import type { Press, StoredEvent } from '../recording/types';
import { foldForSearch } from '../text/searchText';
import type { Database } from './database';
import type { FinishedRide, RideHeader, RideJournal } from './types';

// Keeps a statement well under SQLite's 32,766 variables.
const ROWS_PER_INSERT = 500;

async function insertRows(
  sql: SqlConnection,
  table: 'points' | 'presses' | 'shapes',
  rideId: string,
  rows: SqlValue[][],
): Promise<void> {
  for (let from = 0; from < rows.length; from += ROWS_PER_INSERT) {
    const some = rows.slice(from, from + ROWS_PER_INSERT);
    const values = some.map((row) => `(${row.map(() => '?').join()})`).join();
    await sql.run(
      `INSERT INTO ${table} SELECT key, added.* FROM rides, (VALUES ${values}) AS added
       WHERE id = ? ON CONFLICT DO NOTHING`,
      [...some.flat(), rideId],
    );
  }
}

export function updateRide(sql: SqlConnection, rideId: string, columns: Record<string, SqlValue>): Promise<void> {
  const assignments = Object.keys(columns).map((column) => `${column} = ?`);
  return sql.run(`UPDATE rides SET ${assignments.join()} WHERE id = ?`, [...Object.values(columns), rideId]);
}

function savedColumns({ run, ...ride }: FinishedRide): Record<string, SqlValue> {
  return {
    status: 'saved',
    title: ride.title,
    folded_title: foldForSearch(ride.title),
    ended_at: formatISO(ride.endedAt),
    moving_ms: ride.movingMs,
    distance_m: ride.distanceM,
    max_speed_mps: ride.maxSpeedMps,
    avg_speed_mps: ride.avgSpeedMps,
    bbox: JSON.stringify(ride.bbox),
    own_route_time_ms: ride.ownRouteTimeMs,
    route_time_ms: run ? run.routeTimeMs : ride.ownRouteTimeMs,
    follow_direction: run?.direction ?? null,
    route_distance_m: run?.routeDistanceM ?? null,
    route_coverage: run?.coverage ?? null,
    incomplete_reason: run?.incompleteReason ?? null,
  };
}

export function createJournal({ withSql, transact }: Database): RideJournal {
  return {
    begin: (ride, startTs) =>
      transact(async (sql) => {
        await sql.run(
          `INSERT INTO rides (id, status, activity, followed_ride_id, start_ts, started_at, day)
           VALUES (?, 'recording', ?, ?, ?, ?, ?) ON CONFLICT (id) DO NOTHING`,
          [ride.id, ride.activity, ride.followedRideId, startTs, formatISO(startTs), dayOf(startTs)],
        );
        await insertRows(sql, 'presses', ride.id, [[0, startTs, 'start']]);
      }),

    append(rideId, firstSeq, events) {
      const points: SqlValue[][] = [];
      const presses: SqlValue[][] = [];
      let status = 'recording';
      events.forEach((event, index) => {
        const seq = firstSeq + index;
        if ('press' in event) {
          presses.push([seq, event.ts, event.press]);
          status = event.press === 'resume' ? 'recording' : 'paused';
        } else {
          points.push([seq, event.ts, event.lat, event.lon, event.accuracyM, event.speedMps, event.segment]);
        }
      });
      const insertPoints = (sql: SqlConnection): Promise<void> => insertRows(sql, 'points', rideId, points);
      // An ordinary delivery is one statement, which is a transaction by itself.
      if (presses.length === 0 && points.length <= ROWS_PER_INSERT) return withSql(insertPoints);
      return transact(async (sql) => {
        await insertPoints(sql);
        await insertRows(sql, 'presses', rideId, presses);
        if (presses.length > 0) await updateRide(sql, rideId, { status });
      });
    },

    unfinished: () =>
      withSql(async (sql) => {
        const [ride] = await sql.all<RideHeader>(
          `SELECT id, activity, followed_ride_id AS followedRideId FROM rides WHERE status <> 'saved'`,
          [],
        );
        return ride ?? null;
      }),

    events: (rideId) =>
      withSql(async (sql) => {
        const ofRide = 'WHERE ride_key = (SELECT key FROM rides WHERE id = ?) ORDER BY seq';
        const events = await sql.all<StoredEvent>(
          `SELECT ts, lat, lon, accuracy_m AS accuracyM, speed_mps AS speedMps, segment FROM points ${ofRide}`,
          [rideId],
        );
        const presses = await sql.all<Press & { seq: number }>(`SELECT seq, ts, press FROM presses ${ofRide}`, [
          rideId,
        ]);
        for (const { seq, ...press } of presses) events.splice(seq, 0, press);
        return events;
      }),

    save: (rideId, ride) =>
      transact(async (sql) => {
        await updateRide(sql, rideId, savedColumns(ride));
        await insertRows(sql, 'shapes', rideId, [[JSON.stringify(ride.outline), JSON.stringify(ride.lines)]]);
      }),

    discardUnfinished: () => withSql((sql) => sql.run(`DELETE FROM rides WHERE status <> 'saved'`, [])),
  };
}
