import {SHAPE_SPECS} from './bunkerShapes';
import {
  type Bunker,
  type FieldPosition,
  type FieldSize,
  isBunker,
  isGap,
  type LayoutItem,
} from './fieldLayout';
import {METERS_PER_FOOT} from './fieldSize';
import {getBounds, getRectCenter, type Point, rotatePoint} from './geometry';

/** Returns the positions that define `item`: a bunker's center, a gap's two ends or a zone's corners. */
export function listVertices(item: LayoutItem): FieldPosition[] {
  if (isBunker(item)) return [{x: item.x, y: item.y}];
  if (isGap(item))
    return [
      {x: item.x1, y: item.y1},
      {x: item.x2, y: item.y2},
    ];
  return item.points.map(([x, y]) => ({x, y}));
}

/** Returns a bunker's center, a gap's midpoint or the center of a zone's bounding box. */
export function getItemCenter(item: LayoutItem): FieldPosition {
  return isBunker(item) ? {x: item.x, y: item.y} : getRectCenter(getBounds(listVertices(item)));
}

/** Converts `polygon`, in feet around the origin, to field coordinates at the position and rotation of `bunker`. */
export function transformToBunker(
  size: FieldSize,
  bunker: Bunker,
  polygon: readonly Point[],
): FieldPosition[] {
  return polygon.map(vertex => {
    const {x, y} = rotatePoint(vertex, bunker.rotationDeg);
    return {
      x: bunker.x + (x * METERS_PER_FOOT) / size.length,
      y: bunker.y + (y * METERS_PER_FOOT) / size.width,
    };
  });
}

/** Returns a bunker's footprint at true scale, a gap's two ends or a zone's polygon. */
export function getItemOutline(size: FieldSize, item: LayoutItem): FieldPosition[] {
  return isBunker(item) ? transformToBunker(size, item, SHAPE_SPECS[item.shape].outline) : listVertices(item);
}

/** The inverse of `listVertices`. */
export function setVertices<Item extends LayoutItem>(item: Item, vertices: readonly FieldPosition[]): Item {
  const [first, second = first] = vertices;
  if (!first || !second) throw new RangeError(`vertices of item ${item.id} must not be empty`);
  if (isBunker(item)) return {...item, x: first.x, y: first.y};
  if (isGap(item)) return {...item, x1: first.x, y1: first.y, x2: second.x, y2: second.y};
  return {...item, points: vertices.map(({x, y}) => [x, y])};
}

/** Returns the radius in meters of a circle that contains `bunker` at any rotation. */
export function getBoundingRadius(bunker: Bunker): number {
  const {lengthFt, widthFt} = SHAPE_SPECS[bunker.shape];
  return (Math.hypot(lengthFt, widthFt) / 2) * METERS_PER_FOOT;
}
