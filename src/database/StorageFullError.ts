// After SQLITE_FULL, SQLite rolls back by itself, so the driver's own rollback can be the reported error.
const STORAGE_FULL_PATTERN = /disk is full|SQLITE_FULL|ENOSPC|cannot rollback - no transaction is active/i;

export class StorageFullError extends Error {
  constructor(driverError: unknown) {
    super(`The write failed because storage is full: ${String(driverError)}`);
    this.name = 'StorageFullError';
  }
}

/** Returns a StorageFullError if `error` reports a full disk, and `error` itself otherwise. */
export function classifyWriteError(error: unknown): unknown {
  return STORAGE_FULL_PATTERN.test(String(error)) ? new StorageFullError(error) : error;
}
