import type { Line } from '../geo/types';
import { foldForSearch } from '../text/searchText';
import { type Database, inTransaction } from './database';
import { updateRide } from './journal';
import { selectRides } from './selectRides';
import type { Ride } from './types';

export interface SavedRides {
  find(id: string): Promise<Ride | null>;
  lines(id: string): Promise<Line[]>;
  /** The original and its runs, fastest first, then the incomplete ones. */
  runsOf(routeId: string): Promise<Ride[]>;
  rename(id: string, title: string): Promise<void>;
  setNotes(id: string, notes: string): Promise<void>;
  setFavorite(id: string, favorite: boolean): Promise<void>;
  /** An original's runs stay, as rides of their own. */
  remove(id: string): Promise<void>;
  /** Leaves no trace in the file either. */
  removeAll(): Promise<void>;
}

export function createSavedRides({ withSql, transact }: Database): SavedRides {
  return {
    find: (id) => withSql(async (sql) => (await selectRides(sql, 'id = ?', [id]))[0] ?? null),

    lines: (id) =>
      withSql(async (sql) => {
        const [row] = await sql.all<{ lines: string }>(
          'SELECT lines FROM shapes JOIN rides ON key = ride_key WHERE id = ?',
          [id],
        );
        return row ? (JSON.parse(row.lines) as Line[]) : [];
      }),

    runsOf: (routeId) =>
      withSql((sql) => selectRides(sql, 'route_id = ? ORDER BY route_time_ms NULLS LAST, start_ts', [routeId])),

    rename: (id, title) => withSql((sql) => updateRide(sql, id, { title, folded_title: foldForSearch(title) })),

    setNotes: (id, notes) => withSql((sql) => updateRide(sql, id, { notes, folded_notes: foldForSearch(notes) })),

    setFavorite: (id, favorite) => withSql((sql) => updateRide(sql, id, { favorite: Number(favorite) })),

    remove: (id) =>
      transact(async (sql) => {
        await sql.run(
          `UPDATE rides SET followed_ride_id = NULL, follow_direction = NULL, route_time_ms = own_route_time_ms,
             route_distance_m = NULL, route_coverage = NULL, incomplete_reason = NULL
           WHERE followed_ride_id = ?`,
          [id],
        );
        await sql.run('DELETE FROM rides WHERE id = ?', [id]);
      }),

    removeAll: () =>
      withSql(async (sql) => {
        // Without foreign keys SQLite drops whole tables, instead of millions of points one by one.
        await sql.exec('PRAGMA foreign_keys = OFF');
        await inTransaction(sql, () =>
          sql.exec('DELETE FROM points; DELETE FROM presses; DELETE FROM shapes; DELETE FROM rides'),
        ).finally(() => sql.exec('PRAGMA foreign_keys = ON'));
        await sql.exec('VACUUM; PRAGMA wal_checkpoint(TRUNCATE)');
      }),
  };
}
