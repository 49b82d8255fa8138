import {mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';

import LokiJSAdapter from '@nozbe/watermelondb/adapters/lokijs';

import {openDatabase} from '../src/database/openDatabase';

/** One in-memory database that outlives the services, so that a second launch sees the data of the first. */
class MemoryStorage {
  private adapter;
  private isFull = false;

  createAdapter = async options => {
    this.adapter ??= this.createLokiAdapter(options);
    return this.adapter;
  };

  async setFull(isFull) {
    this.isFull = isFull;
  }

  private createLokiAdapter(options) {
    const adapter = new LokiJSAdapter({
      ...options,
      useWebWorker: false,
      useIncrementalIndexedDB: true,
      extraLokiOptions: {autosave: false},
    });
    const commitBatch = adapter.batch.bind(adapter);
    adapter.batch = (operations, callback) =>
      this.isFull
        ? callback({error: new Error('database or disk is full')})
        : commitBatch(operations, callback);
    return adapter;
  }
}

const temporaryDirectories = [];
afterAll(() => temporaryDirectories.forEach(directory => rmSync(directory, {recursive: true})));

/** One SQLite file. `setFull` makes every write fail with a real SQLITE_FULL. */
class SqliteStorage {
  private directory = mkdtempSync(path.join(tmpdir(), 'paintball-'));
  private adapter;

  constructor() {
    temporaryDirectories.push(this.directory);
  }

  createAdapter = async options => {
    // Loaded on demand, because better-sqlite3 is compiled only for `npm run test:sqlite`.
    const {default: SQLiteAdapter} = jest.requireActual('@nozbe/watermelondb/adapters/sqlite');
    this.adapter = new SQLiteAdapter({...options, dbName: path.join(this.directory, 'test.db')});
    return this.adapter;
  };

  /** A page limit alone admits writes that fit in existing pages, so triggers make every write need new pages. */
  async setFull(isFull) {
    await this.executeSql('PRAGMA max_page_count = 1000000');
    await this.executeSql('CREATE TABLE IF NOT EXISTS padding (bytes)');
    for (const tableName of Object.keys(this.adapter.schema.tables)) {
      for (const statement of ['INSERT', 'UPDATE', 'DELETE']) {
        const triggerName = `pad_${tableName}_${statement}`;
        await this.executeSql(
          isFull
            ? `CREATE TEMP TRIGGER ${triggerName} AFTER ${statement} ON ${tableName} BEGIN INSERT INTO padding VALUES (zeroblob(10000000)); END`
            : `DROP TRIGGER IF EXISTS ${triggerName}`,
        );
      }
    }
    if (isFull) await this.executeSql('PRAGMA max_page_count = 1');
  }

  private executeSql(sqlString) {
    return new Promise((resolve, reject) => {
      this.adapter.unsafeExecute({sqls: [[sqlString, []]]}, result =>
        result.error ? reject(result.error) : resolve(undefined),
      );
    });
  }
}

/** Returns real SQLite under `npm run test:sqlite`, and the in-memory adapter otherwise. */
export function createTestStorage() {
  return globalThis.DATABASE_ENGINE === 'sqlite' ? new SqliteStorage() : new MemoryStorage();
}

/** Opens a database with the records of a fresh install. */
export async function createTestDatabase() {
  const storage = createTestStorage();
  return {storage, database: await openDatabase(storage.createAdapter)};
}
