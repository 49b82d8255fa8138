import type {AppDatabase} from '../../database/AppDatabase';
import {DraftRepository} from '../../database/DraftRepository';
import type {NamedLayout} from '../../domain/field/fieldLayout';
import {restoreItems} from '../../domain/field/layoutEdits';
import type {SaveStore} from '../SaveStore';
import {FieldDocument} from './FieldDocument';
import {type EditorTool, FieldEditorStore} from './FieldEditorStore';

export interface FieldEditorOptions {
  /** Id of the row in the drafts table that holds unsaved changes. */
  draftId: string;
  initialField: NamedLayout;
  initialTool?: EditorTool;
  /** Ids of the items of `initialField` that scouted marks refer to. */
  lockedItemIds?: ReadonlySet<string>;
}

/** Continues from the stored draft. An item that the draft deleted returns if a mark has come to refer to it. */
export async function openFieldEditor(
  database: AppDatabase,
  saveStore: SaveStore,
  {draftId, initialField, initialTool, lockedItemIds = new Set()}: FieldEditorOptions,
): Promise<FieldEditorStore> {
  const drafts = new DraftRepository<NamedLayout>(database, draftId);
  const storedDraft = await drafts.findDraft();
  const draft = storedDraft && {
    ...storedDraft,
    layout: restoreItems(storedDraft.layout, initialField.layout, lockedItemIds),
  };
  const editor = new FieldEditorStore(
    new FieldDocument(initialField, draft, drafts, saveStore),
    lockedItemIds,
  );
  if (initialTool) editor.selectTool(initialTool);
  if (draft) editor.showFeedback('draftRestored');
  return editor;
}
