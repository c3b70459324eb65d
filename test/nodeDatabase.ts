import Sqlite from 'better-sqlite3';

import type { DatabaseService } from '../src/services/database';

export interface NodeDatabase extends DatabaseService {
  sqlite: Sqlite.Database;
  /** Runs before every call. Throwing from it fails that call. */
  beforeCall?(sql: string): void;
}

/** The app's real SQL, on better-sqlite3. */
export function createNodeDatabase(file: string = ':memory:'): NodeDatabase {
  const sqlite = new Sqlite(file);

  async function call<Result>(sql: string, run: () => Result): Promise<Result> {
    database.beforeCall?.(sql);
    return run();
  }

  const database: NodeDatabase = {
    sqlite,
    open: async () => ({
      exec: (sql) => call(sql, () => void sqlite.exec(sql)),
      run: (sql, params) => call(sql, () => void sqlite.prepare(sql).run(params)),
      all: (sql, params) => call(sql, () => sqlite.prepare<unknown[], never>(sql).all(params)),
    }),
  };
  return database;
}
