import type {Q} from '@nozbe/watermelondb';

import type {StoredRecord} from '../domain/record';
import type {AppDatabase} from './AppDatabase';
import {prepareDelete, type WriteOperation} from './operations';
import type {Table} from './Table';

/** Returns the deletions of the records that match `clauses` in each of `tables`. */
export async function prepareDeleteMatching(
  database: AppDatabase,
  tables: readonly Table<StoredRecord>[],
  ...clauses: Q.Clause[]
): Promise<WriteOperation[]> {
  const operationsByTable = await Promise.all(
    tables.map(async table =>
      (await database.listIds(table, ...clauses)).map(id => prepareDelete(table, id)),
    ),
  );
  return operationsByTable.flat();
}
