import {appSchema} from '@nozbe/watermelondb';
import {schemaMigrations} from '@nozbe/watermelondb/Schema/migrations';

import type {StoredRecord} from '../domain/record';
import type {Table} from './Table';
import {draftsTable, settingsTable} from './tables/appTables';
import {pointChoicesTable} from './tables/backupTables';
import {drillPresetsTable, drillSessionsTable} from './tables/drillTables';
import {fieldTemplatesTable} from './tables/fieldTables';
import {leagueFormatsTable, matchRecordsTable, ruleSetPresetsTable} from './tables/matchTables';
import {practicePointsTable} from './tables/practiceTables';
import {
  eventsTable,
  gamesTable,
  laneMarksTable,
  playerMarksTable,
  scoutPointsTable,
  teamsTable,
} from './tables/scoutingTables';

export const TABLES: readonly Table<StoredRecord>[] = [
  settingsTable,
  draftsTable,
  matchRecordsTable,
  ruleSetPresetsTable,
  leagueFormatsTable,
  practicePointsTable,
  drillPresetsTable,
  drillSessionsTable,
  fieldTemplatesTable,
  eventsTable,
  teamsTable,
  gamesTable,
  scoutPointsTable,
  playerMarksTable,
  laneMarksTable,
  pointChoicesTable,
];

export const schema = appSchema({version: 1, tables: TABLES.map(table => table.schema)});

// WatermelonDB erases a database that it cannot migrate: every version above 1 needs an entry.
export const migrations = schemaMigrations({migrations: []});
