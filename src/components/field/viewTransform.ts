import type {Point, Size} from '../../domain/field/geometry';
import type {ViewTransform} from '../../domain/field/projection';

export const MIN_ZOOM = 1;
export const MAX_ZOOM = 4;

export interface ViewBounds {
  frameSize: Size;
  /** Size of the field at zoom 1. */
  contentSize: Size;
}

/** Centers content that is smaller than the frame. Larger content leaves no empty margin. */
function clampOffset(offset: number, frameExtent: number, contentExtent: number): number {
  'worklet';
  const freeExtent = frameExtent - contentExtent;
  return freeExtent >= 0 ? freeExtent / 2 : Math.min(0, Math.max(freeExtent, offset));
}

export function clampTransform(
  {zoom, x, y}: ViewTransform,
  {frameSize, contentSize}: ViewBounds,
): ViewTransform {
  'worklet';
  return {
    zoom,
    x: clampOffset(x, frameSize.width, contentSize.width * zoom),
    y: clampOffset(y, frameSize.height, contentSize.height * zoom),
  };
}

export function panTransform(transform: ViewTransform, offset: Point, bounds: ViewBounds): ViewTransform {
  'worklet';
  const {zoom, x, y} = clampTransform(transform, bounds);
  return clampTransform({zoom, x: x + offset.x, y: y + offset.y}, bounds);
}

/** Multiplies the zoom by `factor`, and keeps the content under `focus` in place as far as `bounds` allow. */
export function zoomTransform(
  transform: ViewTransform,
  factor: number,
  focus: Point,
  bounds: ViewBounds,
): ViewTransform {
  'worklet';
  const {x, y} = clampTransform(transform, bounds);
  const zoom = Math.min(MAX_ZOOM, Math.max(MIN_ZOOM, transform.zoom * factor));
  const ratio = zoom / transform.zoom;
  return clampTransform(
    {zoom, x: focus.x - (focus.x - x) * ratio, y: focus.y - (focus.y - y) * ratio},
    bounds,
  );
}
