import type {StoredRecord} from '../record';
import {type BackupData, type CollectionName, mapCollections} from './backupData';
import {diffRecords} from './diffRecords';
import {type GameConflicts, mergeBackup, NO_ANSWERS} from './mergeBackup';

export interface CollectionCounts {
  fileCount: number;
  addedCount: number;
  updatedCount: number;
  /** Stored teams that merge into another of the same name. */
  mergedCount: number;
  /** Incoming points whose number a stored point has. */
  conflictCount: number;
}

/** What an import would change. */
export interface ImportReport {
  counts: Record<CollectionName, CollectionCounts>;
  conflictingGames: GameConflicts[];
}

export function createImportReport(stored: BackupData, incoming: BackupData): ImportReport {
  const {data, conflictingGames} = mergeBackup(stored, incoming, NO_ANSWERS);
  const counts = mapCollections(name => {
    const {added, updated, removed} = diffRecords<StoredRecord>(stored[name], data[name]);
    return {
      fileCount: incoming[name].length,
      addedCount: added.length,
      updatedCount: updated.length,
      mergedCount: removed.length,
      conflictCount: name === 'points' ? conflictingGames.flatMap(game => game.conflicts).length : 0,
    };
  });
  return {counts, conflictingGames};
}

export function hasChanges({
  addedCount,
  updatedCount,
  mergedCount,
  conflictCount,
}: CollectionCounts): boolean {
  return addedCount + updatedCount + mergedCount + conflictCount > 0;
}

export function isUpToDate({counts}: ImportReport): boolean {
  return !Object.values(counts).some(hasChanges);
}
