import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import Database from 'better-sqlite3';

import type { KeyValueStore } from '../../src/services/keyValue';
import type { AppProcess } from './appProcess';

/** expo-sqlite on a real file, and AsyncStorage. Both outlive the process. */
export class FakeStorage {
  readonly items = new Map<string, string>();
  readonly openedWith: object[] = [];
  diskFull = false;
  private readonly folder = mkdtempSync(join(tmpdir(), 'rollspur-phone-'));

  get keyValue(): KeyValueStore {
    return jest.requireMock('@react-native-async-storage/async-storage').default;
  }

  install(app: AppProcess): void {
    const keyValue = app.mortal({
      getItem: (key: string) => this.items.get(key) ?? null,
      setItem: (key: string, value: string) => this.write(() => this.items.set(key, value)),
      removeItem: (key: string) => this.items.delete(key),
    });
    const sqlite = app.mortal({ openDatabaseAsync: (name: string, options: object) => this.open(app, name, options) });
    jest.doMock('@react-native-async-storage/async-storage', () => ({ __esModule: true, default: keyValue }));
    jest.doMock('expo-sqlite', () => sqlite);
  }

  erase(): void {
    rmSync(this.folder, { recursive: true });
  }

  private open(app: AppProcess, name: string, options: object): object {
    this.openedWith.push(options);
    const db = new Database(join(this.folder, name));
    app.onDeath(() => db.close());
    return app.mortal({
      execAsync: (sql: string) => void db.exec(sql),
      runAsync: (sql: string, params: unknown[]) => this.write(() => db.prepare(sql).run(params)),
      getAllAsync: (sql: string, params: unknown[]) => db.prepare(sql).all(params),
    });
  }

  private write(change: () => void): void {
    if (this.diskFull) throw new Error('database or disk is full');
    change();
  }
}
