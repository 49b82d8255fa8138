import {type FieldLayout, type FieldPosition, findItem} from '../field/fieldLayout';
import type {Point} from '../field/geometry';
import {getItemCenter} from '../field/itemGeometry';
import {type FieldProjection, toViewPoint} from '../field/projection';
import {groupBy} from '../groupBy';
import {clampToRange} from '../range';
import type {Player} from './scoutPoint';

const MARKER_RADIUS_METERS = 1.2;
const MARKER_RADIUS_RANGE_PT = {min: 7, max: 16};

/** A player's circle, in view points. */
export interface Marker {
  player: Player;
  center: Point;
  radius: number;
}

export function getMarkerRadius(projection: FieldProjection): number {
  return clampToRange(projection.pointsPerMeter * MARKER_RADIUS_METERS, MARKER_RADIUS_RANGE_PT);
}

/** A player in a bunker follows that bunker when the layout is corrected. */
export function getPlayerPosition(layout: FieldLayout, player: Player): FieldPosition {
  return layout.bunkers.find(bunker => bunker.id === player.bunkerId) ?? player;
}

/** Returns the center of a bunker or gap in view points, or null if `layout` has no item with `itemId`. */
export function findItemPoint(
  layout: FieldLayout,
  projection: FieldProjection,
  itemId: string | null,
): Point | null {
  const item = findItem(layout, itemId);
  return item && toViewPoint(projection, getItemCenter(item));
}

/** Players at one position form a ring around it, and no marker crosses the field's boundary. */
export function computeMarkers(
  layout: FieldLayout,
  projection: FieldProjection,
  players: readonly Player[],
): Marker[] {
  const radius = getMarkerRadius(projection);
  const groups = groupBy(players, ({bunkerId, x, y}) => bunkerId ?? `${x},${y}`);

  return [...groups.values()].flatMap(group => {
    const ringRadius = group.length === 1 ? 0 : radius / Math.sin(Math.PI / group.length);
    const marginMeters = (ringRadius + radius) / projection.pointsPerMeter;
    const clampCoordinate = (value: number, extentMeters: number): number =>
      clampToRange(value, {min: marginMeters / extentMeters, max: 1 - marginMeters / extentMeters});

    return group.map((player, index) => {
      const position = getPlayerPosition(layout, player);
      const {x, y} = toViewPoint(projection, {
        x: clampCoordinate(position.x, layout.length),
        y: clampCoordinate(position.y, layout.width),
      });
      const angle = Math.PI + (2 * Math.PI * index) / group.length;
      const center = {x: x + ringRadius * Math.cos(angle), y: y + ringRadius * Math.sin(angle)};
      return {player, center, radius};
    });
  });
}
