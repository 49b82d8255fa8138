import {buildFullBackupData} from '../../test/backupArbitraries';
import {buildAnswers, buildEventData, buildPoint} from '../../test/backupBuilders';
import {createTestServices} from '../../test/createTestServices';
import {XBALL_PRO} from '../../test/matchBuilders';
import {readAllTables} from '../../test/readAllTables';
import {createTestDatabase} from '../../test/TestStorage';
import {BackupRepository} from './BackupRepository';
import {DraftRepository} from './DraftRepository';
import {DrillPresetRepository} from './DrillPresetRepository';
import {DrillSessionRepository} from './DrillSessionRepository';
import {FieldRepository} from './FieldRepository';
import {MatchRepository} from './MatchRepository';
import {MatchSetupRepository} from './MatchSetupRepository';
import {PracticeRepository} from './PracticeRepository';
import {EventRepository} from './scouting/EventRepository';
import {PointDraftRepository} from './scouting/PointDraftRepository';
import {PointRepository} from './scouting/PointRepository';
import {SettingsRepository} from './SettingsRepository';
import {StorageFullError} from './StorageFullError';

const DATA = buildFullBackupData();
const {
  settings: [settings],
  matches: [match],
  ruleSetPresets: [ruleSetPreset],
  leagueFormats: [leagueFormat],
  practicePoints: [practicePoint],
  drillPresets: [drillPreset],
  drillSessions: [drillSession],
  fields: [field],
  events: [event],
  teams: [team],
  games: [game],
  points: [point],
} = DATA;
const POINT_DRAFT = {gameId: point.gameId, pointId: point.id, entry: point};

const createCopy = record => ({...record, id: 'copy'});
const createEdit = record => ({...record, updatedAt: record.updatedAt + 1});

/** Each row holds a repository, its method, the kind of change and the arguments. */
const WRITES = [
  ['settingsRepository', 'saveSettings', 'edit', [createEdit(settings)]],
  ['draftRepository', 'saveDraft', 'edit', ['edited']],
  ['draftRepository', 'deleteDraft', 'delete', []],
  ['matchRepository', 'saveMatch', 'create', [createCopy(match)]],
  ['matchRepository', 'saveMatch', 'edit', [createEdit(match)]],
  ['matchRepository', 'deleteMatch', 'delete', [match.id]],
  ['matchSetupRepository', 'saveLastSetup', 'create', [XBALL_PRO]],
  ['matchSetupRepository', 'savePreset', 'create', [{...ruleSetPreset, mode: 'duel'}]],
  ['matchSetupRepository', 'savePreset', 'edit', [createEdit(ruleSetPreset)]],
  ['matchSetupRepository', 'deletePreset', 'delete', [ruleSetPreset]],
  ['matchSetupRepository', 'saveFormat', 'create', [createCopy(leagueFormat)]],
  ['matchSetupRepository', 'saveFormat', 'edit', [createEdit(leagueFormat)]],
  ['matchSetupRepository', 'deleteFormat', 'delete', [leagueFormat.id]],
  ['practiceRepository', 'savePoint', 'create', [createCopy(practicePoint)]],
  ['practiceRepository', 'savePoint', 'edit', [createEdit(practicePoint)]],
  ['practiceRepository', 'deletePoint', 'delete', [practicePoint.id]],
  ['practiceRepository', 'saveTimeLimit', 'create', [60_000]],
  ['drillPresetRepository', 'savePresets', 'create', [[createCopy(drillPreset)]]],
  ['drillPresetRepository', 'savePresets', 'edit', [[createEdit(drillPreset)]]],
  ['drillPresetRepository', 'deletePreset', 'delete', [drillPreset.id]],
  ['drillSessionRepository', 'saveSession', 'create', [createCopy(drillSession)]],
  ['drillSessionRepository', 'saveSession', 'edit', [createEdit(drillSession)]],
  ['drillSessionRepository', 'deleteSession', 'delete', [drillSession.id]],
  ['fieldRepository', 'saveTemplate', 'create', [createCopy(field)]],
  ['fieldRepository', 'saveTemplate', 'edit', [createEdit(field)]],
  ['fieldRepository', 'deleteTemplate', 'delete', [field.id]],
  ['eventRepository', 'saveEvent', 'create', [createCopy(event)]],
  ['eventRepository', 'saveEvent', 'edit', [createEdit(event)]],
  ['eventRepository', 'deleteEvent', 'delete', [point.eventId]],
  ['eventRepository', 'saveTeam', 'create', [createCopy(team)]],
  ['eventRepository', 'saveTeam', 'edit', [createEdit(team)]],
  ['eventRepository', 'deleteTeam', 'delete', [game.teamId]],
  ['eventRepository', 'saveGame', 'create', [{...createCopy(game), teamId: 'copy'}, createCopy(team)]],
  ['eventRepository', 'saveGame', 'edit', [createEdit(game), team]],
  ['eventRepository', 'deleteGame', 'delete', [point.gameId]],
  ['pointRepository', 'savePoint', 'create', [buildPoint('new', {lanes: [{}]}), POINT_DRAFT]],
  ['pointRepository', 'savePoint', 'edit', [createEdit(point), POINT_DRAFT]],
  ['pointRepository', 'deletePoint', 'delete', [point]],
  ['pointDraftRepository', 'saveDraft', 'create', [{...POINT_DRAFT, pointId: null}]],
  ['pointDraftRepository', 'deleteDraft', 'delete', [POINT_DRAFT]],
  [
    'backupRepository',
    'importData',
    'create',
    [buildEventData({points: [buildPoint('new')]}), buildAnswers()],
  ],
  ['backupRepository', 'deleteAllRecords', 'delete', []],
];

