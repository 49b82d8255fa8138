import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Path} from 'react-native-svg';

import {
  type DrillInterval,
  type DrillTimeline,
  getIntervalDurationMs,
  type IntervalPhase,
} from '../../domain/drill/drillTimeline';
import {useAppTheme} from '../../theme/useAppTheme';
import {PHASE_STYLES} from './phaseStyles';

// The drawing is stretched from this width to that of the view.
const WIDTH = 300;
const HEIGHT = 32;
const MAX_GAP = 1.5;
const BARS: {phase: IntervalPhase; height: number}[] = [
  {phase: 'prep', height: 18},
  {phase: 'work', height: HEIGHT},
  {phase: 'rest', height: 8},
];

function buildBarPath(interval: DrillInterval, totalMs: number, height: number): string {
  const span = (getIntervalDurationMs(interval) / totalMs) * WIDTH;
  const width = span - Math.min(MAX_GAP, span / 4);
  return `M${(interval.startMs / totalMs) * WIDTH} ${HEIGHT}v${-height}h${width}v${height}z`;
}

/** A drill's phases to scale: work is tall and rest is low. */
export function IntervalPicture({timeline: {intervals, totalMs}}: {timeline: DrillTimeline}): ReactElement {
  const {colors} = useAppTheme();
  return (
    <View aria-hidden style={styles.picture}>
      <Svg width="100%" height={HEIGHT} viewBox={`0 0 ${WIDTH} ${HEIGHT}`} preserveAspectRatio="none">
        {BARS.map(({phase, height}) => (
          <Path
            key={phase}
            d={intervals
              .filter(interval => interval.phase === phase)
              .map(interval => buildBarPath(interval, totalMs, height))
              .join('')}
            fill={colors[PHASE_STYLES[phase].color]}
          />
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  picture: {height: HEIGHT},
});
