import {memo, type ReactElement} from 'react';
import {FlatList, ScrollView, StyleSheet, View} from 'react-native';

import {AppText} from '../../components/AppText';
import {layoutStyles} from '../../components/layoutStyles';
import {useMeasuredSize} from '../../components/useMeasuredSize';
import {getPixelSize} from '../../domain/export/imageLayout';
import {joinLabels} from '../../domain/text/joinLabels';
import {radius, spacing} from '../../theme/layout';
import {useAppTheme} from '../../theme/useAppTheme';
import type {ExportImage} from './ExportImage';
import {ScaledImage} from './ScaledImage';

const BORDER_WIDTH = 1;
const MIN_ZOOM = 1.5;

interface Props {
  images: readonly ExportImage[];
  /** Shows each image at least at its own size, scrolling sideways. */
  isZoomed: boolean;
}

export const ImagePreviewList = memo(function ImagePreviewList({images, isZoomed}: Props) {
  const {colors} = useAppTheme();
  const [size, handleLayout] = useMeasuredSize();

  function renderPreview(image: ExportImage, index: number, width: number): ReactElement {
    const imageWidth = isZoomed ? Math.max(image.size.width, MIN_ZOOM * width) : width - 2 * BORDER_WIDTH;
    const pixelSize = getPixelSize(image.size);
    return (
      <View style={styles.preview}>
        <ScrollView horizontal scrollEnabled={isZoomed}>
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
          renderItem={({item, index}) => renderPreview(item, index, size.width)}
          initialNumToRender={1}
          maxToRenderPerBatch={1}
          windowSize={2}
          contentContainerStyle={styles.list}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  list: {flexGrow: 1, justifyContent: 'center'},
  preview: {gap: spacing.small, paddingBottom: spacing.gap},
  border: {borderWidth: BORDER_WIDTH, borderRadius: radius.small, overflow: 'hidden'},
});
