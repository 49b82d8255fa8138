import type {FieldEnd, FieldPosition, FieldSize} from './fieldLayout';
import {clampToField, toMeters} from './fieldSize';
import type {Point, Size} from './geometry';
import type {FieldTouch} from './hitTesting';

/** Half of a 44 pt touch target. */
export const HIT_RADIUS_PT = 22;

/** An affine transform in SVG order: x' = ax + cy + e, y' = bx + dy + f. */
type Matrix = readonly [a: number, b: number, c: number, d: number, e: number, f: number];

/** Maps field coordinates to the points of a view by rotation, uniform scale and translation, never by reflection. */
export interface FieldProjection {
  fieldSize: FieldSize;
  viewSize: Size;
  nearEnd: FieldEnd;
  pointsPerMeter: number;
  /** From meters on the field to view points. */
  matrix: Matrix;
}

export interface FieldOrientation {
  /** The end at the bottom of the view, or at its left when `isHorizontal` is true. Defaults to "left". */
  nearEnd?: FieldEnd;
  isHorizontal?: boolean;
}

interface ProjectionOptions extends FieldOrientation {
  maxWidth: number;
  /** Defaults to no limit. */
  maxHeight?: number;
  /** Crops the view to this fraction of the field's length, from the near end. Defaults to 1. */
  visibleFraction?: number;
}

/** A scale about the view's origin, followed by a translation by `x` and `y`. */
export interface ViewTransform extends Point {
  zoom: number;
}

/** Fits the field into the given limits. `viewSize` is the size of the field as drawn, with no margin. */
export function createProjection(
  {length, width}: FieldSize,
  {
    maxWidth,
    maxHeight = Infinity,
    nearEnd = 'left',
    isHorizontal = false,
    visibleFraction = 1,
  }: ProjectionOptions,
): FieldProjection {
  const visibleLength = length * visibleFraction;
  const [extentX, extentY] = isHorizontal ? [visibleLength, width] : [width, visibleLength];
  const scale = Math.min(maxWidth / extentX, maxHeight / extentY);
  const matrices: Record<FieldEnd, Matrix> = isHorizontal
    ? {left: [scale, 0, 0, scale, 0, 0], right: [-scale, 0, 0, -scale, length * scale, width * scale]}
    : {
        left: [0, -scale, scale, 0, 0, visibleLength * scale],
        right: [0, scale, -scale, 0, width * scale, (visibleLength - length) * scale],
      };
  return {
    fieldSize: {length, width},
    viewSize: {width: extentX * scale, height: extentY * scale},
    nearEnd,
    pointsPerMeter: scale,
    matrix: matrices[nearEnd],
  };
}

/** Returns `projection` as seen through a zoomed and panned view of `viewSize`. */
export function transformProjection(
  projection: FieldProjection,
  {zoom, x, y}: ViewTransform,
  viewSize: Size,
): FieldProjection {
  const [a, b, c, d, e, f] = projection.matrix;
  return {
    ...projection,
    viewSize,
    pointsPerMeter: projection.pointsPerMeter * zoom,
    matrix: [a * zoom, b * zoom, c * zoom, d * zoom, e * zoom + x, f * zoom + y],
  };
}

export function toViewPoint(projection: FieldProjection, position: FieldPosition): Point {
  const [a, b, c, d, e, f] = projection.matrix;
  const {x, y} = toMeters(projection.fieldSize, position);
  return {x: a * x + c * y + e, y: b * x + d * y + f};
}

/** The inverse of `toViewPoint`. A point outside the field maps to the nearest position on its boundary. */
function toFieldPosition(projection: FieldProjection, point: Point): FieldPosition {
  const [a, b, c, d, e, f] = projection.matrix;
  const determinant = a * d - b * c;
  return clampToField({
    x: (d * (point.x - e) - c * (point.y - f)) / determinant / projection.fieldSize.length,
    y: (a * (point.y - f) - b * (point.x - e)) / determinant / projection.fieldSize.width,
  });
}

/** Returns `HIT_RADIUS_PT` in meters. */
export function getHitRadius(projection: FieldProjection): number {
  return HIT_RADIUS_PT / projection.pointsPerMeter;
}

export function toFieldTouch(projection: FieldProjection, point: Point): FieldTouch {
  return {position: toFieldPosition(projection, point), hitRadius: getHitRadius(projection)};
}

/** Returns the clockwise angle from the view's x axis to the field's. */
export function getViewRotationDeg({matrix: [a, b]}: FieldProjection): number {
  return (Math.atan2(b, a) * 180) / Math.PI;
}
