import {
  type FieldEnd,
  type FieldLayout,
  type FieldPosition,
  isZone,
  type LayoutItem,
  listItems,
} from '../field/fieldLayout';
import {listZonesAt} from '../field/hitTesting';
import {getItemCenter} from '../field/itemGeometry';
import {createMirrorIdMap, formatItemName, getItemHalf, isInFarHalf} from '../field/mirroring';
import type {Subject} from './statistic';

/** A bunker, gap or zone as the scouted team sees it. A source and its mirror resolve to one object. */
export interface ResolvedItem extends Subject {
  /** The item to draw, on a field whose near end is the left one. */
  item: LayoutItem;
  /** True for a zone in the opposing half. */
  isFarZone: boolean;
  /** Distance from the team's own end line, 0-1. */
  depth: number;
}

interface ResolvedPosition {
  bunker: ResolvedItem | null;
  zone: ResolvedItem | null;
}

/** Looks items up for a team that starts from one end. */
export interface ItemResolver {
  /** Returns null for a null or unknown id. */
  findItem: (itemId: string | null) => ResolvedItem | null;
  /** Returns the bunker with `bunkerId` and its zone, or the zone of the position for a player in open field. */
  resolvePosition: (position: FieldPosition & {bunkerId: string | null}) => ResolvedPosition;
}

function resolveItem(layout: FieldLayout, item: LayoutItem, nearEnd: FieldEnd): ResolvedItem {
  const {x} = getItemCenter(item);
  return {
    key: `${item.id}/${nearEnd}`,
    label: formatItemName(layout, item, nearEnd),
    item,
    isFarZone: isZone(item) && isInFarHalf(layout, item, nearEnd),
    depth: nearEnd === 'left' ? x : 1 - x,
  };
}

function createItemResolver(layout: FieldLayout, itemsById: Map<string | null, ResolvedItem>): ItemResolver {
  const findItem = (itemId: string | null): ResolvedItem | null => itemsById.get(itemId) ?? null;

  function findZoneAt(position: FieldPosition): ResolvedItem | null {
    const zones = listZonesAt(layout, position).map(zone => findItem(zone.id));
    // A position on the center line is in a zone and in its mirror. It counts for the near one.
    return zones.find(zone => !zone?.isFarZone) ?? zones[0] ?? null;
  }

  const bunkersById = new Map<string | null, FieldPosition>(
    layout.bunkers.map(bunker => [bunker.id, bunker]),
  );
  const positionsByBunkerId = new Map<string | null, ResolvedPosition>();

  function resolveUncachedPosition(bunkerId: string | null, position: FieldPosition): ResolvedPosition {
    const bunker = bunkersById.get(bunkerId);
    const resolvedPosition = {bunker: findItem(bunkerId), zone: findZoneAt(bunker ?? position)};
    if (bunker) positionsByBunkerId.set(bunkerId, resolvedPosition);
    return resolvedPosition;
  }

  return {
    findItem,
    resolvePosition: position =>
      positionsByBunkerId.get(position.bunkerId) ?? resolveUncachedPosition(position.bunkerId, position),
  };
}

/** From the right end, an item resolves to its mirror, so that both ends share one row. */
export function resolveLayout(layout: FieldLayout): Record<FieldEnd, ItemResolver> {
  const items = listItems(layout);
  const mirrorIds = createMirrorIdMap(layout);
  const leftItems = new Map(items.map(item => [item.id, resolveItem(layout, item, 'left')]));

  function resolveFromRight(item: LayoutItem): ResolvedItem {
    const counterpartId = mirrorIds.get(item.id) ?? (getItemHalf(layout, item) === 'center' ? item.id : null);
    // An unpaired item off the center line is near from one end and far from the other: two rows.
    return (counterpartId !== null && leftItems.get(counterpartId)) || resolveItem(layout, item, 'right');
  }

  const rightItems = new Map(items.map(item => [item.id, resolveFromRight(item)]));
  return {left: createItemResolver(layout, leftItems), right: createItemResolver(layout, rightItems)};
}
