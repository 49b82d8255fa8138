import type {StoredRecord} from './record';

/** Returns `record` with `changes`. `updatedAt` always grows, also if the clock was set back, because file import keeps the later record. */
export function reviseRecord<Entity extends StoredRecord>(
  record: Entity,
  changes: Partial<Entity>,
  nowMs: number,
): Entity {
  return {...record, ...changes, updatedAt: Math.max(nowMs, record.updatedAt + 1)};
}
