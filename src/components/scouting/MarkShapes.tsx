import type {ReactElement} from 'react';
import {Circle, Path} from 'react-native-svg';

import {getDistance, type Point} from '../../domain/field/geometry';
import type {Lane} from '../../domain/scouting/scoutPoint';
import {useAppTheme} from '../../theme/useAppTheme';
import {formatPolygon, formatPolyline} from '../field/svgPaths';

interface LineProps {
  start: Point;
  end: Point;
  /** Width in points of an emphasized line. Every other dimension is a multiple of it. */
  strokeWidth: number;
}

/** The run from the start station: faint, or bold and dashed for a run-and-gun. */
export function BreakPath({
  start,
  control,
  end,
  strokeWidth,
  isRunAndGun,
}: LineProps & {control: Point; isRunAndGun: boolean}): ReactElement {
  const {colors} = useAppTheme();
  return (
    <Path
      d={`M${start.x} ${start.y}Q${control.x} ${control.y} ${end.x} ${end.y}`}
      fill="none"
      stroke={colors.accent}
      strokeWidth={isRunAndGun ? strokeWidth : strokeWidth / 2}
      strokeOpacity={isRunAndGun ? 1 : 0.4}
      strokeDasharray={isRunAndGun ? [3 * strokeWidth, 1.6 * strokeWidth] : undefined}
    />
  );
}

/** A dotted line that ends in a crosshair for a kill, and in a plain ring otherwise. */
export function LaneLine({
  start,
  end,
  strokeWidth,
  outcome,
}: LineProps & Pick<Lane, 'outcome'>): ReactElement {
  const {fieldColors} = useAppTheme();
  const isKill = outcome === 'kill';
  const color = isKill ? fieldColors.laneKill : fieldColors.laneNoEffect;
  const endStyle = {fill: 'none', stroke: color, strokeWidth: 0.65 * strokeWidth};
  const armLength = 4 * strokeWidth;
  return (
    <>
      <Path
        d={formatPolyline([start, end])}
        stroke={color}
        strokeWidth={isKill ? strokeWidth : 0.75 * strokeWidth}
        strokeDasharray={[0.1, 2.2 * strokeWidth]}
        strokeLinecap="round"
      />
      <Circle cx={end.x} cy={end.y} r={(isKill ? 2.5 : 1.7) * strokeWidth} {...endStyle} />
      {isKill && (
        <Path
          d={`M${end.x - armLength} ${end.y}h${2 * armLength}M${end.x} ${end.y - armLength}v${2 * armLength}`}
          {...endStyle}
        />
      )}
    </>
  );
}

export function EliminationGapLine({start, end, strokeWidth}: LineProps): ReactElement {
  const {fieldColors} = useAppTheme();
  return (
    <Path
      d={formatPolyline([start, end])}
      stroke={fieldColors.danger}
      strokeWidth={1.4 * strokeWidth}
      strokeLinecap="round"
    />
  );
}

export function SecondaryArrow({start, end, strokeWidth}: LineProps): ReactElement {
  const {fieldColors} = useAppTheme();
  const headScale = (3 * strokeWidth) / Math.max(getDistance(start, end), 1);
  const headX = (end.x - start.x) * headScale;
  const headY = (end.y - start.y) * headScale;
  const base = {x: end.x - headX, y: end.y - headY};
  const corners = [-0.45, 0.45].map(factor => ({x: base.x + factor * headY, y: base.y - factor * headX}));
  return (
    <Path
      d={formatPolyline([start, base]) + formatPolygon([end, ...corners])}
      fill={fieldColors.secondary}
      stroke={fieldColors.secondary}
      strokeWidth={strokeWidth}
      strokeLinejoin="round"
    />
  );
}
