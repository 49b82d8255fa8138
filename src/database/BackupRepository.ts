import {Q} from '@nozbe/watermelondb';
import type {Observable} from 'rxjs';

import {
  type BackupData,
  COLLECTION_NAMES,
  type CollectionName,
  createBackupData,
} from '../domain/backup/backupData';
import type {ExportScope} from '../domain/backup/backupFile';
import {diffRecords} from '../domain/backup/diffRecords';
import {assertNoIdCollisions, type ChildKind} from '../domain/backup/idCollisions';
import {createImportReport, type ImportReport} from '../domain/backup/importReport';
import {type MergeAnswers, mergeBackup} from '../domain/backup/mergeBackup';
import {listIds} from '../domain/backup/recordIds';
import type {StoredRecord} from '../domain/record';
import type {MarkedPoint} from '../domain/scouting/scoutPoint';
import type {AppDatabase} from './AppDatabase';
import {prepareInitialRecords} from './openDatabase';
import {prepareDelete, prepareSave, type WriteOperation} from './operations';
import {prepareDeleteMatching} from './prepareDeleteMatching';
import {TABLES} from './schema';
import {PointDraftRepository} from './scouting/PointDraftRepository';
import {attachMarks} from './scouting/pointQueries';
import type {Table} from './Table';
import {settingsTable} from './tables/appTables';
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

const COLLECTION_TABLES: Record<CollectionName, Table<StoredRecord>> = {
  settings: settingsTable,
  matches: matchRecordsTable,
  ruleSetPresets: ruleSetPresetsTable,
  leagueFormats: leagueFormatsTable,
  practicePoints: practicePointsTable,
  drillPresets: drillPresetsTable,
  drillSessions: drillSessionsTable,
  fields: fieldTemplatesTable,
  events: eventsTable,
  teams: teamsTable,
  games: gamesTable,
  points: scoutPointsTable,
  pointChoices: pointChoicesTable,
};

/** The clauses that select the records of each collection. An omitted collection is not read. */
type Selection = Partial<Record<CollectionName, Q.Clause[]>>;

function selectCollections(names: readonly CollectionName[]): Selection {
  return Object.fromEntries(names.map(name => [name, []]));
}

function selectEvents(eventIds: string[]): Selection {
  const childClauses = [Q.where('eventId', Q.oneOf(eventIds))];
  return {
    events: [Q.where('id', Q.oneOf(eventIds))],
    teams: childClauses,
    games: childClauses,
    points: childClauses,
    pointChoices: childClauses,
  };
}

function selectScope(scope: ExportScope): Selection {
  if (scope.kind === 'all') return selectCollections(COLLECTION_NAMES);
  return scope.kind === 'event' ? selectEvents([scope.id]) : {fields: [Q.where('id', scope.id)]};
}

function prepareTableChanges<Entity extends StoredRecord>(
  table: Table<Entity>,
  stored: readonly Entity[],
  merged: readonly Entity[],
): WriteOperation[] {
  const {added, updated, removed} = diffRecords(stored, merged);
  return [
    ...removed.map(record => prepareDelete(table, record.id)),
    ...[...added, ...updated].map(record => prepareSave(table, record)),
  ];
}

function prepareChanges(stored: BackupData, merged: BackupData): WriteOperation[] {
  const getPlayers = (point: MarkedPoint) => point.players;
  const getLanes = (point: MarkedPoint) => point.lanes;
  return [
    ...COLLECTION_NAMES.flatMap(name =>
      prepareTableChanges(COLLECTION_TABLES[name], stored[name], merged[name]),
    ),
    ...prepareTableChanges(
      playerMarksTable,
      stored.points.flatMap(getPlayers),
      merged.points.flatMap(getPlayers),
    ),
    ...prepareTableChanges(laneMarksTable, stored.points.flatMap(getLanes), merged.points.flatMap(getLanes)),
  ];
}

/** Reads and writes across all tables: export, import and "Delete all data". */
export class BackupRepository {
  private readonly pointDrafts: PointDraftRepository;

  constructor(private readonly database: AppDatabase) {
    this.pointDrafts = new PointDraftRepository(database);
  }

  observeRecordCounts(): Observable<Record<CollectionName, number>> {
    return this.database.observeQuery(Object.values(COLLECTION_TABLES), async () => {
      const entries = await Promise.all(
        COLLECTION_NAMES.map(async name => [name, await this.database.countRecords(COLLECTION_TABLES[name])]),
      );
      return Object.fromEntries(entries) as Record<CollectionName, number>;
    });
  }

  exportData(scope: ExportScope): Promise<BackupData> {
    return this.database.readConsistently(() => this.readSelection(selectScope(scope)));
  }

  /** Writes nothing. */
  async previewImport(incoming: BackupData): Promise<ImportReport> {
    const stored = await this.database.readConsistently(() => this.readAffectedData(incoming));
    return createImportReport(stored, incoming);
  }

  /** Merges inside the write, so that a record saved since the preview is not overwritten by an earlier edit. */
  importData(incoming: BackupData, answers: MergeAnswers): Promise<void> {
    return this.database.writeBatch(async () => {
      const stored = await this.readAffectedData(incoming);
      const merged = mergeBackup(stored, incoming, answers).data;
      const draftDeletions = diffRecords(stored.points, merged.points).removed.map(({id, gameId}) =>
        this.pointDrafts.prepareDeleteDraft({gameId, pointId: id}),
      );
      return [...prepareChanges(stored, merged), ...draftDeletions];
    });
  }

  /** Replaces every record and draft with the contents of a fresh install, in one batch. */
  deleteAllRecords(): Promise<void> {
    return this.database.writeBatch(async () => [
      ...(await prepareDeleteMatching(this.database, TABLES)),
      ...prepareInitialRecords(),
    ]);
  }

  private async readSelection(selection: Selection): Promise<BackupData> {
    const data = createBackupData();
    for (const name of COLLECTION_NAMES) {
      const clauses = selection[name];
      if (!clauses) continue;
      Object.assign(data, {[name]: await this.database.listRecords(COLLECTION_TABLES[name], ...clauses)});
    }
    const marksClause = Q.where('eventId', Q.oneOf(listIds(data.events)));
    return {...data, points: await attachMarks(this.database, data.points, marksClause)};
  }

  /** Reads the records that `incoming` can change, and rejects if it uses the ids of any others. */
  private async readAffectedData(incoming: BackupData): Promise<BackupData> {
    const stored = await this.readSelection({
      ...selectCollections(COLLECTION_NAMES.filter(name => incoming[name].length > 0)),
      ...selectEvents(listIds(incoming.events)),
    });
    if (incoming.teams.length > 0) assertNoIdCollisions(stored, incoming, await this.listChildIds());
    return stored;
  }

  private async listChildIds(): Promise<Record<ChildKind, string[]>> {
    return {
      teams: await this.database.listIds(teamsTable),
      games: await this.database.listIds(gamesTable),
      points: await this.database.listIds(scoutPointsTable),
      players: await this.database.listIds(playerMarksTable),
      lanes: await this.database.listIds(laneMarksTable),
    };
  }
}
