import type {FieldPosition, LayoutItem} from '../../../domain/field/fieldLayout';
import {getDistance, type Point} from '../../../domain/field/geometry';
import {getItemCenter} from '../../../domain/field/itemGeometry';
import {type FieldProjection, toViewPoint} from '../../../domain/field/projection';
import {clampToRange} from '../../../domain/range';

const MAX_SHOWN_BADGE_COUNT = 12;

/** A figure drawn on the field. */
export interface Badge {
  position: FieldPosition;
  /** The item whose name goes beside the badge, if any. */
  itemId: string | null;
  /** Printed under a badge that is not at its item's center. */
  caption?: string;
  /** Null draws a player. */
  text: string | null;
  /** 0-1. Sets the size of the halo, and fills the badge from 0.5. */
  weight: number;
  /** Keeps a badge that overlaps another, because a breakout must show every player. */
  isAlwaysShown?: boolean;
}

export interface PositionedBadge extends Badge {
  center: Point;
  /** False leaves only the halo. */
  isShown: boolean;
}

export function createItemBadge(item: LayoutItem, text: string | null, weight: number): Badge {
  return {position: getItemCenter(item), itemId: item.id, text, weight};
}

/** Keeps each badge inside the view, and shows the first twelve that overlap no earlier one. */
export function positionBadges(
  badges: readonly Badge[],
  projection: FieldProjection,
  radius: number,
): PositionedBadge[] {
  const {width, height} = projection.viewSize;
  const shownCenters: Point[] = [];
  return badges.map(badge => {
    const {x, y} = toViewPoint(projection, badge.position);
    const center = {
      x: clampToRange(x, {min: radius, max: width - radius}),
      y: clampToRange(y, {min: radius, max: height - radius}),
    };
    const hasRoom =
      shownCenters.length < MAX_SHOWN_BADGE_COUNT &&
      shownCenters.every(other => getDistance(center, other) >= 2 * radius);
    const isShown = badge.isAlwaysShown || hasRoom;
    if (isShown) shownCenters.push(center);
    return {...badge, center, isShown};
  });
}
