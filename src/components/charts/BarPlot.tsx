import {scaleBand} from 'd3-scale';
import type {ReactElement} from 'react';
import {Rect} from 'react-native-svg';

import {useAppTheme} from '../../theme/useAppTheme';
import {PlotArea, type PlotProps} from './PlotArea';

const MIN_BAR_HEIGHT = 4;
const GAP_SHARE = 0.36;

/** A value of 0 is drawn as a gray stub. */
export function BarPlot({values, domain}: PlotProps): ReactElement {
  const {colors} = useAppTheme();

  function renderBars(width: number, getY: (value: number) => number): ReactElement[] {
    const getX = scaleBand(values.keys(), [0, width]).paddingInner(GAP_SHARE);
    return values.map((value, index) => {
      const height = Math.max(MIN_BAR_HEIGHT, getY(0) - getY(value));
      return (
        <Rect
          key={index}
          x={getX(index)}
          y={getY(0) - height}
          width={getX.bandwidth()}
          height={height}
          rx={2.5}
          fill={value > 0 ? colors.accent : colors.outline}
        />
      );
    });
  }

  return <PlotArea domain={domain}>{renderBars}</PlotArea>;
}
