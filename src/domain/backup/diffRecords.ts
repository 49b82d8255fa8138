import type {StoredRecord} from '../record';
import {collectIds} from './recordIds';

interface RecordChanges<Entity> {
  added: Entity[];
  updated: Entity[];
  removed: Entity[];
}

/** Compares by object identity, which a merge preserves for unchanged records. */
export function diffRecords<Entity extends StoredRecord>(
  stored: readonly Entity[],
  merged: readonly Entity[],
): RecordChanges<Entity> {
  const storedRecords = new Set(stored);
  const storedIds = collectIds(stored);
  const mergedIds = collectIds(merged);
  return {
    added: merged.filter(record => !storedIds.has(record.id)),
    updated: merged.filter(record => storedIds.has(record.id) && !storedRecords.has(record)),
    removed: stored.filter(record => !mergedIds.has(record.id)),
  };
}
