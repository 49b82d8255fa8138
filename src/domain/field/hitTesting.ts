import type {Bunker, FieldLayout, FieldPosition, FieldSize, Gap, LayoutItem, Zone} from './fieldLayout';
import {toMeters} from './fieldSize';
import {getDistance, getDistanceToPolygon, getPolygonArea} from './geometry';
import {getBoundingRadius, getItemCenter, getItemOutline, listVertices} from './itemGeometry';

export interface FieldTouch {
  position: FieldPosition;
  /** Metres from `position` within which an item counts as hit. It shrinks as the view zooms in. */
  hitRadius: number;
}

/** Receives the rest of a one-finger drag: any number of moves, and then either the end or a cancellation. */
export interface FieldDrag {
  onMove?: (touch: FieldTouch) => void;
  onEnd: (touch: FieldTouch) => void;
  /** A second finger or the system interrupted the drag. */
  onCancel?: () => void;
}

/** Absorbs rounding errors, so that a position on a zone's edge is inside it. */
const EDGE_TOLERANCE = 1e-9;

/** Returns the item whose outline is nearest to `touch`, or null if none is within its radius. The nearer center breaks a tie. */
function findNearestItem<Item extends LayoutItem>(
  size: FieldSize,
  items: readonly Item[],
  touch: FieldTouch,
): Item | null {
  const point = toMeters(size, touch.position);
  const hits = items
    .map(item => ({
      item,
      distance: getDistanceToPolygon(
        point,
        getItemOutline(size, item).map(vertex => toMeters(size, vertex)),
      ),
      centerDistance: getDistance(point, toMeters(size, getItemCenter(item))),
    }))
    .filter(hit => hit.distance <= touch.hitRadius)
    .sort(
      (first, second) => first.distance - second.distance || first.centerDistance - second.centerDistance,
    );
  return hits[0]?.item ?? null;
}

/** A broad phase that spares a drag the outlines of distant bunkers. */
function listNearbyBunkers(layout: FieldLayout, touch: FieldTouch): Bunker[] {
  const point = toMeters(layout, touch.position);
  return layout.bunkers.filter(
    bunker => getDistance(point, toMeters(layout, bunker)) <= touch.hitRadius + getBoundingRadius(bunker),
  );
}

export function findNearestBunker(layout: FieldLayout, touch: FieldTouch): Bunker | null {
  return findNearestItem(layout, listNearbyBunkers(layout, touch), touch);
}

export function findNearestGap(layout: FieldLayout, touch: FieldTouch): Gap | null {
  return findNearestItem(layout, layout.gaps, touch);
}

/** Returns the nearest bunker or gap. */
export function findNearestTarget(layout: FieldLayout, touch: FieldTouch): Bunker | Gap | null {
  return findNearestItem(layout, [...listNearbyBunkers(layout, touch), ...layout.gaps], touch);
}

function isInZone(position: FieldPosition, zone: Zone): boolean {
  const {points} = zone;
  // The bounding box rejects most zones at a fraction of the cost of the distance.
  return (
    points.some(point => point[0] >= position.x - EDGE_TOLERANCE) &&
    points.some(point => point[0] <= position.x + EDGE_TOLERANCE) &&
    points.some(point => point[1] >= position.y - EDGE_TOLERANCE) &&
    points.some(point => point[1] <= position.y + EDGE_TOLERANCE) &&
    getDistanceToPolygon(position, listVertices(zone)) <= EDGE_TOLERANCE
  );
}

/** Returns the zones that contain `position`, edges included, smallest first. */
export function listZonesAt(layout: FieldLayout, position: FieldPosition): Zone[] {
  return layout.zones
    .filter(zone => isInZone(position, zone))
    .sort((first, second) => getPolygonArea(listVertices(first)) - getPolygonArea(listVertices(second)));
}
