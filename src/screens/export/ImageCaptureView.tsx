import {type ReactElement, useEffect, useRef} from 'react';
import {PixelRatio, StyleSheet, View} from 'react-native';

import {layoutStyles} from '../../components/layoutStyles';
import {getPixelSize} from '../../domain/export/imageLayout';
import type {ExportImage} from './ExportImage';
import {ScaledImage} from './ScaledImage';

interface Props {
  image: ExportImage;
  /** Called once the native view exists and can be captured. */
  onReady: (view: View) => void;
}

/**
 * Draws `image` for capture, behind the screen that follows it. The view covers exactly the PNG's pixel size,
 * because view-shot crops instead of scaling on iOS, and allocates a bitmap of the view's own size on Android.
 */
export function ImageCaptureView({image, onReady}: Props): ReactElement {
  const viewRef = useRef<View>(null);

  useEffect(() => {
    // Effects can run before the UI thread has mounted the views. The second frame follows the mount.
    let frameId = requestAnimationFrame(() => {
      frameId = requestAnimationFrame(() => viewRef.current && onReady(viewRef.current));
    });
    return () => cancelAnimationFrame(frameId);
  }, [onReady]);

  return (
    <View aria-hidden testID="image-capture" style={[layoutStyles.overlay, styles.container]}>
      <ScaledImage
        viewRef={viewRef}
        image={image}
        width={getPixelSize(image.size).width / PixelRatio.get()}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // Keeps the image off neighboring screens during a swipe back. A capture ignores the clipping of ancestors.
  container: {overflow: 'hidden'},
});
