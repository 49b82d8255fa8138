import type {AppDatabase} from '../../database/AppDatabase';
import {DraftRepository} from '../../database/DraftRepository';
import type {NamedLayout} from '../../domain/field/fieldLayout';
import {hasAllItems} from '../../domain/field/layoutEdits';
import type {SaveStore} from '../SaveStore';
import {FieldDocument} from './FieldDocument';
import {FieldEditorStore} from './FieldEditorStore';

export interface FieldEditorOptions {
  /** Id of the row in the drafts table that holds unsaved changes. */
  draftId: string;
  initialField: NamedLayout;
  /** Ids of the items of `initialField` that scouted marks refer to. */
  lockedItemIds?: ReadonlySet<string>;
}

/** Continues from the stored draft, unless it lacks an item that a mark has come to refer to. */
export async function openFieldEditor(
  database: AppDatabase,
  saveStore: SaveStore,
  {draftId, initialField, lockedItemIds = new Set()}: FieldEditorOptions,
): Promise<FieldEditorStore> {
  const drafts = new DraftRepository<NamedLayout>(database, draftId);
  const storedDraft = await drafts.findDraft();
  const draft = storedDraft && hasAllItems(storedDraft.layout, lockedItemIds) ? storedDraft : null;
  const editor = new FieldEditorStore(
    new FieldDocument(initialField, draft, drafts, saveStore),
    lockedItemIds,
  );
  if (draft) editor.showFeedback('draftRestored');
  return editor;
}
