import type {LabelOptions} from '../../domain/field/fieldLabels';
import {getCircleBounds} from '../../domain/field/geometry';
import {listReferencedItemIds} from '../../domain/scouting/itemReferences';
import type {Marker} from '../../domain/scouting/markers';
import type {PointMarks} from '../../domain/scouting/scoutPoint';

/** Names the items that `marks` use before any other, and keeps all labels off the markers. */
export function createLabelOptions(marks: PointMarks, markers: readonly Marker[]): LabelOptions {
  return {
    priorityIds: listReferencedItemIds(marks),
    obstacles: markers.map(({centre, radius}) => getCircleBounds(centre, radius)),
  };
}
