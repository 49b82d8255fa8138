import {type Collection, type Database, type Model, Q} from '@nozbe/watermelondb';

import {groupBy} from '../domain/groupBy';
import type {WriteOperation} from './operations';
import {classifyWriteError} from './StorageFullError';

// Keeps each statement below SQLite's limit of 1,000,000 bytes.
const MAX_IDS_PER_QUERY = 5000;

/** Applies `operations` in one transaction. Must be called inside `database.write`. */
export async function commitOperations(
  database: Database,
  operations: readonly WriteOperation[],
): Promise<void> {
  const storedModels = await fetchStoredModels(database, operations);
  const snapshots = [...storedModels.values()].map(model => ({model, raw: {...model._raw}}));
  // Of several operations on one record, the last applies.
  const operationsByKey = new Map(
    operations.map(operation => [getRecordKey(operation.tableName, operation.id), operation]),
  );

  try {
    await database.batch(
      [...operationsByKey].flatMap(
        ([key, operation]) =>
          prepareModel(database.get(operation.tableName), storedModels.get(key), operation) ?? [],
      ),
    );
  } catch (error) {
    // WatermelonDB changes its cached models before the write and does not revert them after a failure.
    for (const {model, raw} of snapshots) {
      model._raw = raw;
      model._preparedState = null;
    }
    throw classifyWriteError(error);
  }
}

function getRecordKey(tableName: string, id: string): string {
  return `${tableName}/${id}`;
}

async function fetchStoredModels(
  database: Database,
  operations: readonly WriteOperation[],
): Promise<Map<string, Model>> {
  const modelsByKey = new Map<string, Model>();
  for (const [tableName, tableOperations] of groupBy(operations, operation => operation.tableName)) {
    for (let index = 0; index < tableOperations.length; index += MAX_IDS_PER_QUERY) {
      const ids = tableOperations.slice(index, index + MAX_IDS_PER_QUERY).map(operation => operation.id);
      const models = await database
        .get(tableName)
        .query(Q.where('id', Q.oneOf(ids)))
        .fetch();
      models.forEach(model => modelsByKey.set(getRecordKey(tableName, model.id), model));
    }
  }
  return modelsByKey;
}

function prepareModel(
  collection: Collection<Model>,
  storedModel: Model | undefined,
  {id, row}: WriteOperation,
): Model | null {
  if (row === null) return storedModel?.prepareDestroyPermanently() ?? null;
  if (!storedModel) return collection.prepareCreateFromDirtyRaw({...row, id});
  return storedModel.prepareUpdate(() => {
    Object.entries(row).forEach(([columnName, value]) => storedModel._setRaw(columnName, value));
  });
}
