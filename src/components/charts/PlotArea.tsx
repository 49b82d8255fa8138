import {scaleLinear} from 'd3-scale';
import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import Svg from 'react-native-svg';

import {layoutStyles} from '../layoutStyles';
import {useMeasuredSize} from '../useMeasuredSize';

/** Keeps the markers at the ends of the range inside the drawing. */
export const PLOT_INSET = 8;

export interface PlotProps {
  /** In time order. */
  values: readonly number[];
  /** The values at the bottom and at the top of the plot. */
  domain: readonly [number, number];
}

interface Props extends Pick<PlotProps, 'domain'> {
  children: (width: number, getY: (value: number) => number) => ReactNode;
}

/** An SVG canvas that fills its parent, with a vertical scale. */
export function PlotArea({domain, children}: Props): ReactElement {
  const [size, handleLayout] = useMeasuredSize();
  return (
    <View aria-hidden onLayout={handleLayout} style={layoutStyles.fill}>
      {size && (
        <Svg {...size} style={layoutStyles.overlay}>
          {children(size.width, scaleLinear(domain, [size.height - PLOT_INSET, PLOT_INSET]))}
        </Svg>
      )}
    </View>
  );
}
