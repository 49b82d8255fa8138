import {useMemo, useState} from 'react';
import type {LayoutChangeEvent} from 'react-native';
import {type SharedValue, useSharedValue, withTiming} from 'react-native-reanimated';

import type {FieldSize} from '../../domain/field/fieldLayout';
import {getStartPosition} from '../../domain/field/fieldSize';
import {
  createProjection,
  type FieldOrientation,
  type FieldProjection,
  toViewPoint,
  transformProjection,
  type ViewTransform,
} from '../../domain/field/projection';
import {useMeasuredSize} from '../useMeasuredSize';
import {clampTransform, MIN_ZOOM, type ViewBounds, zoomTransform} from './viewTransform';

const INITIAL_TRANSFORM: ViewTransform = {zoom: MIN_ZOOM, x: 0, y: 0};
const ZOOM_DURATION_MS = 160;
/** Keeps the projection invertible until the frame has an area. */
const UNMEASURED_FRAME_SIZE = {width: 320, height: 400};

export interface FieldViewport {
  /** From field coordinates to the frame's points at `transform`. It does not change during a gesture. */
  projection: FieldProjection;
  /** The whole field at zoom 1. */
  baseProjection: FieldProjection;
  bounds: ViewBounds;
  isMeasured: boolean;
  /** The zoom and pan that React has rendered. */
  transform: ViewTransform;
  /** The zoom and pan that a gesture changes on the UI thread. Readers clamp it, since `bounds` can change. */
  liveTransform: SharedValue<ViewTransform>;
  commitTransform: (transform: ViewTransform) => void;
  multiplyZoom: (factor: number) => void;
  handleLayout: (event: LayoutChangeEvent) => void;
}

/** The zoom and pan state that an InteractiveField and its ZoomButtons share. */
export function useFieldViewport(
  {length, width}: FieldSize,
  {nearEnd, isHorizontal}: FieldOrientation,
): FieldViewport {
  const [measuredSize, handleLayout] = useMeasuredSize();
  const [{zoom, x, y}, commitTransform] = useState(INITIAL_TRANSFORM);
  const liveTransform = useSharedValue(INITIAL_TRANSFORM);
  const isMeasured = measuredSize !== null && measuredSize.height > 0;
  const frameSize = isMeasured ? measuredSize : UNMEASURED_FRAME_SIZE;

  const view = useMemo(() => {
    const limits = {maxWidth: frameSize.width, maxHeight: frameSize.height};
    const baseProjection = createProjection({length, width}, {...limits, nearEnd, isHorizontal});
    const bounds = {frameSize, contentSize: baseProjection.viewSize};
    const transform = clampTransform({zoom, x, y}, bounds);
    return {
      baseProjection,
      bounds,
      transform,
      projection: transformProjection(baseProjection, transform, frameSize),
    };
  }, [length, width, nearEnd, isHorizontal, frameSize, zoom, x, y]);

  const multiplyZoom = (factor: number): void => {
    const {projection, transform, bounds} = view;
    // Most input goes to the near half, so the first step zooms towards the near start station.
    const focus =
      transform.zoom === MIN_ZOOM
        ? toViewPoint(projection, getStartPosition(projection.nearEnd))
        : {x: frameSize.width / 2, y: frameSize.height / 2};
    const nextTransform = zoomTransform(transform, factor, focus, bounds);
    // React draws the final view at once, and the UI thread animates that drawing into position.
    liveTransform.set(withTiming({...nextTransform}, {duration: ZOOM_DURATION_MS}));
    commitTransform(nextTransform);
  };

  return {...view, isMeasured, liveTransform, commitTransform, multiplyZoom, handleLayout};
}
