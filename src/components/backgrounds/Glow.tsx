import {type ReactElement, useId} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Defs, RadialGradient, Rect, Stop} from 'react-native-svg';

/** A radial fade from the top right corner of its parent. */
export function Glow({color, radius}: {color: string; radius: number}): ReactElement {
  const gradientId = useId();
  return (
    <View style={styles.glow}>
      <Svg width={radius} height={radius}>
        <Defs>
          <RadialGradient id={gradientId} cx={radius} cy={0} r={radius} gradientUnits="userSpaceOnUse">
            <Stop offset={0.1} stopColor={color} />
            <Stop offset={1} stopColor={color} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Rect width={radius} height={radius} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  glow: {position: 'absolute', top: 0, right: 0},
});
