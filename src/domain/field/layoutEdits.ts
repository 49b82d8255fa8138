import {
  collectItemIds,
  type FieldLayout,
  findItem,
  isBunker,
  isGap,
  isZone,
  type LayoutItem,
  listItems,
} from './fieldLayout';
import {TOURNAMENT_FIELD_SIZE} from './fieldSize';
import {createNumberedName} from './itemNames';
import {createMirror, getItemHalf, reflectItem} from './mirroring';

interface MirrorOptions {
  isMirrorOn: boolean;
  /** Id for a mirror, should the edit create one. */
  newMirrorId: string;
}

export const EMPTY_LAYOUT: FieldLayout = {...TOURNAMENT_FIELD_SIZE, bunkers: [], gaps: [], zones: []};

function setItems(layout: FieldLayout, items: readonly LayoutItem[]): FieldLayout {
  return {...layout, bunkers: items.filter(isBunker), gaps: items.filter(isGap), zones: items.filter(isZone)};
}

/** Replaces the items that have the ids of `items`, in place, and appends the others. */
function upsertItems(layout: FieldLayout, items: readonly LayoutItem[]): FieldLayout {
  const itemsById = new Map([...listItems(layout), ...items].map(item => [item.id, item]));
  return setItems(layout, [...itemsById.values()]);
}

function removeItem(layout: FieldLayout, itemId: string): FieldLayout {
  return setItems(
    layout,
    listItems(layout).filter(item => item.id !== itemId),
  );
}

/** Returns the mirror of `item`, or its source if it is a mirror. */
function findCounterpart(layout: FieldLayout, item: LayoutItem): LayoutItem | null {
  return listItems(layout).find(other => other.mirrorOf === item.id || other.id === item.mirrorOf) ?? null;
}

/** Unlinked items cannot share a name, so `item` gets a new one unless the edit renamed it. */
function unlinkPair(layout: FieldLayout, item: LayoutItem, counterpart: LayoutItem): FieldLayout {
  const baseName = item.name.replace(/ \d+$/, '');
  const name =
    item.name === counterpart.name ? createNumberedName(baseName, listItems(layout), 2) : item.name;
  return upsertItems(layout, [
    {...item, name, mirrorOf: null},
    {...counterpart, mirrorOf: null},
  ]);
}

/**
 * Adds `item`, or replaces the item that has its id. With `isMirrorOn`, its counterpart follows: it is created when
 * `item` is added to a half or leaves the center line, and removed when `item` reaches that line.
 * Without it, an edit unlinks the pair.
 */
export function putItem(
  layout: FieldLayout,
  item: LayoutItem,
  {isMirrorOn, newMirrorId}: MirrorOptions,
): FieldLayout {
  const counterpart = findCounterpart(layout, item);
  const isOnCenterLine = getItemHalf(layout, item) === 'center';

  if (!counterpart) {
    const previousItem = findItem(layout, item.id);
    const wasInHalf = previousItem !== null && getItemHalf(layout, previousItem) !== 'center';
    const needsMirror = isMirrorOn && !isOnCenterLine && !wasInHalf;
    return upsertItems(layout, needsMirror ? [item, createMirror(item, newMirrorId)] : [item]);
  }
  if (!isMirrorOn) return unlinkPair(layout, item, counterpart);
  if (isOnCenterLine) return upsertItems(removeItem(layout, counterpart.id), [{...item, mirrorOf: null}]);
  return upsertItems(layout, [
    item,
    {...reflectItem(item), id: counterpart.id, mirrorOf: counterpart.mirrorOf},
  ]);
}

/** Deletes `item`, and its counterpart too if `isMirrorOn` is true. */
export function deleteItem(layout: FieldLayout, item: LayoutItem, isMirrorOn: boolean): FieldLayout {
  const counterpart = findCounterpart(layout, item);
  const remainingLayout = removeItem(layout, item.id);
  if (!counterpart) return remainingLayout;
  return isMirrorOn
    ? removeItem(remainingLayout, counterpart.id)
    : upsertItems(remainingLayout, [{...counterpart, mirrorOf: null}]);
}

export function hasAllItems(layout: FieldLayout, itemIds: ReadonlySet<string>): boolean {
  const layoutIds = collectItemIds(layout);
  return [...itemIds].every(itemId => layoutIds.has(itemId));
}

/** Copies from `savedLayout` each item of `itemIds` that `layout` lacks, with its counterpart if that is missing too. */
export function restoreItems(
  layout: FieldLayout,
  savedLayout: FieldLayout,
  itemIds: ReadonlySet<string>,
): FieldLayout {
  const getSourceId = (item: LayoutItem): string => item.mirrorOf ?? item.id;
  const layoutIds = collectItemIds(layout);
  const missingItems = listItems(savedLayout).filter(item => !layoutIds.has(item.id));
  const sourceIds = new Set(missingItems.filter(item => itemIds.has(item.id)).map(getSourceId));
  const restoredItems = missingItems
    .filter(item => sourceIds.has(getSourceId(item)))
    // A source that `layout` kept may have moved, so its mirror returns unlinked.
    .map(item => (layoutIds.has(getSourceId(item)) ? {...item, mirrorOf: null} : item));
  return upsertItems(layout, restoredItems);
}
