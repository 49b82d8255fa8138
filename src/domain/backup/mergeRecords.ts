import type {StoredRecord} from '../record';
import {normalizeName} from '../text/names';
import {indexById} from './recordIds';

/** On equal edit times the stored version stays, so a repeated import writes nothing. */
function pickLaterEdit<Entity extends StoredRecord>(stored: Entity, incoming: Entity): Entity {
  return incoming.updatedAt > stored.updatedAt ? incoming : stored;
}

/** Returns the union of both lists. A stored record that does not change keeps its object identity. */
export function mergeById<Entity extends StoredRecord>(
  stored: readonly Entity[],
  incoming: readonly Entity[],
  mergeVersions: (stored: Entity, incoming: Entity) => Entity = pickLaterEdit,
): Entity[] {
  const recordsById = indexById(stored);
  for (const record of incoming) {
    const storedRecord = recordsById.get(record.id);
    recordsById.set(record.id, storedRecord ? mergeVersions(storedRecord, record) : record);
  }
  return [...recordsById.values()];
}

/** Returns a function that reserves a name, with a suffix such as " (2)" if it is in use. */
export function createNameAllocator(namedRecords: readonly {name: string}[]): (name: string) => string {
  const usedNames = new Set(namedRecords.map(record => normalizeName(record.name)));
  const nextSuffixes = new Map<string, number>();
  return name => {
    const nameKey = normalizeName(name);
    let suffix = nextSuffixes.get(nameKey) ?? 2;
    let uniqueName = name;
    while (usedNames.has(normalizeName(uniqueName))) {
      uniqueName = `${name} (${suffix})`;
      suffix++;
    }
    nextSuffixes.set(nameKey, suffix);
    usedNames.add(normalizeName(uniqueName));
    return uniqueName;
  };
}

/** Merges by id, and renames each incoming record whose name another record has. */
export function mergeWithUniqueNames<Entity extends StoredRecord & {name: string}>(
  stored: readonly Entity[],
  incoming: readonly Entity[],
): Entity[] {
  const storedRecords = new Set(stored);
  const records = mergeById(stored, incoming);
  const allocateName = createNameAllocator(records.filter(record => storedRecords.has(record)));
  return records.map(record =>
    storedRecords.has(record) ? record : {...record, name: allocateName(record.name)},
  );
}
