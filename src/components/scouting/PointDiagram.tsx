import {memo} from 'react';

import type {FieldLayout} from '../../domain/field/fieldLayout';
import {createProjection} from '../../domain/field/projection';
import {computeMarkers} from '../../domain/scouting/markers';
import type {PointMarks} from '../../domain/scouting/scoutPoint';
import {radius} from '../../theme/layout';
import {FieldDiagram} from '../field/FieldDiagram';
import {PlayerMarker} from './PlayerMarker';
import {createLabelOptions} from './pointLabels';
import {PointLines} from './PointLines';

/** A narrower diagram is a thumbnail, without labels or gaps. */
const MIN_DETAILED_WIDTH = 220;

interface Props {
  layout: FieldLayout;
  marks: PointMarks;
  width: number;
  /** Narrows the diagram if it would be taller. */
  maxHeight?: number;
  /** Crops the diagram to this fraction of the field's length, from the team's end. */
  visibleFraction?: number;
  labelFontSize?: number;
}

/** A point on its field, with the team's end at the bottom. It names only the bunkers and gaps that the marks use. */
export const PointDiagram = memo(function PointDiagram({
  layout,
  marks,
  width,
  labelFontSize,
  ...limits
}: Props) {
  const projection = createProjection(layout, {...limits, maxWidth: width, nearEnd: marks.side});
  const markers = computeMarkers(layout, projection, marks.players);
  const isDetailed = projection.viewSize.width >= MIN_DETAILED_WIDTH;
  const labels = isDetailed
    ? {...createLabelOptions(layout, projection, marks), isPriorityOnly: true, fontSize: labelFontSize}
    : undefined;
  return (
    <FieldDiagram
      layout={layout}
      projection={projection}
      labels={labels}
      showsGaps={isDetailed}
      borderRadius={isDetailed ? radius.control : radius.small}
      marks={<PointLines layout={layout} projection={projection} markers={markers} lanes={marks.lanes} />}
    >
      {markers.map(marker => (
        <PlayerMarker key={marker.player.slot} {...marker} />
      ))}
    </FieldDiagram>
  );
});
