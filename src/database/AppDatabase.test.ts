import {firstValueFrom, take, toArray} from 'rxjs';

import {createTestDatabase} from '../../test/TestStorage';
import {prepareDelete, prepareSave} from './operations';
import {StorageFullError} from './StorageFullError';
import {draftsTable, settingsTable} from './tables/appTables';

const STORED_DRAFT = {id: 'stored', updatedAt: 1, value: {text: `Łódź "A/B" <1> 🎯 ' ; --`}};
const EDITED_DRAFT = {id: 'stored', updatedAt: 2, value: 'edited'};
const NEW_DRAFT = {id: 'new', updatedAt: 3, value: null};

async function createDatabaseWithDraft() {
  const {database, storage} = await createTestDatabase();
  await database.writeBatch([prepareSave(draftsTable, STORED_DRAFT)]);
  return {database, storage};
}

it('returns a record as it was saved', async () => {
  const {database} = await createDatabaseWithDraft();

  expect(await database.findRecord(draftsTable, 'stored')).toEqual(STORED_DRAFT);
});

it('returns boolean columns as booleans', async () => {
  const {database} = await createTestDatabase();

  expect((await database.findRecord(settingsTable, 'settings')).darkMode).toBe(true);
});

it('applies the last of several operations on one record', async () => {
  const {database} = await createDatabaseWithDraft();

  await database.writeBatch([prepareDelete(draftsTable, 'stored'), prepareSave(draftsTable, EDITED_DRAFT)]);

  expect(await database.listRecords(draftsTable)).toEqual([EDITED_DRAFT]);
});

it('emits a new query result after a batch', async () => {
  const {database} = await createDatabaseWithDraft();
  const counts = firstValueFrom(
    database.observeQuery([draftsTable], () => database.countRecords(draftsTable)).pipe(take(2), toArray()),
  );

  await database.writeBatch([prepareSave(draftsTable, NEW_DRAFT)]);

  expect(await counts).toEqual([1, 2]);
});

describe.each([
  {
    kind: 'create',
    operation: prepareSave(draftsTable, NEW_DRAFT),
    expectedRecords: [STORED_DRAFT, NEW_DRAFT],
  },
  {kind: 'update', operation: prepareSave(draftsTable, EDITED_DRAFT), expectedRecords: [EDITED_DRAFT]},
  {kind: 'delete', operation: prepareDelete(draftsTable, 'stored'), expectedRecords: []},
])('$kind on a full disk', ({operation, expectedRecords}) => {
  async function failWrite() {
    const {database, storage} = await createDatabaseWithDraft();
    await storage.setFull(true);
    const error = await database.writeBatch([operation]).catch(writeError => writeError);
    return {database, storage, error};
  }

  it('throws StorageFullError', async () => {
    const {error} = await failWrite();

    expect(error).toBeInstanceOf(StorageFullError);
  });

  it('leaves the stored records unchanged', async () => {
    const {database} = await failWrite();

    expect(await database.listRecords(draftsTable)).toEqual([STORED_DRAFT]);
  });

  it('succeeds on retry once space is free', async () => {
    const {database, storage} = await failWrite();
    await storage.setFull(false);

    await database.writeBatch([operation]);

    expect(await database.listRecords(draftsTable)).toEqual(expectedRecords);
  });
});
