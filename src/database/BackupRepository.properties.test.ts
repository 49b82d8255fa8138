import fc from 'fast-check';

import {backupDataArbitrary, buildFullBackupData} from '../../test/backupArbitraries';
import {buildAnswers, buildFileText} from '../../test/backupBuilders';
import {createMutationArbitrary} from '../../test/fileMutations';
import {readAllTables} from '../../test/readAllTables';
import {createTestDatabase} from '../../test/TestStorage';
import {COLLECTION_NAMES} from '../domain/backup/backupData';
import {BackupError} from '../domain/backup/BackupError';
import {parseBackup} from '../domain/backup/parseBackup';
import {BackupRepository} from './BackupRepository';

const SEED = 20_270_313;

async function createRepository() {
  const {database} = await createTestDatabase();
  return {database, repository: new BackupRepository(database)};
}

async function replaceData(repository, data) {
  await repository.deleteAllRecords();
  await repository.importData(data, buildAnswers());
}

/** Keeps the incoming point of every conflict. */
async function importText(repository, text) {
  const {data} = await parseBackup(text);
  await repository.importData(
    data,
    buildAnswers(Object.fromEntries(data.points.map(point => [point.id, 'incoming']))),
  );
}

async function exportText(repository) {
  return buildFileText(await repository.exportData({kind: 'all'}), 'all');
}

it('restores every generated record from an export', async () => {
  const {repository} = await createRepository();

  await fc.assert(
    fc.asyncProperty(backupDataArbitrary, async data => {
      await replaceData(repository, data);
      const text = await exportText(repository);
      await repository.deleteAllRecords();

      await importText(repository, text);

      const restoredData = await repository.exportData({kind: 'all'});
      for (const name of COLLECTION_NAMES) {
        const userRecords = restoredData[name].filter(record => record.updatedAt > 0);
        expect(new Set(userRecords)).toEqual(new Set(data[name]));
      }
    }),
    {seed: SEED, numRuns: 60},
  );
});

it('imports a mutated file validly, or refuses it with nothing changed', async () => {
  const {database, repository} = await createRepository();
  const data = buildFullBackupData();
  // Every record of the file is a later edit, so that a mutated value is written.
  const laterText = buildFileText(data).replace(/"updatedAt":\d+/g, '"updatedAt":5000000000000');
  const outcomes = new Set();
  await repository.importData(data, buildAnswers());
  const originalTables = await readAllTables(database);

  await fc.assert(
    fc.asyncProperty(createMutationArbitrary(laterText), async text => {
      const error = await importText(repository, text).catch(importError => importError);

      outcomes.add(error?.code ?? 'imported');
      const tables = await readAllTables(database);
      if (error) {
        expect(error).toBeInstanceOf(BackupError);
        expect(tables).toEqual(originalTables);
      } else {
        const {points} = (await parseBackup(await exportText(repository))).data;
        expect(points.flatMap(point => [...point.players, ...point.lanes])).toHaveLength(
          tables.playerMarks.length + tables.laneMarks.length,
        );
        await replaceData(repository, data);
      }
    }),
    {seed: SEED, numRuns: 200},
  );
  expect([...outcomes]).toEqual(expect.arrayContaining(['imported', 'invalidJson', 'invalidRecord']));
});
