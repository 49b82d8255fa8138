import {type ReactElement, useDeferredValue, useMemo} from 'react';
import {StyleSheet, View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';

import {radius} from '../../theme/layout';
import {useAppTheme} from '../../theme/useAppTheme';
import {FieldDiagram, type FieldDiagramProps} from './FieldDiagram';
import {TargetButtons} from './TargetButtons';
import {type FieldGestureHandlers, useFieldGestures} from './useFieldGestures';
import type {FieldViewport} from './useFieldViewport';
import {clampTransform, MIN_ZOOM} from './viewTransform';

interface Props extends Omit<FieldDiagramProps, 'projection' | 'borderRadius'>, FieldGestureHandlers {
  viewport: FieldViewport;
}

/**
 * A FieldDiagram that fills its parent, with zoom, pan, taps and drags. Draw marks with `viewport.projection`,
 * and keep `onTap` stable so that the screen-reader buttons do not render again.
 *
 * An SVG surface is a bitmap on a phone, and the whole field at full zoom would take about 100 MB. Only the
 * visible part is therefore drawn sharp, after each gesture. A magnified overview fills in around it meanwhile.
 */
export function InteractiveField({
  viewport,
  onTap,
  onDragStart,
  children,
  ...diagramProps
}: Props): ReactElement {
  const {fieldColors} = useAppTheme();
  const {projection, baseProjection, bounds, transform, liveTransform, isMeasured, handleLayout} = viewport;
  const {layout, isFarHalfDimmed} = diagramProps;
  // Label placement is the costliest step, and its result for an unmeasured frame would be discarded.
  const labels = isMeasured ? diagramProps.labels : undefined;
  const gesture = useFieldGestures(viewport, {onTap, onDragStart});

  // These are invisible, so they follow a change in a later render.
  const targetButtons = useDeferredValue(
    useMemo(
      () => <TargetButtons layout={layout} projection={projection} onTap={onTap} />,
      [layout, projection, onTap],
    ),
  );
  const surroundStyle = {backgroundColor: fieldColors.surround};
  const liveStyle = useAnimatedStyle(() => {
    const {zoom, x, y} = clampTransform(liveTransform.get(), bounds);
    return {transform: [{translateX: x}, {translateY: y}, {scale: zoom}]};
  });
  // Cancels `liveStyle` between gestures. It is committed together with `projection`, so the field never jumps.
  const inverseStyle = {
    transform: [{scale: 1 / transform.zoom}, {translateX: -transform.x}, {translateY: -transform.y}],
  };

  return (
    <View onLayout={handleLayout} style={[styles.frame, surroundStyle]}>
      <GestureDetector gesture={gesture}>
        <View
          testID="field"
          collapsable={false}
          style={[styles.layer, projection.viewSize, !isMeasured && styles.collapsed]}
        >
          <Animated.View style={[styles.layer, projection.viewSize, liveStyle]}>
            {transform.zoom > MIN_ZOOM && (
              <FieldDiagram
                layout={layout}
                projection={baseProjection}
                isFarHalfDimmed={isFarHalfDimmed}
                borderRadius={0}
              />
            )}
            <View style={[styles.layer, surroundStyle, inverseStyle]}>
              <FieldDiagram {...diagramProps} labels={labels} projection={projection} borderRadius={0}>
                {targetButtons}
                {children}
              </FieldDiagram>
            </View>
          </Animated.View>
        </View>
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {flex: 1, overflow: 'hidden', borderRadius: radius.card},
  layer: {position: 'absolute', top: 0, left: 0, transformOrigin: 'left top'},
  collapsed: {width: 0, overflow: 'hidden'},
});
