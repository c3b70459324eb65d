/** Entry n takes the format from version n to n + 1. A released entry never changes. */
export const MIGRATIONS: readonly string[] = [
  `
  CREATE TABLE rides (
    key INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    status TEXT NOT NULL CHECK (status IN ('recording', 'paused', 'saved')),
    activity TEXT NOT NULL,
    start_ts INTEGER NOT NULL,
    started_at TEXT NOT NULL,
    day TEXT NOT NULL,
    ended_at TEXT,
    moving_ms INTEGER NOT NULL DEFAULT 0,
    distance_m REAL NOT NULL DEFAULT 0,
    max_speed_mps REAL NOT NULL DEFAULT 0,
    avg_speed_mps REAL NOT NULL DEFAULT 0,
    favorite INTEGER NOT NULL DEFAULT 0,
    followed_ride_id TEXT REFERENCES rides (id),
    route_id TEXT GENERATED ALWAYS AS (coalesce(followed_ride_id, id)) STORED,
    follow_direction TEXT,
    route_time_ms INTEGER,
    own_route_time_ms INTEGER,
    route_distance_m REAL,
    route_coverage REAL,
    incomplete_reason TEXT,
    bbox TEXT NOT NULL DEFAULT 'null',
    title TEXT NOT NULL DEFAULT '',
    folded_title TEXT NOT NULL DEFAULT '',
    folded_notes TEXT NOT NULL DEFAULT '',
    notes TEXT NOT NULL DEFAULT ''
  );
  CREATE UNIQUE INDEX one_unfinished_ride ON rides (status <> 'saved') WHERE status <> 'saved';
  CREATE INDEX rides_by_day ON rides (day, start_ts, activity, favorite, distance_m) WHERE status = 'saved';
  CREATE INDEX rides_by_route_time ON rides (route_id, route_time_ms, start_ts);
  CREATE INDEX rides_by_followed ON rides (followed_ride_id, day, start_ts) WHERE followed_ride_id IS NOT NULL;

  CREATE TABLE points (
    ride_key INTEGER NOT NULL REFERENCES rides (key) ON DELETE CASCADE,
    seq INTEGER NOT NULL,
    ts INTEGER NOT NULL,
    lat REAL NOT NULL,
    lon REAL NOT NULL,
    accuracy_m REAL NOT NULL,
    speed_mps REAL,
    segment INTEGER NOT NULL,
    PRIMARY KEY (ride_key, seq)
  ) WITHOUT ROWID;

  CREATE TABLE presses (
    ride_key INTEGER NOT NULL REFERENCES rides (key) ON DELETE CASCADE,
    seq INTEGER NOT NULL,
    ts INTEGER NOT NULL,
    press TEXT NOT NULL,
    PRIMARY KEY (ride_key, seq)
  ) WITHOUT ROWID;

  CREATE TABLE shapes (
    ride_key INTEGER PRIMARY KEY REFERENCES rides (key) ON DELETE CASCADE,
    outline TEXT NOT NULL,
    lines TEXT NOT NULL
  );
  `,
];
