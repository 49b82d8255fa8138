import {memo} from 'react';

import {IconButton} from '../IconButton';
import type {FieldViewport} from './useFieldViewport';
import {MAX_ZOOM, MIN_ZOOM} from './viewTransform';

const ZOOM_STEP = 2;

/** Two buttons for the caller's row or column. They sit outside the field, where they cannot cover a bunker. */
export const ZoomButtons = memo(function ZoomButtons({viewport}: {viewport: FieldViewport}) {
  const {transform, multiplyZoom} = viewport;
  return (
    <>
      <IconButton
        icon="magnify-minus-outline"
        accessibilityLabel="Zoom out"
        fill="control"
        disabled={transform.zoom <= MIN_ZOOM}
        onPress={() => multiplyZoom(1 / ZOOM_STEP)}
      />
      <IconButton
        icon="magnify-plus-outline"
        accessibilityLabel="Zoom in"
        fill="control"
        disabled={transform.zoom >= MAX_ZOOM}
        onPress={() => multiplyZoom(ZOOM_STEP)}
      />
    </>
  );
});
