import {v4 as createUuid} from 'uuid';

import {toMeters} from '../../domain/field/fieldSize';
import {getDistance} from '../../domain/field/geometry';
import {
  type FieldTouch,
  findNearestBunker,
  findNearestGap,
  findNearestTarget,
  listZonesAt,
} from '../../domain/field/hitTesting';
import {createBunker} from '../../domain/field/itemEdits';
import type {FieldEditorStore} from './FieldEditorStore';

/** Bunkers stand closer together than a finger is wide, so only a nearly direct hit selects one while placing. */
const PLACEMENT_HIT_RATIO = 0.2;

/** Repeated taps in open field step through the zones there, and then clear the selection. */
function selectTappedItem(editor: FieldEditorStore, touch: FieldTouch): void {
  const zones = listZonesAt(editor.layout, touch.position);
  const nextZone = zones[zones.findIndex(zone => zone === editor.selectedItem) + 1];
  editor.selectItem(findNearestTarget(editor.layout, touch) ?? nextZone ?? null);
}

function addOrSelectBunker(editor: FieldEditorStore, {position, hitRadius}: FieldTouch): void {
  const bunker = findNearestBunker(editor.layout, {position, hitRadius: hitRadius * PLACEMENT_HIT_RATIO});
  if (bunker) editor.selectItem(bunker);
  else editor.commitItem(createBunker(editor.layout, createUuid(), editor.shape, position));
}

function extendZone(editor: FieldEditorStore, {position, hitRadius}: FieldTouch): void {
  const {
    layout,
    zoneCorners: [firstCorner],
  } = editor;
  const isOnFirstCorner =
    firstCorner && getDistance(toMeters(layout, firstCorner), toMeters(layout, position)) <= hitRadius;
  if (isOnFirstCorner && editor.canFinishZone) editor.finishZone();
  else editor.addZoneCorner(position);
}

/** Applies a tap on the field with the active tool. */
export function handleEditorTap(editor: FieldEditorStore, touch: FieldTouch): void {
  switch (editor.tool) {
    case 'select':
      return selectTappedItem(editor, touch);
    case 'bunker':
      return addOrSelectBunker(editor, touch);
    case 'gap':
      return editor.selectItem(findNearestGap(editor.layout, touch));
    case 'zone':
      return extendZone(editor, touch);
    case 'picture':
      if (editor.picture?.markCorner(touch.position)) editor.selectTool('bunker');
  }
}
