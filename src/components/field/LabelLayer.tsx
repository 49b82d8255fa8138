import {memo} from 'react';
import {StyleSheet, Text, View} from 'react-native';

import {computeFieldLabels, type LabelOptions} from '../../domain/field/fieldLabels';
import type {FieldLayout} from '../../domain/field/fieldLayout';
import type {Rect} from '../../domain/field/geometry';
import type {FieldProjection} from '../../domain/field/projection';
import {clampToRange} from '../../domain/range';
import {fontFamilies} from '../../theme/typography';
import {useAppTheme} from '../../theme/useAppTheme';
import {layoutStyles} from '../layoutStyles';

const FONT_SIZE_METERS = 1.08;
const FONT_SIZE_RANGE_PT = {min: 9, max: 13};

interface LabelProps extends Rect {
  text: string;
  fontSize: number;
}

const Label = memo(function Label({text, fontSize, x, y, width, height}: LabelProps) {
  const {fieldColors} = useAppTheme();
  const colorStyle = {color: fieldColors.label, backgroundColor: fieldColors.labelBackground};
  return (
    <Text
      allowFontScaling={false}
      numberOfLines={1}
      style={[styles.label, colorStyle, {left: x, top: y, width, fontSize, lineHeight: height}]}
    >
      {text}
    </Text>
  );
});

interface Props extends LabelOptions {
  layout: FieldLayout;
  projection: FieldProjection;
}

/** Labels are React Native text, because SVG text loses its font in a captured image. */
export const LabelLayer = memo(function LabelLayer({layout, projection, ...options}: Props) {
  const fontSize =
    options.fontSize ?? clampToRange(projection.pointsPerMeter * FONT_SIZE_METERS, FONT_SIZE_RANGE_PT);
  return (
    <View aria-hidden style={layoutStyles.overlay}>
      {computeFieldLabels(layout, projection, {...options, fontSize}).map(({id, text, bounds}) => (
        <Label key={id} text={text} fontSize={fontSize} {...bounds} />
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  label: {
    position: 'absolute',
    fontFamily: fontFamilies.condensedSemiBold,
    includeFontPadding: false,
    textAlign: 'center',
    borderRadius: 3,
  },
});
