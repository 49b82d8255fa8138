import {classifyWriteError, StorageFullError} from './StorageFullError';

it.each([
  'database or disk is full',
  'code 13 SQLITE_FULL',
  'write failed: ENOSPC',
  'cannot rollback - no transaction is active',
])('classifies "%s" as storage full', message => {
  expect(classifyWriteError(new Error(message))).toBeInstanceOf(StorageFullError);
});

it('returns any other error unchanged', () => {
  const error = new Error('database is locked');

  expect(classifyWriteError(error)).toBe(error);
});
