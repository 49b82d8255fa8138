import {useRef} from 'react';
import {
  useCompetingGestures,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import {useSharedValue} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';

import {getDistance, type Point} from '../../domain/field/geometry';
import type {FieldDrag, FieldTouch} from '../../domain/field/hitTesting';
import {HIT_RADIUS_PT, toFieldTouch, toViewPoint} from '../../domain/field/projection';
import type {FieldViewport} from './useFieldViewport';
import {panTransform, zoomTransform} from './viewTransform';

/** A touch that moves further is a drag. */
const TAP_SLOP_PT = 10;
/** A press in gloves often outlasts the default of 500 ms. */
const MAX_TAP_DURATION_MS = 1500;

export interface FieldGestureHandlers {
  onTap: (touch: FieldTouch) => void;
  /** Receives the touch where the finger went down. Return null to let the drag pan the view. */
  onDragStart: (touch: FieldTouch) => FieldDrag | null;
}

/** Zoom and pan stay on the UI thread. Taps and claimed drags go to `handlers` on the JS thread. */
export function useFieldGestures(
  {projection, bounds, liveTransform, commitTransform}: FieldViewport,
  handlers: FieldGestureHandlers,
): ReturnType<typeof useCompetingGestures> {
  const activeDrag = useRef<FieldDrag | null>(null);
  const downPoint = useSharedValue<Point>({x: 0, y: 0});
  const isPanning = useSharedValue(false);

  const handleTap = (point: Point): void => {
    const touch = toFieldTouch(projection, point);
    const distanceToField = getDistance(point, toViewPoint(projection, touch.position));
    if (distanceToField <= HIT_RADIUS_PT) handlers.onTap(touch);
  };
  const startDrag = (point: Point): void => {
    activeDrag.current = handlers.onDragStart(toFieldTouch(projection, point));
    if (!activeDrag.current) isPanning.set(true);
  };
  const moveDrag = (point: Point): void => activeDrag.current?.onMove?.(toFieldTouch(projection, point));
  const endDrag = (point: Point): void => {
    activeDrag.current?.onEnd(toFieldTouch(projection, point));
    activeDrag.current = null;
  };
  const cancelDrag = (): void => {
    activeDrag.current?.onCancel?.();
    activeDrag.current = null;
  };
  const switchToPanning = (): void => {
    'worklet';
    if (!isPanning.get()) scheduleOnRN(cancelDrag);
    isPanning.set(true);
  };

  const tap = useTapGesture({
    maxDistance: TAP_SLOP_PT,
    maxDuration: MAX_TAP_DURATION_MS,
    onActivate: ({x, y}) => {
      'worklet';
      scheduleOnRN(handleTap, {x, y});
    },
  });

  const pan = usePanGesture({
    minDistance: TAP_SLOP_PT,
    averageTouches: true,
    // The translation restarts from 0 on activation, so it cannot give the point where the finger went down.
    onBegin: ({x, y}) => {
      'worklet';
      downPoint.set({x, y});
      isPanning.set(false);
    },
    onActivate: ({numberOfPointers}) => {
      'worklet';
      // `isPanning` is true already if this finger is what remains of a pinch.
      if (numberOfPointers === 1 && !isPanning.get()) scheduleOnRN(startDrag, downPoint.get());
    },
    onUpdate: ({x, y, changeX, changeY, numberOfPointers}) => {
      'worklet';
      if (numberOfPointers > 1) switchToPanning();
      if (isPanning.get()) {
        liveTransform.set(panTransform(liveTransform.get(), {x: changeX, y: changeY}, bounds));
      } else {
        scheduleOnRN(moveDrag, {x, y});
      }
    },
    onDeactivate: ({x, y, canceled}) => {
      'worklet';
      if (isPanning.get()) scheduleOnRN(commitTransform, liveTransform.get());
      if (isPanning.get() || canceled) scheduleOnRN(cancelDrag);
      else scheduleOnRN(endDrag, {x, y});
    },
  });

  // The focal point jumps when one finger lifts, so the pinch only scales and the pan does all the moving.
  const pinch = usePinchGesture({
    onActivate: switchToPanning,
    onUpdate: ({scaleChange, focalX, focalY}) => {
      'worklet';
      liveTransform.set(zoomTransform(liveTransform.get(), scaleChange, {x: focalX, y: focalY}, bounds));
    },
    onDeactivate: () => {
      'worklet';
      scheduleOnRN(commitTransform, liveTransform.get());
    },
  });

  return useCompetingGestures(useSimultaneousGestures(pan, pinch), tap);
}
