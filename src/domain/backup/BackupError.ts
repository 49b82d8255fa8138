export type BackupErrorCode =
  | 'tooLarge'
  | 'unreadable'
  | 'empty'
  | 'invalidJson'
  | 'unknownFormat'
  | 'newerVersion'
  | 'invalidRecord'
  | 'idCollision';

/** The reason why a file is refused. */
export class BackupError extends Error {
  constructor(
    readonly code: BackupErrorCode,
    /** The path and the fault of the offending value, if there is one. */
    readonly detail?: string,
  ) {
    super(detail === undefined ? code : `${code}: ${detail}`);
    this.name = 'BackupError';
  }
}
