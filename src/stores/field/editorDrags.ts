import {v4 as createUuid} from 'uuid';

import type {FieldPosition, LayoutItem} from '../../domain/field/fieldLayout';
import {subtractPoints} from '../../domain/field/geometry';
import {type FieldDrag, type FieldTouch, findNearestTarget} from '../../domain/field/hitTesting';
import {createGap, moveVertex} from '../../domain/field/itemEdits';
import {createMoveHandle, findNearestHandle, type ItemHandle} from '../../domain/field/itemHandles';
import {translatePicture} from '../../domain/field/picturePlacement';
import type {FieldEditorStore} from './FieldEditorStore';
import type {TracedPicture} from './TracedPicture';

function createItemDrag(
  editor: FieldEditorStore,
  getItemAt: (position: FieldPosition) => LayoutItem,
): FieldDrag {
  return {
    onMove: ({position}) => editor.setDraggedItem(getItemAt(position)),
    onEnd: ({position}) => editor.commitItem(getItemAt(position)),
    onCancel: () => editor.setDraggedItem(null),
  };
}

function createHandleDrag(editor: FieldEditorStore, handle: ItemHandle, start: FieldPosition): FieldDrag {
  return createItemDrag(editor, position => handle.applyDrag(start, position));
}

function createNewGapDrag(editor: FieldEditorStore, startTouch: FieldTouch): FieldDrag {
  const gap = createGap(editor.layout, createUuid(), startTouch);
  return createItemDrag(editor, position => moveVertex(gap, 1, position));
}

function createPictureDrag(picture: TracedPicture, start: FieldPosition): FieldDrag {
  const {placement} = picture;
  const movePicture = ({position}: FieldTouch): void =>
    picture.setPlacement(translatePicture(placement, subtractPoints(position, start)));
  return {onMove: movePicture, onEnd: movePicture, onCancel: () => picture.setPlacement(placement)};
}

/** Returns the drag that starts at `touch` with the active tool, or null if it should pan the view. */
export function startEditorDrag(editor: FieldEditorStore, touch: FieldTouch): FieldDrag | null {
  const {layout, tool, picture, selectedItem} = editor;
  if (tool === 'picture') return picture && createPictureDrag(picture, touch.position);
  // One gap often starts where the last one ended, so this tool ignores handles.
  if (tool === 'gap') return createNewGapDrag(editor, touch);

  const handle = selectedItem && findNearestHandle(layout, selectedItem, touch);
  if (handle) return createHandleDrag(editor, handle, touch.position);
  if (tool === 'zone') return null;

  const target = findNearestTarget(layout, touch);
  return target && createHandleDrag(editor, createMoveHandle(layout, target), touch.position);
}
