import {observer} from 'mobx-react-lite';
import {memo} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';

import {AppText} from '../../../components/AppText';
import {ShapeIcon} from '../../../components/field/ShapeIcon';
import {Row} from '../../../components/Row';
import {Touchable} from '../../../components/Touchable';
import {useMeasuredSize} from '../../../components/useMeasuredSize';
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

/** If not all columns fit, the last visible one is cut in half to show that the palette scrolls. */
function getButtonWidth(paletteWidth: number, columnCount: number, minWidth: number): number {
  const fittingCount = paletteWidth / minWidth;
  return paletteWidth / (fittingCount >= columnCount ? columnCount : Math.floor(fittingCount - 0.5) + 0.5);
}

/** Shows all shapes at once where they fit, and otherwise scrolls sideways. */
export const ShapePalette = observer(function ShapePalette({editor}: EditorProps) {
  const {colors} = useAppTheme();
  const {isLandscape, isShort, fontScale} = useScreenLayout();
  const portraitKind = isShort ? 'shortPortrait' : 'portrait';
  const columnCount = COLUMN_COUNTS[isLandscape ? 'landscape' : portraitKind];
  const [size, handleLayout] = useMeasuredSize();
  const minButtonWidth = MIN_TOUCH_SIZE * fontScale;
  const buttonWidth = size ? getButtonWidth(size.width, columnCount, minButtonWidth) : minButtonWidth;
  const selectedShape = editor.tool === 'bunker' ? editor.shape : null;
  return (
    <ScrollView
      horizontal
      alwaysBounceHorizontal={false}
      style={[styles.palette, {backgroundColor: colors.card}]}
      onLayout={handleLayout}
    >
      <View role="radiogroup" aria-label="Bunker shape">
        {splitIntoRows(columnCount).map((shapes, rowIndex) => (
          <Row key={rowIndex} gap={0} align="stretch">
            {shapes.map(shape => (
              <ShapeButton
                key={shape}
                width={buttonWidth}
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
  width: number;
  isSelected: boolean;
  onSelect: (shape: BunkerShape) => void;
}

const ShapeButton = memo(function ShapeButton({shape, width, isSelected, onSelect}: ShapeButtonProps) {
  const {colors} = useAppTheme();
  const {isLandscape} = useScreenLayout();
  const {label} = SHAPE_SPECS[shape];
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      accessibilityLabel={label}
      fill={isSelected ? 'control' : 'card'}
      onPress={() => onSelect(shape)}
      style={[styles.button, {width, borderColor: isSelected ? colors.accent : colors.card}]}
    >
      <ShapeIcon shape={shape} isHorizontal={isLandscape} />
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
  button: {alignItems: 'center', paddingTop: 3, borderWidth: 2, borderRadius: radius.control},
  labelBox: {flexGrow: 1, justifyContent: 'center'},
  label: {fontFamily: fontFamilies.condensedSemiBold, fontSize: 11, lineHeight: 13.2},
});
