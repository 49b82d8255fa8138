import {type Collection, type Database, type Model, Q} from '@nozbe/watermelondb';
import type {BatchOperation} from '@nozbe/watermelondb/adapters/type';
import {sanitizedRaw} from '@nozbe/watermelondb/RawRecord';

import {groupBy} from '../domain/groupBy';
import type {WriteOperation} from './operations';
import {classifyWriteError} from './StorageFullError';

// Keeps each statement below SQLite's limit of 1,000,000 bytes.
const MAX_IDS_PER_QUERY = 5000;

/**
 * Applies `operations` in one transaction. Must be called inside `database.write`.
 *
 * The batch goes to the adapter without models. WatermelonDB leaves cached models changed after a failed batch,
 * and its Android driver searches a list for each model that it loads, which makes a large batch quadratic.
 */
export async function commitOperations(
  database: Database,
  operations: readonly WriteOperation[],
): Promise<void> {
  const operationsByTable = groupBy(operations, operation => operation.tableName);
  const tableBatches = await Promise.all(
    [...operationsByTable].map(([tableName, tableOperations]) =>
      buildTableBatch(database.get(tableName), tableOperations),
    ),
  );
  try {
    await database.adapter.batch(tableBatches.flat());
  } catch (error) {
    throw classifyWriteError(error);
  }
}

async function buildTableBatch(
  collection: Collection<Model>,
  operations: readonly WriteOperation[],
): Promise<BatchOperation[]> {
  // Of several operations on one record, the last applies.
  const rowsById = new Map(operations.map(({id, row}) => [id, row]));
  const storedIds = await findStoredIds(collection, [...rowsById.keys()]);
  return [...rowsById].flatMap(([id, row]): BatchOperation[] => {
    if (row === null) return storedIds.has(id) ? [['destroyPermanently', collection.table, id]] : [];
    const raw = sanitizedRaw({...row, id}, collection.schema);
    return [storedIds.has(id) ? ['update', collection.table, raw] : ['create', collection.table, raw]];
  });
}

async function findStoredIds(collection: Collection<Model>, ids: string[]): Promise<Set<string>> {
  const storedIds = new Set<string>();
  for (let index = 0; index < ids.length; index += MAX_IDS_PER_QUERY) {
    const query = collection.query(Q.where('id', Q.oneOf(ids.slice(index, index + MAX_IDS_PER_QUERY))));
    (await query.fetchIds()).forEach(id => storedIds.add(id));
  }
  return storedIds;
}
