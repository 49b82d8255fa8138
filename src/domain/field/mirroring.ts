import {
  type FieldEnd,
  type FieldLayout,
  type FieldPosition,
  type FieldSize,
  isBunker,
  type LayoutItem,
  listItems,
} from './fieldLayout';
import {getBoundingRadius, getItemOutline, listVertices, setVertices} from './itemGeometry';

export const CENTER_LINE_X = 0.5;

/** "center" is on or across the center line. */
export type FieldHalf = FieldEnd | 'center';

export function getOppositeEnd(end: FieldEnd): FieldEnd {
  return end === 'left' ? 'right' : 'left';
}

/** Reflects `position` across the center line. */
export function reflectPosition({x, y}: FieldPosition): FieldPosition {
  return {x: 1 - x, y};
}

/** Returns `item` reflected across the center line, with the same id, name and link. */
export function reflectItem<Item extends LayoutItem>(item: Item): Item {
  const reflected = setVertices(item, listVertices(item).map(reflectPosition));
  return isBunker(item) ? {...reflected, rotationDeg: (540 - item.rotationDeg) % 360} : reflected;
}

export function createMirror<Item extends LayoutItem>(source: Item, mirrorId: string): Item {
  return {...reflectItem(source), id: mirrorId, mirrorOf: source.id};
}

/** An item that only borders on the center line belongs to its half. */
export function getItemHalf(size: FieldSize, item: LayoutItem): FieldHalf {
  // Away from the center line, a bunker's center decides and its outline need not be computed.
  const isClearOfCenterLine =
    isBunker(item) && Math.abs(item.x - CENTER_LINE_X) * size.length > getBoundingRadius(item);
  const outline = isClearOfCenterLine ? listVertices(item) : getItemOutline(size, item);
  const isInLeftHalf = outline.some(({x}) => x < CENTER_LINE_X);
  const isInRightHalf = outline.some(({x}) => x > CENTER_LINE_X);
  if (isInLeftHalf === isInRightHalf) return 'center';
  return isInLeftHalf ? 'left' : 'right';
}

/** Returns whether `item` is in the opposing half for a team that starts from `nearEnd`. */
export function isInFarHalf(size: FieldSize, item: LayoutItem, nearEnd: FieldEnd): boolean {
  return getItemHalf(size, item) === getOppositeEnd(nearEnd);
}

/** Returns "Snake 1", or "Snake 1 (far)" for an item in the half opposite `nearEnd`. */
export function formatItemName(size: FieldSize, item: LayoutItem, nearEnd: FieldEnd): string {
  return isInFarHalf(size, item, nearEnd) ? `${item.name} (far)` : item.name;
}

/** Maps the id of each paired bunker, gap and zone to its counterpart's, in both directions. Unpaired items are absent. */
export function createMirrorIdMap(layout: FieldLayout): Map<string, string> {
  const mirrorIds = new Map<string, string>();
  for (const {id, mirrorOf} of listItems(layout)) {
    if (mirrorOf !== null) mirrorIds.set(id, mirrorOf).set(mirrorOf, id);
  }
  return mirrorIds;
}
