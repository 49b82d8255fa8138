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
  const isChanged = Object.entries(changes).some(([key, value]) => value !== record[key as keyof Entity]);
  return isChanged ? {...record, ...changes, updatedAt: getRevisionTime(record, nowMs)} : record;
}
