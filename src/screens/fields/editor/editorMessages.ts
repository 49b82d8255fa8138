import {SHAPE_SPECS} from '../../../domain/field/bunkerShapes';
import {getItemKind} from '../../../domain/field/fieldLayout';
import type {EditorFeedback, FieldEditorStore} from '../../../stores/field/FieldEditorStore';

/** Says what the active tool expects. */
export function getToolHint(editor: FieldEditorStore): string {
  switch (editor.tool) {
    case 'select':
      return 'Tap to select, drag to move. Pick a shape to add bunkers.';
    case 'bunker':
      return `${SHAPE_SPECS[editor.shape].label}: tap the field to add one.`;
    case 'gap':
      return 'Drag from one side of the gap to the other.';
    case 'zone':
      return editor.canFinishZone
        ? 'Add corners, or finish the zone.'
        : 'Tap each corner of the zone in turn.';
    case 'picture':
      return editor.picture?.firstCorner
        ? 'Now tap the opposite corner.'
        : 'Tap a corner of the field in your picture, or drag to move it.';
  }
}

export function getFeedbackMessage(editor: FieldEditorStore, feedback: EditorFeedback): string {
  switch (feedback) {
    case 'draftRestored':
      return 'Your unsaved changes are back.';
    case 'itemLocked':
      return 'A scouted point uses this or its mirror. Both stay.';
    case 'itemTooSmall':
      return 'That would be too small. Spread its points further apart.';
    case 'noBunkers':
      return 'Tap the field to add a bunker before you save.';
    case 'pictureUnreadable':
      return 'That picture could not be opened. Try another one.';
    case 'duplicateNames': {
      const kinds = new Set(editor.duplicateItems.map(item => `${getItemKind(item)}s`));
      return `Names must be unique. Rename the highlighted ${[...kinds].join(' and ')}.`;
    }
  }
}
