import {createBuiltInFieldTemplates} from '../field/builtInFieldTemplates';
import {type FieldLayout, type LayoutItem, listItems} from '../field/fieldLayout';
import {getItemCenter} from '../field/itemGeometry';
import {formatItemName} from '../field/mirroring';
import {createPlayer} from './entryEdits';
import type {Player, PointMarks} from './scoutPoint';

/** `name` is as a team at the left end reads it, such as "Snake 1" or "Snake gap (far)". */
export function getItemByName(layout: FieldLayout, name: string): LayoutItem {
  const item = listItems(layout).find(
    other => name.startsWith(other.name) && formatItemName(layout, other, 'left') === name,
  );
  if (!item) throw new RangeError(`layout has no item named "${name}"`);
  return item;
}

export function createPlayerInBunker(layout: FieldLayout, slot: number, bunkerName: string): Player {
  const bunker = getItemByName(layout, bunkerName);
  return createPlayer(slot, {bunkerId: bunker.id, ...getItemCenter(bunker)});
}

/** Returns the point that illustrates scouting until the user has one. */
export function createExamplePoint(): {layout: FieldLayout; marks: PointMarks} {
  const layout = createBuiltInFieldTemplates()[0]?.layout;
  if (!layout) throw new RangeError('createBuiltInFieldTemplates returned no template');
  const players = [
    {...createPlayerInBunker(layout, 1, 'Dorito 2'), runAndGun: true},
    createPlayerInBunker(layout, 2, 'Brick'),
    createPlayerInBunker(layout, 3, 'Home'),
    {...createPlayerInBunker(layout, 4, 'Can'), secondaryBunkerId: getItemByName(layout, 'Wedge').id},
    createPlayerInBunker(layout, 5, 'God'),
  ];
  const lanes = [
    {slot: 2, targetId: getItemByName(layout, 'Dorito gap (far)').id, outcome: 'kill'},
    {slot: 3, targetId: getItemByName(layout, 'Snake gap (far)').id, outcome: 'kill'},
  ] as const;
  return {layout, marks: {side: 'left', players, lanes}};
}
