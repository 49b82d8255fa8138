import {type TableSchema, tableSchema} from '@nozbe/watermelondb';

import type {StoredRecord} from '../domain/record';

interface Column {
  /** A "json" column stores its value as JSON text. */
  type: 'string' | 'number' | 'boolean' | 'json';
  isOptional?: boolean;
  isIndexed?: boolean;
}

export type Row = Record<string, string | number | boolean | null>;

/** Maps one entity to one table. Columns have the names of the entity's properties. */
export interface Table<Entity extends StoredRecord> {
  name: string;
  schema: TableSchema;
  toRow(record: Entity): Row;
  toRecord(row: Row): Entity;
}

export function defineTable<Entity extends StoredRecord>(
  name: string,
  entityColumns: Record<Exclude<keyof Entity, keyof StoredRecord>, Column>,
): Table<Entity> {
  const columns = Object.entries<Column>({...entityColumns, updatedAt: {type: 'number'}}).map(
    ([columnName, column]) => ({...column, name: columnName}),
  );

  return {
    name,
    schema: tableSchema({
      name,
      columns: columns.map(column => ({...column, type: column.type === 'json' ? 'string' : column.type})),
    }),
    toRow(record) {
      const row: Record<string, unknown> = {};
      for (const column of columns) {
        const value = record[column.name as keyof Entity];
        row[column.name] = column.type === 'json' ? JSON.stringify(value) : value;
      }
      return row as Row;
    },
    toRecord(row) {
      const record: Record<string, unknown> = {id: row.id};
      for (const column of columns) {
        record[column.name] = decodeValue(column, row[column.name]);
      }
      return record as Entity;
    },
  };
}

function decodeValue(column: Column, value: unknown): unknown {
  if (column.type === 'json') return JSON.parse(String(value));
  // SQLite returns booleans as 0 and 1.
  if (column.type === 'boolean') return Boolean(value);
  return value ?? null;
}
