import {clampToRange} from '../range';

export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

/** `x` and `y` are the top left corner. */
export type Rect = Point & Size;

export function subtractPoints(first: Point, second: Point): Point {
  return {x: first.x - second.x, y: first.y - second.y};
}

export function getDistance(first: Point, second: Point): number {
  return Math.hypot(first.x - second.x, first.y - second.y);
}

export function getDistanceToSegment(point: Point, start: Point, end: Point): number {
  const deltaX = end.x - start.x;
  const deltaY = end.y - start.y;
  const squaredLength = deltaX ** 2 + deltaY ** 2;
  if (squaredLength === 0) return getDistance(point, start);
  const dotProduct = (point.x - start.x) * deltaX + (point.y - start.y) * deltaY;
  const fraction = clampToRange(dotProduct / squaredLength, {min: 0, max: 1});
  return getDistance(point, {x: start.x + fraction * deltaX, y: start.y + fraction * deltaY});
}

/** Includes the closing edge from the last vertex to the first. */
function listEdges(polygon: readonly Point[]): [Point, Point][] {
  return polygon.map((vertex, index) => [vertex, polygon[(index + 1) % polygon.length] ?? vertex]);
}

/** Uses the even-odd rule, with a ray toward +x. */
function isPointInPolygon(point: Point, polygon: readonly Point[]): boolean {
  const crossedEdges = listEdges(polygon).filter(
    ([start, end]) =>
      start.y > point.y !== end.y > point.y &&
      point.x < start.x + ((point.y - start.y) / (end.y - start.y)) * (end.x - start.x),
  );
  return crossedEdges.length % 2 === 1;
}

/** Returns 0 inside `polygon`. A polygon of two vertices is a line segment. */
export function getDistanceToPolygon(point: Point, polygon: readonly Point[]): number {
  if (isPointInPolygon(point, polygon)) return 0;
  return Math.min(...listEdges(polygon).map(([start, end]) => getDistanceToSegment(point, start, end)));
}

export function getPolygonArea(polygon: readonly Point[]): number {
  return (
    Math.abs(listEdges(polygon).reduce((sum, [start, end]) => sum + start.x * end.y - end.x * start.y, 0)) / 2
  );
}

/** Rotates about the origin, clockwise when y points down. */
export function rotatePoint({x, y}: Point, angleDeg: number): Point {
  const cosine = Math.cos((angleDeg * Math.PI) / 180);
  const sine = Math.sin((angleDeg * Math.PI) / 180);
  return {x: x * cosine - y * sine, y: x * sine + y * cosine};
}

export function getBounds(points: readonly Point[]): Rect {
  const xValues = points.map(point => point.x);
  const yValues = points.map(point => point.y);
  const x = Math.min(...xValues);
  const y = Math.min(...yValues);
  return {x, y, width: Math.max(...xValues) - x, height: Math.max(...yValues) - y};
}

export function getRectCenter(rect: Rect): Point {
  return {x: rect.x + rect.width / 2, y: rect.y + rect.height / 2};
}

/** Returns the bounding box of a circle, such as a marker that labels must avoid. */
export function getCircleBounds(center: Point, radius: number): Rect {
  return {x: center.x - radius, y: center.y - radius, width: 2 * radius, height: 2 * radius};
}

export function isPointInRect({x, y}: Point, rect: Rect): boolean {
  return x >= rect.x && x <= rect.x + rect.width && y >= rect.y && y <= rect.y + rect.height;
}

export function doRectsOverlap(first: Rect, second: Rect): boolean {
  return (
    first.x < second.x + second.width &&
    second.x < first.x + first.width &&
    first.y < second.y + second.height &&
    second.y < first.y + first.height
  );
}
