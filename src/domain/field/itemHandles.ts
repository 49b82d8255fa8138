import {SHAPE_SPECS} from './bunkerShapes';
import {
  type Bunker,
  type FieldPosition,
  type FieldSize,
  isBunker,
  isZone,
  type LayoutItem,
} from './fieldLayout';
import {clampToField, METERS_PER_FOOT, toMeters} from './fieldSize';
import {getDistance, subtractPoints} from './geometry';
import type {FieldTouch} from './hitTesting';
import {moveVertex, setRotation, snapToCenterLine, translateItem} from './itemEdits';
import {getItemCenter, listVertices, transformToBunker} from './itemGeometry';

const ROTATION_SNAP_DEG = 5;
/** Distance from a bunker's edge to its rotation handle, in hit radii. */
const ROTATION_HANDLE_OFFSET = 1.1;
/** Handles take priority over other items, so their hit radius is smaller. */
const HANDLE_HIT_RATIO = 0.8;

/** A point of the selected item that can be dragged. */
export interface ItemHandle {
  kind: 'move' | 'rotate' | 'vertex';
  position: FieldPosition;
  /** Returns the item after a drag of this handle from `start` to `end`. */
  applyDrag: (start: FieldPosition, end: FieldPosition) => LayoutItem;
}

export function createMoveHandle(size: FieldSize, item: LayoutItem): ItemHandle {
  return {
    kind: 'move',
    position: getItemCenter(item),
    applyDrag: (start, end) => translateItem(size, item, subtractPoints(end, start)),
  };
}

function createRotationHandle(size: FieldSize, bunker: Bunker, hitRadius: number): ItemHandle {
  const distanceFt =
    SHAPE_SPECS[bunker.shape].lengthFt / 2 + (ROTATION_HANDLE_OFFSET * hitRadius) / METERS_PER_FOOT;
  const [position = bunker] = transformToBunker(size, bunker, [{x: distanceFt, y: 0}]);
  return {
    kind: 'rotate',
    position: clampToField(position),
    applyDrag: (_start, end) => {
      const {x, y} = toMeters(size, subtractPoints(end, bunker));
      const angleDeg = (Math.atan2(y, x) * 180) / Math.PI;
      return setRotation(bunker, Math.round(angleDeg / ROTATION_SNAP_DEG) * ROTATION_SNAP_DEG);
    },
  };
}

/** `hitRadius` keeps the rotation handle one finger away from its bunker at any zoom. */
export function listHandles(size: FieldSize, item: LayoutItem, hitRadius: number): ItemHandle[] {
  if (isBunker(item)) return [createMoveHandle(size, item), createRotationHandle(size, item, hitRadius)];
  const vertexHandles = listVertices(item).map<ItemHandle>((position, index) => ({
    kind: 'vertex',
    position,
    applyDrag: (_start, end) => moveVertex(item, index, isZone(item) ? snapToCenterLine(size, end) : end),
  }));
  return [createMoveHandle(size, item), ...vertexHandles];
}

export function findNearestHandle(size: FieldSize, item: LayoutItem, touch: FieldTouch): ItemHandle | null {
  const measureDistance = (handle: ItemHandle): number =>
    getDistance(toMeters(size, handle.position), toMeters(size, touch.position));
  const handles = listHandles(size, item, touch.hitRadius)
    .filter(handle => measureDistance(handle) <= touch.hitRadius * HANDLE_HIT_RATIO)
    .sort((first, second) => measureDistance(first) - measureDistance(second));
  return handles[0] ?? null;
}
