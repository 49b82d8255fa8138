import type {FieldPosition, FieldSize} from './fieldLayout';
import {getBounds, type Point, type Rect, type Size} from './geometry';

/** Corners that are closer on either axis, in field coordinates, cannot be opposite ones. */
const MIN_CORNER_SEPARATION = 0.15;

/** Where a traced picture lies. The rectangle is in field coordinates, and can extend beyond 0-1. */
export interface PicturePlacement extends Rect {
  /** Clockwise, 0-3. At 0 the picture's width runs along the field's length. */
  quarterTurns: number;
}

/** Centers the whole picture on the field. By default its longer side runs along the field's length. */
export function fitPicture(
  size: FieldSize,
  pictureSize: Size,
  quarterTurns = pictureSize.width >= pictureSize.height ? 0 : 1,
): PicturePlacement {
  const [extentX, extentY] =
    quarterTurns % 2 === 0
      ? [pictureSize.width, pictureSize.height]
      : [pictureSize.height, pictureSize.width];
  const metersPerPixel = Math.min(size.length / extentX, size.width / extentY);
  const width = (extentX * metersPerPixel) / size.length;
  const height = (extentY * metersPerPixel) / size.width;
  return {x: (1 - width) / 2, y: (1 - height) / 2, width, height, quarterTurns};
}

export function translatePicture(placement: PicturePlacement, offset: Point): PicturePlacement {
  return {...placement, x: placement.x + offset.x, y: placement.y + offset.y};
}

/** Stretches the picture so that the part of it under `region` covers the field. */
function stretchRegion(placement: PicturePlacement, region: Rect): PicturePlacement {
  return {
    ...placement,
    x: (placement.x - region.x) / region.width,
    y: (placement.y - region.y) / region.height,
    width: placement.width / region.width,
    height: placement.height / region.height,
  };
}

/** Scales about the center of the field. */
export function scalePicture(placement: PicturePlacement, factor: number): PicturePlacement {
  const extent = 1 / factor;
  return stretchRegion(placement, {x: (1 - extent) / 2, y: (1 - extent) / 2, width: extent, height: extent});
}

/** Moves two opposite corners of the pictured field onto those of the grid. Returns null if they are not opposite. */
export function alignCorners(
  placement: PicturePlacement,
  first: FieldPosition,
  second: FieldPosition,
): PicturePlacement | null {
  const region = getBounds([first, second]);
  return Math.min(region.width, region.height) < MIN_CORNER_SEPARATION
    ? null
    : stretchRegion(placement, region);
}
