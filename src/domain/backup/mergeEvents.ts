import {type FieldLayout, type LayoutItem, listItems} from '../field/fieldLayout';
import type {ScoutingEvent} from '../scouting/scoutingEvent';
import type {MarkedPoint} from '../scouting/scoutPoint';
import type {BackupData} from './backupData';
import {inferItemMatches, matchLayoutItems} from './matchLayoutItems';
import {createNameAllocator, mergeById} from './mergeRecords';
import {collectIds, type IdMap, indexById, translateId} from './recordIds';

interface EventMerge {
  events: ScoutingEvent[];
  /** The file's points, whose marks now name items of the merged layouts. */
  incomingPoints: MarkedPoint[];
}

export function mergeEvents(stored: BackupData, incoming: BackupData): EventMerge {
  const storedEventsById = indexById(stored.events);
  const earlierMatches = inferItemMatches(stored.points, incoming.points);
  const idMapsByEventId = new Map<string, IdMap>();
  const incomingEvents = incoming.events.map(event => {
    const storedEvent = storedEventsById.get(event.id);
    if (!storedEvent) return event;
    const idMap = matchLayoutItems(storedEvent.layout, event.layout, earlierMatches);
    idMapsByEventId.set(event.id, idMap);
    return {...event, layout: translateLayout(event.layout, idMap)};
  });

  return {
    events: mergeById(stored.events, incomingEvents, mergeEventVersions),
    incomingPoints: incoming.points.map(point => {
      const idMap = idMapsByEventId.get(point.eventId);
      return idMap ? translateMarks(point, idMap) : point;
    }),
  };
}

function translateLayout(layout: FieldLayout, idMap: IdMap): FieldLayout {
  const translateItem = <Item extends LayoutItem>(item: Item): Item => ({
    ...item,
    id: translateId(item.id, idMap),
    mirrorOf: translateId(item.mirrorOf, idMap),
  });
  return {
    ...layout,
    bunkers: layout.bunkers.map(translateItem),
    gaps: layout.gaps.map(translateItem),
    zones: layout.zones.map(translateItem),
  };
}

function translateMarks(point: MarkedPoint, idMap: IdMap): MarkedPoint {
  return {
    ...point,
    players: point.players.map(player => ({
      ...player,
      bunkerId: translateId(player.bunkerId, idMap),
      secondaryBunkerId: translateId(player.secondaryBunkerId, idMap),
      elimGapId: translateId(player.elimGapId, idMap),
    })),
    lanes: point.lanes.map(lane => ({...lane, targetId: translateId(lane.targetId, idMap)})),
  };
}

/** Returns the later version, plus the layout items that only the earlier one has. */
function mergeEventVersions(stored: ScoutingEvent, incoming: ScoutingEvent): ScoutingEvent {
  const [earlier, later] = incoming.updatedAt > stored.updatedAt ? [stored, incoming] : [incoming, stored];
  const layout = {
    ...later.layout,
    bunkers: addMissingItems(later.layout.bunkers, earlier.layout.bunkers),
    gaps: addMissingItems(later.layout.gaps, earlier.layout.gaps),
    zones: addMissingItems(later.layout.zones, earlier.layout.zones),
  };
  return listItems(layout).length === listItems(later.layout).length ? later : {...later, layout};
}

/** Keeps names unique and mirrors paired: a mirror whose source cannot take it becomes an item of its own. */
function addMissingItems<Item extends LayoutItem>(
  items: readonly Item[],
  otherItems: readonly Item[],
): Item[] {
  const itemIds = collectIds(items);
  const missingItems = otherItems.filter(item => !itemIds.has(item.id));
  const allocateName = createNameAllocator(items);
  const convertToSource = (item: Item): Item => ({...item, mirrorOf: null, name: allocateName(item.name)});

  const addedSources = missingItems.filter(item => item.mirrorOf === null).map(convertToSource);
  const mirroredIds = new Set(items.map(item => item.mirrorOf));
  const unpairedSources = indexById(
    [...items, ...addedSources].filter(item => item.mirrorOf === null && !mirroredIds.has(item.id)),
  );
  const addedMirrors = missingItems.flatMap(item => {
    if (item.mirrorOf === null) return [];
    const source = unpairedSources.get(item.mirrorOf);
    return [source ? {...item, name: source.name} : convertToSource(item)];
  });
  return [...items, ...addedSources, ...addedMirrors];
}
