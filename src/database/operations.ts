import type {StoredRecord} from '../domain/record';
import type {Row, Table} from './Table';

export interface WriteOperation {
  tableName: string;
  id: string;
  /** Null deletes the record. */
  row: Row | null;
}

/** Inserts `record`, or replaces the stored record that has its id. */
export function prepareSave<Entity extends StoredRecord>(
  table: Table<Entity>,
  record: Entity,
): WriteOperation {
  return {tableName: table.name, id: record.id, row: table.toRow(record)};
}

/** Has no effect if no record has `id`. */
export function prepareDelete(table: Table<StoredRecord>, id: string): WriteOperation {
  return {tableName: table.name, id, row: null};
}
