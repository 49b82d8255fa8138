import {collectItemIds, type FieldLayout} from '../field/fieldLayout';
import type {PointMarks} from './scoutPoint';

/** Returns the ids of the bunkers and gaps that `marks` refer to, positions first. An id can repeat. */
export function listReferencedItemIds({players, lanes}: PointMarks): string[] {
  return [
    ...players.map(player => player.bunkerId),
    ...players.flatMap(player => [player.secondaryBunkerId, player.elimGapId]),
    ...lanes.map(lane => lane.targetId),
  ].filter(id => id !== null);
}

/** Drops each reference to an item that `layout` lacks. A player whose bunker is missing stays in open field. */
export function dropMissingReferences<Marks extends PointMarks>(layout: FieldLayout, marks: Marks): Marks {
  const itemIds = collectItemIds(layout);
  const getValidId = (id: string | null): string | null => (id !== null && itemIds.has(id) ? id : null);
  return {
    ...marks,
    players: marks.players.map(player => ({
      ...player,
      bunkerId: getValidId(player.bunkerId),
      secondaryBunkerId: getValidId(player.secondaryBunkerId),
      elimGapId: getValidId(player.elimGapId),
    })),
    lanes: marks.lanes.filter(lane => itemIds.has(lane.targetId)),
  };
}
