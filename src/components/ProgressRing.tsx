import {type ReactElement, type ReactNode, useEffect} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedProps,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, {Circle} from 'react-native-svg';

import type {ToneColor} from '../theme/createColors';
import {useAppTheme} from '../theme/useAppTheme';
import {layoutStyles} from './layoutStyles';
import {useMeasuredSize} from './useMeasuredSize';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

const CIRCLE_PROPS = {cx: 50, cy: 50, r: 47, strokeWidth: 5.4, fill: 'none'};
const CIRCUMFERENCE = 2 * Math.PI * CIRCLE_PROPS.r;
/** Longer than the interval between updates of `remainingMs`, so that a late update does not halt the ring. */
const EXTRAPOLATION_MS = 1500;

interface Props {
  /** Update it about once a second. The UI thread animates the ring between updates. */
  remainingMs: number;
  durationMs: number;
  isRunning: boolean;
  color: ToneColor;
  /** Returns the content at the center of the ring. */
  children: (diameter: number) => ReactNode;
}

/** A ring that empties as time runs out, at the largest size that fits its parent. */
export function ProgressRing({remainingMs, durationMs, isRunning, color, children}: Props): ReactElement {
  const {colors} = useAppTheme();
  const [size, handleLayout] = useMeasuredSize();
  const remainingShare = useSharedValue(remainingMs / durationMs);
  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: CIRCUMFERENCE * (1 - remainingShare.get()),
  }));

  useEffect(() => {
    remainingShare.set(remainingMs / durationMs);
    if (!isRunning) return;
    const duration = Math.min(remainingMs, EXTRAPOLATION_MS);
    // Under reduced motion the default would jump to the target, which lies ahead of the clock.
    const config = {duration, easing: Easing.linear, reduceMotion: ReduceMotion.Never};
    remainingShare.set(withTiming((remainingMs - duration) / durationMs, config));
  }, [remainingShare, remainingMs, durationMs, isRunning]);

  const diameter = size ? Math.min(size.width, size.height) : 0;
  return (
    <View onLayout={handleLayout} style={styles.frame}>
      <View style={[styles.square, {width: diameter, height: diameter}]}>
        <View aria-hidden style={[layoutStyles.overlay, styles.startAtTop]}>
          <Svg width={diameter} height={diameter} viewBox="0 0 100 100">
            <Circle {...CIRCLE_PROPS} stroke={colors.control} />
            <AnimatedCircle
              {...CIRCLE_PROPS}
              stroke={colors[color]}
              strokeLinecap="round"
              strokeDasharray={[CIRCUMFERENCE, CIRCUMFERENCE]}
              animatedProps={animatedProps}
            />
          </Svg>
        </View>
        {diameter > 0 && children(diameter)}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {flex: 1, minHeight: 200, alignItems: 'center', justifyContent: 'center'},
  square: {position: 'absolute', alignItems: 'center', justifyContent: 'center'},
  startAtTop: {transform: [{rotate: '-90deg'}]},
});
