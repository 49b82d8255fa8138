import {type ReactElement, type ReactNode, useEffect, useRef} from 'react';
import type {StyleProp, ViewStyle} from 'react-native';
import Animated, {useAnimatedStyle, useSharedValue, withSequence, withTiming} from 'react-native-reanimated';

interface Props {
  /** The view pulses each time this value changes. */
  value: unknown;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function PulseView({value, style, children}: Props): ReactElement {
  const scale = useSharedValue(1);
  const previousValue = useRef(value);
  const pulseStyle = useAnimatedStyle(() => ({transform: [{scale: scale.get()}]}));

  useEffect(() => {
    if (previousValue.current === value) return;
    previousValue.current = value;
    scale.set(withSequence(withTiming(1.1, {duration: 50}), withTiming(1, {duration: 200})));
  }, [scale, value]);

  return <Animated.View style={[style, pulseStyle]}>{children}</Animated.View>;
}