/** Returns every repository of the app, on a database with records in each table. */
async function createRepositories() {
  const {database, storage} = await createTestDatabase();
  const pointDraftRepository = new PointDraftRepository(database);
  const repositories = {
    settingsRepository: new SettingsRepository(database),
    draftRepository: new DraftRepository(database, 'draft'),
    matchRepository: new MatchRepository(database),
    matchSetupRepository: new MatchSetupRepository(database),
    practiceRepository: new PracticeRepository(database),
    drillPresetRepository: new DrillPresetRepository(database),
    drillSessionRepository: new DrillSessionRepository(database),
    fieldRepository: new FieldRepository(database),
    eventRepository: new EventRepository(database, pointDraftRepository),
    pointRepository: new PointRepository(database, pointDraftRepository),
    pointDraftRepository,
    backupRepository: new BackupRepository(database),
  };
  await repositories.backupRepository.importData(DATA, buildAnswers());
  await repositories.draftRepository.saveDraft('stored');
  await pointDraftRepository.saveDraft(POINT_DRAFT);
  return {database, storage, repositories};
}

it('covers every write method of every repository', async () => {
  const {repositories} = await createRepositories();
  const writeMethods = Object.entries({...(await createTestServices()), ...repositories})
    .filter(([name]) => name.endsWith('Repository'))
    .flatMap(([name, repository]) =>
      Object.getOwnPropertyNames(Object.getPrototypeOf(repository))
        .filter(methodName => /^(save|delete|import|update|rename|restore)/.test(methodName))
        .map(methodName => `${name}.${methodName}`),
    );

  expect(new Set(WRITES.map(([name, methodName]) => `${name}.${methodName}`))).toEqual(new Set(writeMethods));
});

describe.each(WRITES)('%s.%s (%s) on a full disk', (repositoryName, methodName, _kind, args) => {
  let error, originalTables, tablesAfterFailure, tablesAfterRetry, expectedTables;

  beforeAll(async () => {
    const reference = await createRepositories();
    await reference.repositories[repositoryName][methodName](...args);
    expectedTables = await readAllTables(reference.database);

    const {database, storage, repositories} = await createRepositories();
    const runWrite = () => repositories[repositoryName][methodName](...args);
    originalTables = await readAllTables(database);
    await storage.setFull(true);
    error = await runWrite().catch(writeError => writeError);
    tablesAfterFailure = await readAllTables(database);
    await storage.setFull(false);
    await runWrite();
    tablesAfterRetry = await readAllTables(database);
  });

  it('throws StorageFullError', () => {
    expect(error).toBeInstanceOf(StorageFullError);
  });

  it('changes no record', () => {
    expect(tablesAfterFailure).toEqual(originalTables);
  });

  it('applies the whole change on retry', () => {
    expect(tablesAfterRetry).toEqual(expectedTables);
    expect(tablesAfterRetry).not.toEqual(originalTables);
  });
});
