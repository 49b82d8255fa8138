import {prepareDataset} from '../../dev/datasets/prepareDataset';
import {buildFullBackupData} from '../../test/backupArbitraries';
import {
  buildAnswers,
  buildEvent,
  buildEventData,
  buildFileText,
  buildGame,
  buildLayout,
  buildPoint,
  buildTeam,
} from '../../test/backupBuilders';
import {START_WALL_TIME_MS} from '../../test/FakeClock';
import {readAllTables} from '../../test/readAllTables';
import {createTestDatabase} from '../../test/TestStorage';
import {createBackupData} from '../domain/backup/backupData';
import {parseBackup} from '../domain/backup/parseBackup';
import {createBuiltInFieldTemplates} from '../domain/field/builtInFieldTemplates';
import {BackupRepository} from './BackupRepository';
import {DraftRepository} from './DraftRepository';
import {PointDraftRepository} from './scouting/PointDraftRepository';

const EVENT_DATA = buildEventData({points: [buildPoint('stored', {players: [{}, {}], lanes: [{}]})]});

async function createPhone(data = createBackupData()) {
  const {database} = await createTestDatabase();
  const repository = new BackupRepository(database);
  await repository.importData(data, buildAnswers());
  return {database, repository, readTables: () => readAllTables(database)};
}

async function transferBackup(source, target) {
  const text = buildFileText(await source.repository.exportData({kind: 'all'}));
  await target.repository.importData((await parseBackup(text)).data, buildAnswers());
}

describe('a full backup', () => {
  it.each([1, 2])('reproduces the sample season in an empty app after %d imports', async importCount => {
    const [source, target] = [await createPhone(), await createPhone()];
    await source.database.writeBatch(prepareDataset('sample', START_WALL_TIME_MS));

    for (let index = 0; index < importCount; index++) await transferBackup(source, target);

    expect(await target.readTables()).toEqual(await source.readTables());
  });

  it('fills every table except drafts', async () => {
    const [source, target] = [await createPhone(buildFullBackupData()), await createPhone()];
    await new DraftRepository(source.database, 'draft').saveDraft('unsaved');

    await transferBackup(source, target);

    const tables = await target.readTables();
    expect(Object.keys(tables).filter(name => tables[name].length === 0)).toEqual(['drafts']);
  });

  it('replaces a built-in field of a fresh install with its edited version', async () => {
    const editedField = {...createBuiltInFieldTemplates()[0], updatedAt: 1, layout: buildLayout()};
    const [source, target] = [
      await createPhone(createBackupData({fields: [editedField]})),
      await createPhone(),
    ];

    await transferBackup(source, target);

    expect((await target.readTables()).fieldTemplates).toContainEqual(editedField);
  });

  it('of a fresh install changes nothing on a used phone', async () => {
    const target = await createPhone(buildFullBackupData());
    const originalTables = await target.readTables();

    await transferBackup(await createPhone(), target);

    expect(await target.readTables()).toEqual(originalTables);
  });
});

it('exports one event without any other record', async () => {
  const {repository} = await createPhone(buildFullBackupData());
  await repository.importData(EVENT_DATA, buildAnswers());

  expect(await repository.exportData({kind: 'event', id: 'event'})).toEqual(EVENT_DATA);
});

it('exports one field without any other record', async () => {
  const {repository} = await createPhone(EVENT_DATA);
  const [field] = createBuiltInFieldTemplates();

  expect(await repository.exportData({kind: 'field', id: field.id})).toEqual(
    createBackupData({fields: [field]}),
  );
});

describe('previewImport', () => {
  const incoming = buildEventData({
    teams: [buildTeam({updatedAt: 2})],
    points: [buildPoint('a'), buildPoint('b', {number: 2})],
  });

  it('counts new, updated and conflicting records', async () => {
    const {repository} = await createPhone(EVENT_DATA);

    expect((await repository.previewImport(incoming)).counts).toMatchObject({
      events: {fileCount: 1, addedCount: 0, updatedCount: 0},
      teams: {fileCount: 1, addedCount: 0, updatedCount: 1},
      points: {fileCount: 2, addedCount: 1, conflictCount: 1},
    });
  });

  it('writes nothing', async () => {
    const {repository, readTables} = await createPhone(EVENT_DATA);
    const originalTables = await readTables();

    await repository.previewImport(incoming);

    expect(await readTables()).toEqual(originalTables);
  });
});

it.each([
  ['a later edit', buildPoint('stored', {updatedAt: 2})],
  ['the winner of a conflict', buildPoint('incoming')],
])('deletes the marks of a point that %s replaces', async (_description, point) => {
  const {repository, readTables} = await createPhone(EVENT_DATA);

  await repository.importData(buildEventData({points: [point]}), buildAnswers({incoming: 'incoming'}));

  expect(await readTables()).toMatchObject({playerMarks: point.players, laneMarks: []});
});

it('deletes the draft of a point that loses a conflict', async () => {
  const {database, repository, readTables} = await createPhone(EVENT_DATA);
  await new PointDraftRepository(database).saveDraft({
    gameId: 'game',
    pointId: 'stored',
    entry: EVENT_DATA.points[0],
  });

  await repository.importData(
    buildEventData({points: [buildPoint('incoming')]}),
    buildAnswers({incoming: 'incoming'}),
  );

  expect((await readTables()).drafts).toEqual([]);
});

it('stores the answer to a conflict', async () => {
  const {repository} = await createPhone(EVENT_DATA);
  const incoming = buildEventData({points: [buildPoint('incoming')]});

  await repository.importData(incoming, buildAnswers({incoming: 'stored'}));

  expect((await repository.previewImport(incoming)).conflictingGames).toEqual([]);
});

it.each([
  [
    'a team of another event',
    buildEventData({events: [buildEvent({id: 'copy'})], teams: [buildTeam({eventId: 'copy'})], games: []}),
  ],
  [
    'a game of another event',
    buildEventData({
      events: [buildEvent({id: 'copy'})],
      teams: [buildTeam({id: 'copy', eventId: 'copy'})],
      games: [buildGame({eventId: 'copy', teamId: 'copy'})],
    }),
  ],
  [
    'a mark of another point',
    buildEventData({points: [buildPoint('copy', {number: 2, players: [{id: 'stored-player-0'}]})]}),
  ],
])('refuses a file that uses the id of %s', async (_description, incoming) => {
  const {repository} = await createPhone(EVENT_DATA);

  await expect(repository.importData(incoming, buildAnswers())).rejects.toMatchObject({code: 'idCollision'});
});

it('leaves the records of a fresh install after deleteAllRecords', async () => {
  const {database, repository, readTables} = await createPhone(buildFullBackupData());
  await new DraftRepository(database, 'draft').saveDraft('unsaved');

  await repository.deleteAllRecords();

  expect(await readTables()).toEqual(await (await createPhone()).readTables());
});
