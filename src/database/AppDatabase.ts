import {Database, type DatabaseAdapter, Model, Q} from '@nozbe/watermelondb';
import {filter, type Observable, startWith, Subject, switchMap} from 'rxjs';

import type {StoredRecord} from '../domain/record';
import {commitOperations} from './commitOperations';
import type {WriteOperation} from './operations';
import {TABLES} from './schema';
import type {Table} from './Table';

/** The repositories' access to WatermelonDB. It accepts and returns plain records, never models. */
export class AppDatabase {
  private readonly database: Database;
  /** Emits the names of the tables that each committed batch wrote to. */
  private readonly changedTableNames = new Subject<Set<string>>();

  constructor(adapter: DatabaseAdapter) {
    const modelClasses = TABLES.map(
      ({name}) =>
        class extends Model {
          static override table = name;
        },
    );
    this.database = new Database({adapter, modelClasses});
  }

  async listRecords<Entity extends StoredRecord>(
    table: Table<Entity>,
    ...clauses: Q.Clause[]
  ): Promise<Entity[]> {
    // Raw rows bypass the model cache, which would otherwise retain every row ever read.
    const rows = await this.database.get(table.name).query(clauses).unsafeFetchRaw();
    return rows.map(table.toRecord);
  }

  async findRecord<Entity extends StoredRecord>(table: Table<Entity>, id: string): Promise<Entity | null> {
    const [record] = await this.listRecords(table, Q.where('id', id));
    return record ?? null;
  }

  listIds(table: Table<StoredRecord>, ...clauses: Q.Clause[]): Promise<string[]> {
    return this.database.get(table.name).query(clauses).fetchIds();
  }

  countRecords(table: Table<StoredRecord>, ...clauses: Q.Clause[]): Promise<number> {
    return this.database.get(table.name).query(clauses).fetchCount();
  }

  /** Runs `readValue` with no write between its queries. It must not write or call this method itself. */
  readConsistently<Value>(readValue: () => Promise<Value>): Promise<Value> {
    return this.database.read(readValue);
  }

  /** Emits the result of `readValue` on subscription, and once after each batch that changes one of `tables`. */
  observeQuery<Value>(
    tables: readonly Table<StoredRecord>[],
    readValue: () => Promise<Value>,
  ): Observable<Value> {
    return this.changedTableNames.pipe(
      filter(names => tables.some(table => names.has(table.name))),
      startWith(null),
      switchMap(() => readValue()),
    );
  }

  /**
   * Applies all operations or none, and throws StorageFullError when the disk is full.
   * Pass a function when the operations depend on stored data: no other write runs between its reads and the commit.
   */
  writeBatch(
    operations: readonly WriteOperation[] | (() => Promise<readonly WriteOperation[]>),
  ): Promise<void> {
    return this.database.write(async () => {
      const batch = typeof operations === 'function' ? await operations() : operations;
      await commitOperations(this.database, batch);
      this.changedTableNames.next(new Set(batch.map(operation => operation.tableName)));
    });
  }
}
