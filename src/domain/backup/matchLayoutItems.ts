import type {FieldLayout, LayoutItem} from '../field/fieldLayout';
import {METERS_PER_FOOT, toMeters} from '../field/fieldSize';
import {getDistance} from '../field/geometry';
import {getItemCenter} from '../field/itemGeometry';
import {createMirrorIdMap} from '../field/mirroring';
import {groupBy} from '../groupBy';
import type {MarkedPoint} from '../scouting/scoutPoint';
import {normalizeName} from '../text/names';
import {type IdMap, indexById, listIds, matchIds} from './recordIds';

const MAX_MATCH_DISTANCE_M = 10 * METERS_PER_FOOT;

/** Maps "<mark id>/<property>" to the id of the layout item that the property names. */
function mapItemReferences({players, lanes}: MarkedPoint): Map<string, string | null> {
  const itemIds = new Map<string, string | null>(lanes.map(lane => [`${lane.id}/targetId`, lane.targetId]));
  for (const property of ['bunkerId', 'secondaryBunkerId', 'elimGapId'] as const) {
    players.forEach(player => itemIds.set(`${player.id}/${property}`, player[property]));
  }
  return itemIds;
}

/** Recovers the item matches of earlier imports from the points that both sides hold in the same version. */
export function inferItemMatches(stored: readonly MarkedPoint[], incoming: readonly MarkedPoint[]): IdMap {
  const storedById = indexById(stored);
  const idMap = new Map<string, string>();
  for (const point of incoming) {
    const storedPoint = storedById.get(point.id);
    if (storedPoint?.updatedAt !== point.updatedAt) continue;
    const storedItemIds = mapItemReferences(storedPoint);
    for (const [reference, itemId] of mapItemReferences(point)) {
      const storedItemId = storedItemIds.get(reference);
      if (itemId && storedItemId) idMap.set(itemId, storedItemId);
    }
  }
  return idMap;
}

/** Pairs the items that two scouts added separately: those of one kind and name, within 10 ft of each other. */
export function matchLayoutItems(stored: FieldLayout, incoming: FieldLayout, earlierMatches: IdMap): IdMap {
  const storedCounterparts = createMirrorIdMap(stored);
  const incomingCounterparts = createMirrorIdMap(incoming);
  const getCenterInMeters = (item: LayoutItem) => toMeters(stored, getItemCenter(item));
  const isNear = (first: LayoutItem, second: LayoutItem) =>
    getDistance(getCenterInMeters(first), getCenterInMeters(second)) <= MAX_MATCH_DISTANCE_M;

  function matchItems(storedItems: readonly LayoutItem[], incomingItems: readonly LayoutItem[]): IdMap {
    const storedByName = groupBy(storedItems, item => normalizeName(item.name));
    const findEarlierMatch = (item: LayoutItem) => [earlierMatches.get(item.id)];
    const findByNameAndPosition = (item: LayoutItem) =>
      listIds(storedByName.get(normalizeName(item.name))?.filter(other => isNear(item, other)));
    const findByCounterpart = (item: LayoutItem, idMap: IdMap) => {
      const counterpartId = incomingCounterparts.get(item.id);
      const matchedId = counterpartId && idMap.get(counterpartId);
      return matchedId ? [storedCounterparts.get(matchedId)] : [];
    };
    return matchIds(storedItems, incomingItems, [findEarlierMatch, findByNameAndPosition, findByCounterpart]);
  }

  return new Map([
    ...matchItems(stored.bunkers, incoming.bunkers),
    ...matchItems(stored.gaps, incoming.gaps),
    ...matchItems(stored.zones, incoming.zones),
  ]);
}
