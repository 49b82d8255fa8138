import SQLiteAdapter from '@nozbe/watermelondb/adapters/sqlite';
import logger from '@nozbe/watermelondb/utils/common/logger';

import {openDatabase} from '../src/database/openDatabase';

/** Opens or creates the SQLite file at `databasePath`, which must end in ".db". It also works outside Jest. */
export function openSqliteDatabase(databasePath) {
  logger.silence();
  return openDatabase(async options => new SQLiteAdapter({...options, dbName: databasePath}));
}
