import {createFileName} from '../text/fileName';
import {toLocalDate} from '../time/localDate';
import type {BackupData} from './backupData';
import {BackupError} from './BackupError';

export const FORMAT_NAME = 'paintball-tournament-timer';
export const FORMAT_VERSION = 1;
export const MAX_FILE_SIZE_MB = 50;
export const BACKUP_KINDS = ['all', 'event', 'field'] as const;

export type ExportScope = {kind: 'all'} | {kind: 'event' | 'field'; id: string};

export interface Backup {
  /** Labels the file. It has no effect on the import. */
  kind: (typeof BACKUP_KINDS)[number];
  exportedAt: number;
  data: BackupData;
}

export function assertFileSize(sizeBytes: number): void {
  if (sizeBytes > MAX_FILE_SIZE_MB * 1_000_000) throw new BackupError('tooLarge');
}

/** Returns an upper bound: a UTF-16 code unit outside ASCII takes at most 3 bytes in UTF-8. */
export function estimateSizeBytes(text: string): number {
  const nonAsciiRuns = text.match(/[\u0080-\uffff]+/g) ?? [];
  return text.length + 2 * nonAsciiRuns.join('').length;
}

/** Throws BackupError "tooLarge" instead of returning a file that an import would refuse. */
export function serializeBackup({kind, exportedAt, data}: Backup): string {
  // JSON.stringify omits undefined properties.
  const omitParentIds = (mark: object): object => ({...mark, eventId: undefined, pointId: undefined});
  const points = data.points.map(point => ({
    ...point,
    players: point.players.map(omitParentIds),
    lanes: point.lanes.map(omitParentIds),
  }));
  const json = JSON.stringify({
    format: FORMAT_NAME,
    version: FORMAT_VERSION,
    kind,
    exportedAt,
    data: {...data, points},
  });
  assertFileSize(estimateSizeBytes(json));
  return json;
}

/** Returns the event or field of a file of that kind, and undefined for a full backup. */
export function findBackupSubject({kind, data}: Backup): BackupData['events' | 'fields'][number] | undefined {
  if (kind === 'all') return undefined;
  return kind === 'event' ? data.events[0] : data.fields[0];
}

export function createBackupFileName(backup: Backup): string {
  const subject = findBackupSubject(backup);
  const nameParts = subject ? [backup.kind, subject.name] : ['backup'];
  return createFileName(['paintball', ...nameParts, toLocalDate(backup.exportedAt)], 'json');
}
