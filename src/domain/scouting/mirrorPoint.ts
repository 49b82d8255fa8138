import type {FieldLayout} from '../field/fieldLayout';
import {createMirrorIdMap, getOppositeEnd, reflectPosition} from '../field/mirroring';
import type {PointMarks} from './scoutPoint';

/**
 * Returns a function that moves a point to the other end of `layout`: each mark goes to its item's mirror.
 * A mark on an item without a mirror stays where it is.
 */
export function createPointMirror(layout: FieldLayout): <Point extends PointMarks>(point: Point) => Point {
  const mirrorIds = createMirrorIdMap(layout);
  const getMirrorId = (id: string): string => mirrorIds.get(id) ?? id;

  return point => ({
    ...point,
    side: getOppositeEnd(point.side),
    players: point.players.map(player => ({
      ...player,
      x: player.bunkerId === null || mirrorIds.has(player.bunkerId) ? reflectPosition(player).x : player.x,
      bunkerId: player.bunkerId && getMirrorId(player.bunkerId),
      secondaryBunkerId: player.secondaryBunkerId && getMirrorId(player.secondaryBunkerId),
      elimGapId: player.elimGapId && getMirrorId(player.elimGapId),
    })),
    lanes: point.lanes.map(lane => ({...lane, targetId: getMirrorId(lane.targetId)})),
  });
}
