import { inTransaction } from '../../src/lib/storage/database';
import { database as sqlite } from '../../src/platform/database';
import type { DatabaseService } from '../../src/services/database';
import { controls } from '../simulator/controls';

const opened = sqlite.open();

async function withFaults<Result>(writes: boolean, call: () => Promise<Result>): Promise<Result> {
  while (controls().storage === 'stalled') await new Promise((resolve) => setTimeout(resolve, 100));
  const { storage } = controls();
  if (storage === 'unreadable') throw new Error('file is not a database');
  if (storage === 'full' && writes) throw new Error('database or disk is full');
  return call();
}

/** The real expo-sqlite, behind the panel's storage faults. */
export const database: DatabaseService = {
  async open() {
    const connection = await opened;
    return {
      exec: (sql) => connection.exec(sql),
      run: (sql, params) => withFaults(true, () => connection.run(sql, params)),
      all(sql, params) {
        const fromTheFuture = controls().storage === 'newer' && sql === 'PRAGMA user_version';
        return withFaults(false, () => connection.all(fromTheFuture ? 'SELECT 999 AS user_version' : sql, params));
      },
    };
  },
};

/** Folds the transactions of `work` into one, since a browser takes long over each commit. */
export async function inBulk(work: (bulk: DatabaseService) => Promise<void>): Promise<void> {
  await inTransaction(await opened, (sql) => work({ open: async () => ({ ...sql, exec: async () => undefined }) }));
}
