import {memo, type ReactElement} from 'react';
import {FlatList, ScrollView, StyleSheet, View} from 'react-native';

import {AppText} from '../../components/AppText';
import {layoutStyles} from '../../components/layoutStyles';
import {useMeasuredSize} from '../../components/useMeasuredSize';
import {getPixelSize} from '../../domain/export/imageLayout';
import type {Size} from '../../domain/field/geometry';
import {joinLabels} from '../../domain/text/joinLabels';
import {radius, spacing} from '../../theme/layout';
import {useAppTheme} from '../../theme/useAppTheme';
import type {ExportImage} from './ExportImage';
import {ScaledImage} from './ScaledImage';

const BORDER_WIDTH = 1;
const MIN_ZOOM = 1.5;
/** Kept free below a fitted image. */
const CAPTION_HEIGHT = 42;

interface Props {
  images: readonly ExportImage[];
  /** Shows each image at least at its own size, scrolling sideways. */
  isZoomed: boolean;
}

/** Returns the largest width at which the whole image fits in `viewport`. */
function getFittedWidth({width, height}: Size, viewport: Size): number {
  return Math.min(viewport.width - 2 * BORDER_WIDTH, ((viewport.height - CAPTION_HEIGHT) * width) / height);
}

export const ImagePreviewList = memo(function ImagePreviewList({images, isZoomed}: Props) {
  const {colors} = useAppTheme();
  const [size, handleLayout] = useMeasuredSize();

  function renderPreview(image: ExportImage, index: number, viewport: Size): ReactElement {
    const fittedWidth = getFittedWidth(image.size, viewport);
    const imageWidth = isZoomed ? Math.max(image.size.width, MIN_ZOOM * fittedWidth) : fittedWidth;
    const pixelSize = getPixelSize(image.size);
    return (
      <View style={styles.preview}>
        <ScrollView horizontal scrollEnabled={isZoomed} contentContainerStyle={styles.centered}>
          <View style={[styles.border, {borderColor: colors.outline}]}>
            <ScaledImage image={image} width={imageWidth} />
          </View>
        </ScrollView>
        <AppText variant="caption" color="secondaryText" isCentered>
          {joinLabels([
            images.length > 1 && `Image ${index + 1} of ${images.length}`,
            `PNG, ${pixelSize.width} × ${pixelSize.height}`,
          ])}
        </AppText>
      </View>
    );
  }

  return (
    <View onLayout={handleLayout} style={layoutStyles.fill}>
      {size && (
        // Each diagram holds full-size bitmaps, so only the images near the viewport are mounted.
        <FlatList
          data={images}
          keyExtractor={image => image.fileName}
          renderItem={({item, index}) => renderPreview(item, index, size)}
          initialNumToRender={1}
          maxToRenderPerBatch={1}
          windowSize={2}
          contentContainerStyle={styles.centered}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  centered: {flexGrow: 1, justifyContent: 'center'},
  preview: {gap: spacing.small, paddingBottom: spacing.gap},
  border: {borderWidth: BORDER_WIDTH, borderRadius: radius.small, overflow: 'hidden'},
});
