import {observer} from 'mobx-react-lite';
import {memo} from 'react';
import {ScrollView, StyleSheet, useWindowDimensions, View} from 'react-native';

import {AppText} from '../../../components/AppText';
import {ShapeIcon} from '../../../components/field/ShapeIcon';
import {Row} from '../../../components/Row';
import {Touchable} from '../../../components/Touchable';
import {useScreenLayout} from '../../../components/useScreenLayout';
import {SHAPE_SPECS} from '../../../domain/field/bunkerShapes';
import {BUNKER_SHAPES, type BunkerShape} from '../../../domain/field/fieldLayout';
import {MIN_TOUCH_SIZE, radius} from '../../../theme/layout';
import {fontFamilies} from '../../../theme/typography';
import {useAppTheme} from '../../../theme/useAppTheme';
import type {EditorProps} from './EditorProps';

const COLUMN_COUNTS = {landscape: 5, portrait: 7, shortPortrait: BUNKER_SHAPES.length};

function splitIntoRows(columnCount: number): BunkerShape[][] {
  return Array.from({length: Math.ceil(BUNKER_SHAPES.length / columnCount)}, (_, rowIndex) =>
    BUNKER_SHAPES.slice(rowIndex * columnCount, (rowIndex + 1) * columnCount),
  );
}

/** Shows all shapes at once where they fit, and otherwise scrolls sideways. */
export const ShapePalette = observer(function ShapePalette({editor}: EditorProps) {
  const {colors} = useAppTheme();
  const {isLandscape, isShort} = useScreenLayout();
  const portraitKind = isShort ? 'shortPortrait' : 'portrait';
  const rows = splitIntoRows(COLUMN_COUNTS[isLandscape ? 'landscape' : portraitKind]);
  const selectedShape = editor.tool === 'bunker' ? editor.shape : null;
  return (
    <ScrollView
      horizontal
      alwaysBounceHorizontal={false}
      style={[styles.palette, {backgroundColor: colors.card}]}
      contentContainerStyle={styles.grow}
    >
      <View role="radiogroup" aria-label="Bunker shape" style={styles.grow}>
        {rows.map((shapes, rowIndex) => (
          <Row key={rowIndex} gap={0} align="stretch">
            {shapes.map(shape => (
              <ShapeButton
                key={shape}
                shape={shape}
                isSelected={shape === selectedShape}
                onSelect={editor.selectShape}
              />
            ))}
          </Row>
        ))}
      </View>
    </ScrollView>
  );
});

interface ShapeButtonProps {
  shape: BunkerShape;
  isSelected: boolean;
  onSelect: (shape: BunkerShape) => void;
}

const ShapeButton = memo(function ShapeButton({shape, isSelected, onSelect}: ShapeButtonProps) {
  const {colors} = useAppTheme();
  const {fontScale} = useWindowDimensions();
  const {label} = SHAPE_SPECS[shape];
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      accessibilityLabel={label}
      fill={isSelected ? 'control' : 'card'}
      onPress={() => onSelect(shape)}
      style={[
        styles.button,
        {width: MIN_TOUCH_SIZE * fontScale, borderColor: isSelected ? colors.accent : colors.card},
      ]}
    >
      <ShapeIcon shape={shape} />
      <View style={styles.labelBox}>
        <AppText
          color={isSelected ? 'text' : 'secondaryText'}
          isCentered
          numberOfLines={2}
          style={styles.label}
        >
          {label}
        </AppText>
      </View>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  palette: {flexGrow: 0, borderRadius: radius.control},
  grow: {flexGrow: 1},
  button: {flexGrow: 1, alignItems: 'center', paddingTop: 3, borderWidth: 2, borderRadius: radius.control},
  labelBox: {flexGrow: 1, justifyContent: 'center'},
  label: {fontFamily: fontFamilies.condensedSemiBold, fontSize: 11, lineHeight: 13.2},
});
