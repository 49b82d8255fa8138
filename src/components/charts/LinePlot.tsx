import {scaleLinear} from 'd3-scale';
import {area, line} from 'd3-shape';
import type {ReactElement} from 'react';
import {Circle, G, Path} from 'react-native-svg';

import {useAppTheme} from '../../theme/useAppTheme';
import {PLOT_INSET, PlotArea, type PlotProps} from './PlotArea';

interface Props extends PlotProps {
  /** Draws only the last marker. */
  isSparkline?: boolean;
}

export function LinePlot({values, domain, isSparkline}: Props): ReactElement {
  const {colors} = useAppTheme();

  function renderPlot(width: number, getY: (value: number) => number): ReactElement {
    const getX = scaleLinear([0, values.length - 1], [PLOT_INSET, width - PLOT_INSET]);
    const points = values.map((value, index): [number, number] => [getX(index), getY(value)]);
    const lastPoint = points.at(-1);
    const buildAreaPath = area().y0(getY(domain[0]));
    return (
      <G stroke={colors.accent} strokeWidth={2.5} strokeLinecap="round" strokeLinejoin="round">
        <Path d={buildAreaPath(points) ?? ''} stroke="none" fill={colors.accent} fillOpacity={0.13} />
        <Path d={line()(points) ?? ''} fill="none" />
        {!isSparkline &&
          points.map(([x, y], index) => (
            <Circle key={index} cx={x} cy={y} r={3.5} strokeWidth={2} fill={colors.card} />
          ))}
        {lastPoint && (
          <Circle cx={lastPoint[0]} cy={lastPoint[1]} r={isSparkline ? 2 : 5} fill={colors.accent} />
        )}
      </G>
    );
  }

  return <PlotArea domain={domain}>{renderPlot}</PlotArea>;
}
