import {type FieldLayout, isBunker, isGap, isZone, type LayoutItem, listItems} from './fieldLayout';
import {getBounds, getCircleBounds, isPointInRect, type Rect} from './geometry';
import {getItemCenter, getItemOutline} from './itemGeometry';
import {computeLabelPositions, type LabelRequest, type PlacedLabel} from './labelPlacement';
import {formatItemName, isInFarHalf} from './mirroring';
import {type FieldProjection, toViewPoint} from './projection';

/** From this ratio of points per meter to font size there is room to name gaps and the far half too. */
const MIN_DETAIL_RATIO = 1.15;
const POINT_ANCHOR_RADIUS_PT = 3;

export interface LabelOptions {
  /** Bunkers, gaps and zones that are labeled first, in this order, in either half. */
  priorityIds?: readonly string[];
  /** Omits every label that is not in `priorityIds`. */
  isPriorityOnly?: boolean;
  /** Names every gap, directly after `priorityIds`. */
  namesGaps?: boolean;
  /** Boxes in view points that no label covers. An item under an obstacle is labeled beside that obstacle. */
  obstacles?: readonly Rect[];
  /** Defaults to a size that follows the projection's scale. */
  fontSize?: number;
}

function getViewBounds(projection: FieldProjection, item: LayoutItem): Rect {
  return isBunker(item)
    ? getBounds(getItemOutline(projection.fieldSize, item).map(vertex => toViewPoint(projection, vertex)))
    : getCircleBounds(toViewPoint(projection, getItemCenter(item)), POINT_ANCHOR_RADIUS_PT);
}

function mergeRects(rects: readonly Rect[]): Rect {
  return getBounds(rects.flatMap(rect => [rect, {x: rect.x + rect.width, y: rect.y + rect.height}]));
}

/** Chooses and places the names of the items in view: priority items, then near bunkers, then the rest if the scale allows. */
export function computeFieldLabels(
  layout: FieldLayout,
  projection: FieldProjection,
  {
    priorityIds = [],
    isPriorityOnly = false,
    namesGaps = false,
    obstacles = [],
    fontSize,
  }: LabelOptions & {fontSize: number},
): PlacedLabel[] {
  const {viewSize, nearEnd, pointsPerMeter} = projection;
  const isDetailed = pointsPerMeter / fontSize >= MIN_DETAIL_RATIO;

  /** Lower ranks are placed first. Infinity omits the label. */
  const getRank = (item: LayoutItem): number => {
    if (priorityIds.includes(item.id)) return priorityIds.indexOf(item.id);
    if (namesGaps && isGap(item)) return priorityIds.length;
    if (isPriorityOnly || isZone(item)) return Infinity;
    if (isBunker(item) && !isInFarHalf(layout, item, nearEnd)) return priorityIds.length + 1;
    return isDetailed ? priorityIds.length + 2 : Infinity;
  };

  const entries = listItems(layout).map(item => ({
    item,
    rank: getRank(item),
    center: toViewPoint(projection, getItemCenter(item)),
    bounds: getViewBounds(projection, item),
  }));
  const requests = entries
    .filter(({rank, center}) => rank < Infinity && isPointInRect(center, {x: 0, y: 0, ...viewSize}))
    .sort((first, second) => first.rank - second.rank)
    .map(({item, rank, center, bounds}): LabelRequest => {
      const anchor = mergeRects([bounds, ...obstacles.filter(obstacle => isPointInRect(center, obstacle))]);
      const isPriority = rank < priorityIds.length;
      // A mark can be on either of two mirrors, so its label says which.
      const texts = isPriority
        ? {text: formatItemName(layout, item, nearEnd), shortText: item.name}
        : {text: item.name};
      return {id: item.id, ...texts, anchor, isPriority};
    });
  const softObstacles = entries.filter(({item}) => isBunker(item)).map(({bounds}) => bounds);
  return computeLabelPositions(requests, {viewSize, fontSize, obstacles, softObstacles});
}
