import type {ReactElement} from 'react';
import Svg, {Path} from 'react-native-svg';

import type {PointResult} from '../../domain/scouting/scoutPoint';
import {useAppTheme} from '../../theme/useAppTheme';
import {RESULT_COLORS} from './resultColors';

const MAX_WIDTH = 84;
const MAX_PITCH = 8;
const HEIGHT = 20;
/** The top and bottom of each bar. */
const BAR_SPANS: Record<PointResult, [number, number]> = {won: [0, 10], lost: [10, 20], noPoint: [8, 12]};

/** A decorative win-loss chart: one bar per point, up for a win and down for a loss. */
export function ResultStrip({results}: {results: readonly PointResult[]}): ReactElement | null {
  const {colors} = useAppTheme();
  if (results.length === 0) return null;
  const pitch = Math.min(MAX_PITCH, MAX_WIDTH / results.length);

  function formatBars(barResult: PointResult): string {
    const [top, bottom] = BAR_SPANS[barResult];
    return results
      .map((result, index) => (result === barResult ? `M${(index + 0.5) * pitch} ${top}V${bottom}` : ''))
      .join('');
  }

  return (
    <Svg width={Math.ceil(pitch * results.length)} height={HEIGHT}>
      {[...new Set(results)].map(result => (
        <Path
          key={result}
          d={formatBars(result)}
          stroke={colors[RESULT_COLORS[result]]}
          strokeWidth={0.7 * pitch}
        />
      ))}
    </Svg>
  );
}
