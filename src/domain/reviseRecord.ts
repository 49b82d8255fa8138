import type {StoredRecord} from './record';

/** Returns the `updatedAt` of an edit. It grows also if the clock was set back, because an import keeps the later record. */
export function getRevisionTime(record: StoredRecord, nowMs: number): number {
  return Math.max(nowMs, record.updatedAt + 1);
}

/** Returns `record` with `changes`. If no value changes, `updatedAt` stays, so that it outranks no real edit in an import. */
export function reviseRecord<Entity extends StoredRecord>(
  record: Entity,
  changes: Partial<Entity>,
  nowMs: number,
): Entity {
  const revision = {...record, ...changes};
  // Records are JSON data, and the spread keeps the order of their keys.
  const isChanged = JSON.stringify(revision) !== JSON.stringify(record);
  return isChanged ? {...revision, updatedAt: getRevisionTime(record, nowMs)} : record;
}
