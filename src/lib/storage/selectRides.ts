import type { SqlConnection, SqlValue } from '../../services/database';
import type { Ride } from './types';

type Row = Omit<Ride, 'favorite' | 'isBest' | 'bbox' | 'outline'> & {
  favorite: number;
  isBest: number | null;
  bbox: string;
  outline: string;
};

// Of two equal times the earlier one stands.
const IS_BEST = `
  EXISTS (SELECT 1 FROM rides AS run WHERE run.followed_ride_id = rides.route_id AND run.status = 'saved')
  AND key = (SELECT best.key FROM rides AS best
             WHERE best.route_id = rides.route_id AND best.route_time_ms IS NOT NULL
             ORDER BY best.route_time_ms, best.start_ts LIMIT 1)`;

const SAVED_RIDES = `
  SELECT id, title, notes, activity, favorite, started_at AS startedAt, ended_at AS endedAt, moving_ms AS movingMs,
    distance_m AS distanceM, max_speed_mps AS maxSpeedMps, avg_speed_mps AS avgSpeedMps,
    followed_ride_id AS followedRideId, follow_direction AS followDirection, route_time_ms AS routeTimeMs,
    route_distance_m AS routeDistanceM, route_coverage AS routeCoverage, incomplete_reason AS incompleteReason, bbox,
    (SELECT outline FROM shapes WHERE ride_key = key) AS outline, ${IS_BEST} AS isBest
  FROM rides WHERE status = 'saved'`;

/** Saved rides, without touching their points. `clauses` is a condition, with any order and limit. */
export async function selectRides(sql: SqlConnection, clauses: string, params: SqlValue[]): Promise<Ride[]> {
  const rows = await sql.all<Row>(`${SAVED_RIDES} AND ${clauses}`, params);
  return rows.map((row) => ({
    ...row,
    favorite: Boolean(row.favorite),
    isBest: Boolean(row.isBest),
    bbox: JSON.parse(row.bbox) as Ride['bbox'],
    outline: JSON.parse(row.outline) as Ride['outline'],
  }));
}
