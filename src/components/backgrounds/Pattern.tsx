import {memo, type ReactElement, useId} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated from 'react-native-reanimated';
import Svg, {Defs, Path, RadialGradient, Stop} from 'react-native-svg';

import type {PatternName} from '../../theme/palettes';
import {layoutStyles} from '../layoutStyles';
import {CANVAS_BLEED, CANVAS_HEIGHT, CANVAS_WIDTH, type PatternLayer} from './patternLayer';
import {PATTERNS} from './patterns';
import {useBackdropPlayState} from './useBackdropPlayState';

const VIEW_BOX = [
  -CANVAS_BLEED,
  -CANVAS_BLEED,
  CANVAS_WIDTH + 2 * CANVAS_BLEED,
  CANVAS_HEIGHT + CANVAS_BLEED,
].join(' ');

interface Props {
  name: PatternName;
  color: string;
  /** In points. The pattern fades to nothing at this distance from the top. */
  height: number;
  isAnimated: boolean;
}

/** A pattern in the top right corner of its parent. */
export const Pattern = memo(function Pattern({name, color, height, isAnimated}: Props) {
  const layers = PATTERNS[name];
  const scale = height / CANVAS_HEIGHT;
  const bleed = CANVAS_BLEED * scale;
  return (
    <View style={[styles.frame, {height, maxWidth: CANVAS_WIDTH * scale}]}>
      <View style={[layoutStyles.fill, {marginTop: -bleed, marginHorizontal: -bleed}]}>
        {isAnimated ? (
          layers.map((layer, index) => (
            <AnimatedLayer key={`${name}-${index}`} layer={layer} color={color} scale={scale} />
          ))
        ) : (
          <LayerDrawing layers={layers} color={color} />
        )}
      </View>
    </View>
  );
});

function AnimatedLayer({
  layer,
  color,
  scale,
}: {
  layer: PatternLayer;
  color: string;
  scale: number;
}): ReactElement {
  const animationPlayState = useBackdropPlayState();
  return (
    <Animated.View
      style={[
        layoutStyles.overlay,
        styles.layer,
        {...layer.createMotion(scale), animationIterationCount: 'infinite', animationPlayState},
      ]}
    >
      <LayerDrawing layers={[layer]} color={color} />
    </Animated.View>
  );
}

function LayerDrawing({layers, color}: {layers: readonly PatternLayer[]; color: string}): ReactElement {
  const gradientId = useId();
  const gradient = `url(#${gradientId})`;
  return (
    <Svg width="100%" height="100%" viewBox={VIEW_BOX} preserveAspectRatio="xMaxYMin slice">
      <Defs>
        {/* The transform stretches the circle to an ellipse around the canvas's top right corner. */}
        <RadialGradient
          id={gradientId}
          cx={CANVAS_HEIGHT}
          cy={0}
          r={CANVAS_HEIGHT}
          gradientUnits="userSpaceOnUse"
          gradientTransform={`scale(${CANVAS_WIDTH / CANVAS_HEIGHT} 1)`}
        >
          <Stop offset={0.4} stopColor={color} />
          <Stop offset={0.68} stopColor={color} stopOpacity={0.22} />
          <Stop offset={0.95} stopColor={color} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      {layers.map(({path, strokeWidth, opacity}, index) => (
        <Path
          key={index}
          d={path}
          fill={strokeWidth ? 'none' : gradient}
          stroke={strokeWidth ? gradient : 'none'}
          strokeWidth={strokeWidth}
          strokeLinecap="round"
          opacity={opacity}
        />
      ))}
    </Svg>
  );
}

const styles = StyleSheet.create({
  frame: {position: 'absolute', top: 0, right: 0, width: '100%', overflow: 'hidden'},
  layer: {transformOrigin: 'right top'},
});
