import type {LabelOptions} from '../../domain/field/fieldLabels';
import type {FieldLayout} from '../../domain/field/fieldLayout';
import {getCircleBounds} from '../../domain/field/geometry';
import type {FieldProjection} from '../../domain/field/projection';
import {listReferencedItemIds} from '../../domain/scouting/itemReferences';
import {computeMarkers, findItemPoint, getMarkerRadius} from '../../domain/scouting/markers';
import type {PointMarks} from '../../domain/scouting/scoutPoint';

/** Names the items that `marks` use before any other, and keeps all labels off the markers and the lanes' ends. */
export function createLabelOptions(
  layout: FieldLayout,
  projection: FieldProjection,
  marks: PointMarks,
): LabelOptions {
  const centers = [
    ...computeMarkers(layout, projection, marks.players).map(marker => marker.center),
    ...marks.lanes.flatMap(lane => findItemPoint(layout, projection, lane.targetId) ?? []),
  ];
  return {
    priorityIds: listReferencedItemIds(marks),
    obstacles: centers.map(center => getCircleBounds(center, getMarkerRadius(projection))),
  };
}
