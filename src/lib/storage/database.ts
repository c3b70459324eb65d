import { Mutex } from 'async-mutex';

import type { DatabaseService, SqlConnection } from '../../services/database';
import { MIGRATIONS } from './migrations';

type Work<Result> = (sql: SqlConnection) => Promise<Result>;

/** One connection behind one queue, so that no query lands inside another's transaction. */
export interface Database {
  withSql<Result>(work: Work<Result>): Promise<Result>;
  transact(work: Work<void>): Promise<void>;
}

export class NewerDatabaseError extends Error {}

export async function inTransaction(sql: SqlConnection, work: Work<void>): Promise<void> {
  await sql.exec('BEGIN IMMEDIATE');
  try {
    await work(sql);
    await sql.exec('COMMIT');
  } catch (error) {
    // On a full disk SQLite has rolled back already, and refuses to do so again.
    await sql.exec('ROLLBACK').catch(() => undefined);
    throw error;
  }
}

async function prepare(sql: SqlConnection, migrations: readonly string[]): Promise<void> {
  await sql.exec('PRAGMA busy_timeout = 5000');
  const [header] = await sql.all<{ user_version: number }>('PRAGMA user_version', []);
  const version = header?.user_version ?? 0;
  if (version > migrations.length) throw new NewerDatabaseError(`Stored format ${version} is newer than this app's`);

  await sql.exec('PRAGMA journal_mode = WAL; PRAGMA foreign_keys = ON');
  for (const [from, migration] of migrations.entries()) {
    if (from >= version) await inTransaction(sql, () => sql.exec(`${migration}; PRAGMA user_version = ${from + 1}`));
  }
}

/** Opens and migrates on first use. After a failure the next use tries again; nothing is ever reset. */
export function createDatabase(service: DatabaseService, migrations: readonly string[] = MIGRATIONS): Database {
  const queue = new Mutex();
  let connection: SqlConnection | undefined;
  let prepared = false;

  const withSql = <Result>(work: Work<Result>): Promise<Result> =>
    queue.runExclusive(async () => {
      connection ??= await service.open();
      if (!prepared) await prepare(connection, migrations);
      prepared = true;
      return work(connection);
    });

  return { withSql, transact: (work) => withSql((sql) => inTransaction(sql, work)) };
}
