import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Path} from 'react-native-svg';

import type {ColorName} from '../theme/createColors';
import {useAppTheme} from '../theme/useAppTheme';
import {useMeasuredSize} from './useMeasuredSize';

const HEIGHT = 13;
const SLANT = 4;
const MAX_GAP = 4;

interface Props {
  segmentCount: number;
  /** A fraction fills part of a segment. */
  filledCount: number;
  color: ColorName;
  trackColor?: ColorName;
}

function buildSegmentsPath(width: number, segmentCount: number, drawnCount: number): string {
  const gap = Math.min(MAX_GAP, width / segmentCount / 4);
  const pitch = (width - SLANT + gap) / segmentCount;
  return Array.from({length: Math.ceil(drawnCount)}, (_, index) => {
    const segmentWidth = (pitch - gap) * Math.min(1, drawnCount - index);
    return `M${index * pitch + SLANT} 0h${segmentWidth}l${-SLANT} ${HEIGHT}h${-segmentWidth}z`;
  }).join('');
}

/** A decorative progress bar of slanted segments. */
export function SegmentBar({segmentCount, filledCount, color, trackColor = 'outline'}: Props): ReactElement {
  const {colors} = useAppTheme();
  const [size, handleLayout] = useMeasuredSize();
  return (
    <View aria-hidden onLayout={handleLayout} style={styles.bar}>
      {size && (
        <Svg width={size.width} height={HEIGHT} style={StyleSheet.absoluteFill}>
          <Path d={buildSegmentsPath(size.width, segmentCount, segmentCount)} fill={colors[trackColor]} />
          <Path d={buildSegmentsPath(size.width, segmentCount, filledCount)} fill={colors[color]} />
        </Svg>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {height: HEIGHT, alignSelf: 'stretch'},
});
