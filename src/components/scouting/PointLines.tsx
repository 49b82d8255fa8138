import {Fragment, type ReactElement} from 'react';

import type {FieldLayout} from '../../domain/field/fieldLayout';
import {getStartPosition} from '../../domain/field/fieldSize';
import {type FieldProjection, toViewPoint} from '../../domain/field/projection';
import {findItemPoint, getPlayerPosition, type Marker} from '../../domain/scouting/markers';
import type {Lane} from '../../domain/scouting/scoutPoint';
import {BreakPath, EliminationGapLine, LaneLine, SecondaryArrow} from './MarkShapes';

/** The share of a player's sideways distance that the break path covers along the end line. */
const BREAK_PATH_CURVATURE = 0.8;
const STROKE_WIDTH_PER_MARKER_RADIUS = 0.22;

interface Props {
  layout: FieldLayout;
  /** Its `nearEnd` is the end that the players start from. */
  projection: FieldProjection;
  markers: readonly Marker[];
  lanes: readonly Lane[];
}

/** The SVG part of a point: break paths, lanes, secondaries and the gaps that caused eliminations. */
export function PointLines({layout, projection, markers, lanes}: Props): ReactElement[] {
  const station = getStartPosition(projection.nearEnd);

  return markers.map(({player, center, radius}) => {
    const strokeWidth = radius * STROKE_WIDTH_PER_MARKER_RADIUS;
    const controlY = station.y + (getPlayerPosition(layout, player).y - station.y) * BREAK_PATH_CURVATURE;
    const secondaryEnd = findItemPoint(layout, projection, player.secondaryBunkerId);
    const eliminationGap = layout.gaps.find(gap => gap.id === player.elimGapId);
    return (
      <Fragment key={player.slot}>
        <BreakPath
          start={toViewPoint(projection, station)}
          control={toViewPoint(projection, {x: station.x, y: controlY})}
          end={center}
          strokeWidth={strokeWidth}
          isRunAndGun={player.runAndGun}
        />
        {eliminationGap && (
          <EliminationGapLine
            start={toViewPoint(projection, {x: eliminationGap.x1, y: eliminationGap.y1})}
            end={toViewPoint(projection, {x: eliminationGap.x2, y: eliminationGap.y2})}
            strokeWidth={strokeWidth}
          />
        )}
        {lanes.map(({slot, targetId, outcome}, index) => {
          const end = slot === player.slot && findItemPoint(layout, projection, targetId);
          return (
            end && (
              <LaneLine key={index} start={center} end={end} strokeWidth={strokeWidth} outcome={outcome} />
            )
          );
        })}
        {secondaryEnd && <SecondaryArrow start={center} end={secondaryEnd} strokeWidth={strokeWidth} />}
      </Fragment>
    );
  });
}
