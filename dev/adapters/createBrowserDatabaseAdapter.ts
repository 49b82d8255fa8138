import type {DatabaseAdapter} from '@nozbe/watermelondb';
import LokiJSAdapter, {type LokiAdapterOptions} from '@nozbe/watermelondb/adapters/lokijs';
import IncrementalIndexedDBAdapter from 'lokijs/src/incremental-indexeddb-adapter';

import {AppDatabase} from '../../src/database/AppDatabase';
import type {DatabaseAdapterOptions} from '../../src/platform/Adapters';
import {seedDatabase} from '../datasets/seedDatabase';
import {getParameter, hasFault} from '../previewParameters';

const SLOW_READ_DELAY_MS = 15_000;

class IndexedDbPersistence extends IncrementalIndexedDBAdapter {
  /** WatermelonDB calls this to set up a database that is still empty. A real delete would race with its first read. */
  override deleteDatabase(_name: string, callback: (result: {success: boolean}) => void): void {
    callback({success: true});
  }
}

class PreviewDatabaseAdapter extends LokiJSAdapter {
  /** Faults apply only after the dataset has been stored. */
  isSeeded = false;

  override unsafeQueryRaw(...[query, callback]: Parameters<DatabaseAdapter['unsafeQueryRaw']>): void {
    if (this.isSeeded && hasFault('read')) {
      callback({error: new Error('Query failed: fault=read')});
    } else if (this.isSeeded && hasFault('slow-read')) {
      setTimeout(() => super.unsafeQueryRaw(query, callback), SLOW_READ_DELAY_MS);
    } else {
      super.unsafeQueryRaw(query, callback);
    }
  }

  /** Confirms a batch only once it is in IndexedDB, so that an immediate reload loses nothing. */
  override batch(...[operations, callback]: Parameters<DatabaseAdapter['batch']>): void {
    if (this.isSeeded && hasFault('storage-full')) {
      callback({error: new Error('database or disk is full (code 13 SQLITE_FULL)')});
      return;
    }
    super.batch(operations, result => {
      this.unsafeExecute({loki: loki => loki.saveDatabase(() => callback(result))}, () => undefined);
    });
  }
}

/** Each dataset has its own database, so sample data never mixes with data entered in the plain preview. */
export async function createBrowserDatabaseAdapter(
  options: DatabaseAdapterOptions,
  nowMs: number,
): Promise<DatabaseAdapter> {
  if (hasFault('database')) throw new Error('Database setup failed: fault=database');
  const adapter = new PreviewDatabaseAdapter({
    ...options,
    dbName: `paintball-${getParameter('dataset') ?? 'default'}`,
    useWebWorker: false,
    useIncrementalIndexedDB: true,
    extraLokiOptions: {
      autosave: false,
      adapter: new IndexedDbPersistence(),
    } as LokiAdapterOptions['extraLokiOptions'],
  });
  await seedDatabase(new AppDatabase(adapter), nowMs);
  adapter.isSeeded = true;
  return adapter;
}
