import {observer} from 'mobx-react-lite';
import {type Ref, useMemo} from 'react';
import {StyleSheet, View} from 'react-native';
import {ThemeProvider} from 'react-native-paper';

import {useServices} from '../../services/ServicesContext';
import {createTheme} from '../../theme/createTheme';
import {getPalette} from '../../theme/palettes';
import type {ExportImage} from './ExportImage';

interface Props {
  image: ExportImage;
  width: number;
  viewRef?: Ref<View>;
}

/**
 * An untransformed view of `width` that shows `image`, laid out at its own fixed size and scaled to fit.
 * Images use the light variant of the user's theme, which stays legible in sunlight and in print.
 */
export const ScaledImage = observer(function ScaledImage({image, width, viewRef}: Props) {
  const {themeId} = useServices().settingsStore.settings;
  const theme = useMemo(() => createTheme(getPalette(themeId), false), [themeId]);
  const scale = width / image.size.width;
  const frameStyle = {width, height: image.size.height * scale, backgroundColor: theme.colors.background};
  // `scale` would also scale the z axis, and iOS captures only 2D transforms.
  const transform = [{scaleX: scale}, {scaleY: scale}];

  return (
    <View ref={viewRef} collapsable={false} style={[styles.frame, frameStyle]}>
      <View style={[styles.content, image.size, {transform}]}>
        <ThemeProvider theme={theme}>{image.content}</ThemeProvider>
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  frame: {overflow: 'hidden'},
  content: {position: 'absolute', top: 0, left: 0, transformOrigin: 'top left'},
});
