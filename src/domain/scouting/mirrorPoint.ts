import type {FieldLayout} from '../field/fieldLayout';
import type {FieldSide, PointMarks} from './scoutPoint';

export function getOppositeSide(side: FieldSide): FieldSide {
  return side === 'left' ? 'right' : 'left';
}

/**
 * Returns a function that moves a point to the other end of `layout`: each mark goes to its item's mirror.
 * A mark on an item without a mirror stays where it is.
 */
export function createPointMirror(layout: FieldLayout): <Point extends PointMarks>(point: Point) => Point {
  const mirrorIds = new Map<string, string>();
  for (const {id, mirrorOf} of [...layout.bunkers, ...layout.gaps]) {
    if (mirrorOf !== null) mirrorIds.set(id, mirrorOf).set(mirrorOf, id);
  }
  const getMirrorId = (id: string): string => mirrorIds.get(id) ?? id;

  return point => ({
    ...point,
    side: getOppositeSide(point.side),
    players: point.players.map(player => ({
      ...player,
      x: player.bunkerId === null || mirrorIds.has(player.bunkerId) ? 1 - player.x : player.x,
      bunkerId: player.bunkerId && getMirrorId(player.bunkerId),
      secondaryBunkerId: player.secondaryBunkerId && getMirrorId(player.secondaryBunkerId),
      elimGapId: player.elimGapId && getMirrorId(player.elimGapId),
    })),
    lanes: point.lanes.map(lane => ({...lane, targetId: getMirrorId(lane.targetId)})),
  });
}
