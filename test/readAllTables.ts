import {Q} from '@nozbe/watermelondb';

import {TABLES} from '../src/database/schema';

/** Returns every stored record, by table name and in id order. */
export async function readAllTables(database) {
  const entries = await Promise.all(
    TABLES.map(async table => [table.name, await database.listRecords(table, Q.sortBy('id'))]),
  );
  return Object.fromEntries(entries);
}
