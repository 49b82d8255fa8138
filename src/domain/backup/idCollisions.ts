import type {BackupData} from './backupData';
import {BackupError} from './BackupError';

const CHILD_KINDS = ['teams', 'games', 'points', 'players', 'lanes'] as const;

export type ChildKind = (typeof CHILD_KINDS)[number];

/** Maps each id to that of the record's point if it is a mark, and of its event otherwise. */
function mapParentIds(data: BackupData, kind: ChildKind): Map<string, string> {
  const parentIds = new Map<string, string>();
  if (kind === 'players' || kind === 'lanes') {
    data.points.forEach(point => point[kind].forEach(mark => parentIds.set(mark.id, point.id)));
  } else {
    data[kind].forEach(record => parentIds.set(record.id, record.eventId));
  }
  return parentIds;
}

/**
 * Throws BackupError "idCollision" if saving `incoming` would move a record out of another event or point.
 * `stored` holds the events that `incoming` names, and `storedIds` the ids in all events.
 */
export function assertNoIdCollisions(
  stored: BackupData,
  incoming: BackupData,
  storedIds: Record<ChildKind, readonly string[]>,
): void {
  for (const kind of CHILD_KINDS) {
    const storedParentIds = mapParentIds(stored, kind);
    const incomingParentIds = mapParentIds(incoming, kind);
    const collidingId = storedIds[kind].find(
      id => incomingParentIds.has(id) && incomingParentIds.get(id) !== storedParentIds.get(id),
    );
    if (collidingId) throw new BackupError('idCollision', `${kind}: id "${collidingId}" has another parent`);
  }
}
