interface Identified {
  id: string;
}

/** Maps ids in a file to the ids that the same records have on this phone. */
export type IdMap = ReadonlyMap<string, string>;

/** Returns the stored ids that may be the same record as `record`, best first. `idMap` holds the matches so far. */
type CandidateFinder<Item> = (record: Item, idMap: IdMap) => readonly (string | undefined)[];

export function listIds(records: readonly Identified[] = []): string[] {
  return records.map(record => record.id);
}

export function collectIds(records: readonly Identified[]): Set<string> {
  return new Set(listIds(records));
}

export function indexById<Item extends Identified>(records: readonly Item[]): Map<string, Item> {
  return new Map(records.map(record => [record.id, record]));
}

export function translateId<Id extends string | null>(id: Id, idMap: IdMap): Id | string {
  return id === null ? id : (idMap.get(id) ?? id);
}

/** Pairs incoming records with stored ones, one to one: first by id, and then with each of `finders` in order. */
export function matchIds<Item extends Identified>(
  stored: readonly Item[],
  incoming: readonly Item[],
  finders: readonly CandidateFinder<Item>[],
): IdMap {
  const findSameId: CandidateFinder<Item> = record => [record.id];
  const unmatchedIds = collectIds(stored);
  const idMap = new Map<string, string>();
  for (const findCandidates of [findSameId, ...finders]) {
    for (const record of incoming.filter(({id}) => !idMap.has(id))) {
      const storedId = findCandidates(record, idMap).find(id => id !== undefined && unmatchedIds.has(id));
      if (storedId === undefined) continue;
      idMap.set(record.id, storedId);
      unmatchedIds.delete(storedId);
    }
  }
  return idMap;
}
