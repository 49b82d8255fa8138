import type {FieldPosition} from '../../domain/field/fieldLayout';
import type {Point} from '../../domain/field/geometry';
import {type FieldProjection, toViewPoint} from '../../domain/field/projection';
import {clampToRange} from '../../domain/range';

const LINE_WIDTH_METERS = 0.12;
const LINE_WIDTH_RANGE_PT = {min: 0.6, max: 2};

function formatPoint({x, y}: Point): string {
  return `${Math.round(x * 1000) / 1000} ${Math.round(y * 1000) / 1000}`;
}

export function formatPolyline(points: readonly Point[]): string {
  return `M${points.map(formatPoint).join('L')}`;
}

/** Two points give an open segment, since a closed one would draw its dashes twice. */
export function formatPolygon(points: readonly Point[]): string {
  return points.length > 2 ? `${formatPolyline(points)}Z` : formatPolyline(points);
}

/** Returns the path, in view points, of a result of `getItemOutline`. */
export function formatOutline(projection: FieldProjection, outline: readonly FieldPosition[]): string {
  return formatPolygon(outline.map(position => toViewPoint(projection, position)));
}

/** Returns the width in points of the field's lines: thinner on a thumbnail, thicker when zoomed in. */
export function getLineWidth(projection: FieldProjection): number {
  return clampToRange(projection.pointsPerMeter * LINE_WIDTH_METERS, LINE_WIDTH_RANGE_PT);
}
