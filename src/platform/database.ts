import { openDatabaseAsync } from 'expo-sqlite';

import type { DatabaseService } from '../services/database';

export const database: DatabaseService = {
  async open() {
    // Android shares cached handles, and releasing any one wrapper closes them all.
    const db = await openDatabaseAsync('rollspur.db', { useNewConnection: true });
    return {
      exec: (sql) => db.execAsync(sql),
      async run(sql, params) {
        await db.runAsync(sql, params);
      },
      all: (sql, params) => db.getAllAsync(sql, params),
    };
  },
};
