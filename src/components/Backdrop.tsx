import {memo, useId} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Circle, Defs, RadialGradient, Rect, Stop} from 'react-native-svg';

import type {ToneColor} from '../theme/createColors';
import {useAppTheme} from '../theme/useAppTheme';

const SIZE = 420;
const STREAM_COUNT = 7;
const BALLS_PER_STREAM = 14;

const BALLS = Array.from({length: STREAM_COUNT * BALLS_PER_STREAM}, (_, index) => {
  const streamIndex = index % STREAM_COUNT;
  const progress = Math.floor(index / STREAM_COUNT) / BALLS_PER_STREAM;
  return {
    cx: SIZE + 40 - streamIndex * 42 - progress * 150,
    cy: progress * 290 + streamIndex * 5,
    r: 1.3 + (index % 3) * 0.4,
    opacity: 0.2 * (1 - progress),
  };
});

/** A glow with paint streams in the top right corner of a screen. */
export const Backdrop = memo(function Backdrop({color}: {color: ToneColor}) {
  const {colors} = useAppTheme();
  const gradientId = useId();
  return (
    <View aria-hidden style={styles.backdrop}>
      <Svg width={SIZE} height={SIZE}>
        <Defs>
          <RadialGradient id={gradientId} cx={SIZE - 30} cy={30} r={SIZE - 30} gradientUnits="userSpaceOnUse">
            <Stop offset={0} stopColor={colors[color]} stopOpacity={0.2} />
            <Stop offset={1} stopColor={colors[color]} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Rect width={SIZE} height={SIZE} fill={`url(#${gradientId})`} />
        {BALLS.map((ball, index) => (
          <Circle key={index} {...ball} fill={colors[color]} />
        ))}
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  backdrop: {position: 'absolute', top: 0, right: 0, pointerEvents: 'none'},
});
