import {clampToRange} from '../range';
import type {FieldEnd, FieldPosition, FieldSize} from './fieldLayout';
import type {Point} from './geometry';

export const METERS_PER_FOOT = 0.3048;

/** 150 x 120 ft. */
export const TOURNAMENT_FIELD_SIZE: FieldSize = {length: 45.72, width: 36.576};

const COORDINATE_RANGE = {min: 0, max: 1};

/** Field coordinates have a different scale on each axis, so distances and angles are computed in meters. */
export function toMeters(size: FieldSize, {x, y}: FieldPosition): Point {
  return {x: x * size.length, y: y * size.width};
}

export function clampToField({x, y}: FieldPosition): FieldPosition {
  return {x: clampToRange(x, COORDINATE_RANGE), y: clampToRange(y, COORDINATE_RANGE)};
}

/** Returns the position of the start station of `end`. */
export function getStartPosition(end: FieldEnd): FieldPosition {
  return {x: end === 'left' ? 0 : 1, y: 0.5};
}
