import {PixelRatio, Platform, type View} from 'react-native';
import {captureRef} from 'react-native-view-shot';

import type {ImageCapture, PixelSize} from '../FileAdapters';
import {moveToCache} from './fileCache';

const CAPTURE_TIMEOUT_MS = 15_000;

async function captureToCache(view: View, size: PixelSize): Promise<string> {
  // `width` and `height` are points on iOS and pixels on Android.
  const pixelsPerUnit = Platform.OS === 'ios' ? PixelRatio.get() : 1;
  const temporaryUri = await captureRef(view, {
    format: 'png',
    result: 'tmpfile',
    width: size.width / pixelsPerUnit,
    height: size.height / pixelsPerUnit,
    // The default iOS method returns a blank image for a large view. This one does not scale the view to `size`.
    useRenderInContext: true,
  });
  return moveToCache(temporaryUri, 'capture.png');
}

/** The view must measure `size` divided by `PixelRatio.get()`. */
export const imageCapture: ImageCapture = {
  // On Android, captureRef can stay pending forever.
  captureView: (view, size) =>
    new Promise((resolve, reject) => {
      const timeoutId = setTimeout(
        () => reject(new Error(`captureRef did not settle within ${CAPTURE_TIMEOUT_MS} ms`)),
        CAPTURE_TIMEOUT_MS,
      );
      captureToCache(view, size)
        .finally(() => clearTimeout(timeoutId))
        .then(resolve, reject);
    }),
};
