import {clampToRange} from '../range';
import {SHAPE_SPECS} from './bunkerShapes';
import {
  type Bunker,
  type BunkerShape,
  type FieldLayout,
  type FieldPosition,
  type FieldSize,
  type Gap,
  isBunker,
  isGap,
  type LayoutItem,
  type Zone,
} from './fieldLayout';
import {clampToField, METERS_PER_FOOT, toMeters} from './fieldSize';
import {getBounds, getDistance, getPolygonArea, type Point} from './geometry';
import {type FieldTouch, findNearestBunker} from './hitTesting';
import {listVertices, setVertices} from './itemGeometry';
import {createBunkerName, createGapName, createNumberedName} from './itemNames';
import {CENTER_LINE_X} from './mirroring';

const CENTER_SNAP_METERS = 2.5 * METERS_PER_FOOT;
const MIN_GAP_LENGTH_METERS = 0.3;
const MIN_ZONE_AREA_SQUARE_METERS = 0.5;

/** Moves a position that is close to the center line onto it. */
export function snapToCenterLine(size: FieldSize, {x, y}: FieldPosition): FieldPosition {
  return {x: Math.abs(x - CENTER_LINE_X) * size.length <= CENTER_SNAP_METERS ? CENTER_LINE_X : x, y};
}

/** A bunker points at the opposing end. On the center line, a pointed one turns infield so that the layout stays symmetric. */
function getDefaultRotation(shape: BunkerShape, {x, y}: FieldPosition): number {
  const isPointed = ['triangle', 'wedge'].includes(SHAPE_SPECS[shape].kind);
  if (x === CENTER_LINE_X && isPointed) return y < 0.5 ? 90 : 270;
  return x > CENTER_LINE_X ? 180 : 0;
}

export function createBunker(
  layout: FieldLayout,
  id: string,
  shape: BunkerShape,
  position: FieldPosition,
): Bunker {
  const center = snapToCenterLine(layout, position);
  const name = createBunkerName(layout, shape, center);
  return {id, name, mirrorOf: null, shape, ...center, rotationDeg: getDefaultRotation(shape, center)};
}

/** Returns a gap with both ends at `touch`. */
export function createGap(layout: FieldLayout, id: string, touch: FieldTouch): Gap {
  const name = createGapName(layout, findNearestBunker(layout, touch));
  const {x, y} = touch.position;
  return {id, name, mirrorOf: null, x1: x, y1: y, x2: x, y2: y};
}

export function createZone(layout: FieldLayout, id: string, corners: readonly FieldPosition[]): Zone {
  return {
    id,
    name: createNumberedName('Zone', layout.zones),
    mirrorOf: null,
    points: corners.map(({x, y}) => [x, y]),
  };
}

/** Moves `item` by `offset` in field coordinates, as far as all its vertices stay on the field. */
export function translateItem(size: FieldSize, item: LayoutItem, offset: Point): LayoutItem {
  const vertices = listVertices(item);
  const bounds = getBounds(vertices);
  const offsetX = clampToRange(offset.x, {min: -bounds.x, max: 1 - bounds.x - bounds.width});
  const offsetY = clampToRange(offset.y, {min: -bounds.y, max: 1 - bounds.y - bounds.height});
  // Rounding can still leave a sum just outside 0-1, which the schema would reject.
  const movedVertices = vertices.map(({x, y}) => clampToField({x: x + offsetX, y: y + offsetY}));
  return setVertices(
    item,
    isBunker(item) ? movedVertices.map(vertex => snapToCenterLine(size, vertex)) : movedVertices,
  );
}

export function moveVertex(item: LayoutItem, vertexIndex: number, position: FieldPosition): LayoutItem {
  return setVertices(
    item,
    listVertices(item).map((vertex, index) => (index === vertexIndex ? position : vertex)),
  );
}

/** Normalizes `rotationDeg` to 0-359. */
export function setRotation(bunker: Bunker, rotationDeg: number): Bunker {
  return {...bunker, rotationDeg: ((rotationDeg % 360) + 360) % 360};
}

/** Returns whether `item` is a gap with almost no length or a zone with almost no area. */
export function isDegenerate(size: FieldSize, item: LayoutItem): boolean {
  const vertices = listVertices(item).map(vertex => toMeters(size, vertex));
  const [first, second] = vertices;
  if (!first || !second) return false;
  return isGap(item)
    ? getDistance(first, second) < MIN_GAP_LENGTH_METERS
    : getPolygonArea(vertices) < MIN_ZONE_AREA_SQUARE_METERS;
}
