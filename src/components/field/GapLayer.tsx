import {memo} from 'react';
import {Path} from 'react-native-svg';

import type {Gap} from '../../domain/field/fieldLayout';
import {getDistance} from '../../domain/field/geometry';
import {type FieldProjection, toViewPoint} from '../../domain/field/projection';
import {useAppTheme} from '../../theme/useAppTheme';
import {formatPolyline, getLineWidth} from './svgPaths';

/** A gap is drawn as a dimension line: a segment with a tick across each end. */
function formatGap(projection: FieldProjection, gap: Gap): string {
  const start = toViewPoint(projection, {x: gap.x1, y: gap.y1});
  const end = toViewPoint(projection, {x: gap.x2, y: gap.y2});
  const tickScale = (2 * getLineWidth(projection)) / Math.max(getDistance(start, end), 1);
  const tickX = (start.y - end.y) * tickScale;
  const tickY = (end.x - start.x) * tickScale;
  const ticks = [start, end].map(({x, y}) => [
    {x: x - tickX, y: y - tickY},
    {x: x + tickX, y: y + tickY},
  ]);
  return [[start, end], ...ticks].map(formatPolyline).join('');
}

interface Props {
  gaps: readonly Gap[];
  isHighlighted: boolean;
  projection: FieldProjection;
}

export const GapLayer = memo(function GapLayer({gaps, isHighlighted, projection}: Props) {
  const {fieldColors} = useAppTheme();
  if (gaps.length === 0) return null;
  return (
    <Path
      d={gaps.map(gap => formatGap(projection, gap)).join('')}
      fill="none"
      stroke={isHighlighted ? fieldColors.highlight : fieldColors.line}
      strokeWidth={getLineWidth(projection) * (isHighlighted ? 2 : 1)}
      strokeLinecap="round"
    />
  );
});
