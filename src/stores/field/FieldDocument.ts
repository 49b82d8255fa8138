import {makeAutoObservable, observableRef, reaction} from 'mobx';

import type {DraftRepository} from '../../database/DraftRepository';
import type {WriteOperation} from '../../database/operations';
import type {NamedLayout} from '../../domain/field/fieldLayout';
import type {SaveStore} from '../SaveStore';
import {UndoHistory} from '../UndoHistory';

/** Stores `field`, and commits `deleteDraftOperation` in the same batch. */
export type FieldWriter = (field: NamedLayout, deleteDraftOperation: WriteOperation) => Promise<void>;

/** The field under edit, with its undo history. A stored draft exists while it differs from the saved field. */
export class FieldDocument {
  readonly history: UndoHistory<NamedLayout>;

  constructor(
    private savedField: NamedLayout,
    restoredDraft: NamedLayout | null,
    private readonly drafts: DraftRepository<NamedLayout>,
    saveStore: SaveStore,
  ) {
    this.history = new UndoHistory(restoredDraft ?? savedField);
    makeAutoObservable<this, 'savedField'>(this, {savedField: observableRef});
    reaction(
      () => this.isModified && this.field,
      () => saveStore.attemptSave(this, () => this.synchronizeDraft()),
    );
  }

  get field(): NamedLayout {
    return this.history.value;
  }

  get isModified(): boolean {
    return this.field !== this.savedField;
  }

  updateField(changes: Partial<NamedLayout>): void {
    this.history.pushValue({...this.field, ...changes});
  }

  discardChanges(): void {
    this.history.resetValue(this.savedField);
  }

  /** Writes nothing for an unmodified field, whose later `updatedAt` would win over real edits in an import. */
  async saveField(writeField: FieldWriter): Promise<void> {
    if (!this.isModified) return;
    const {field} = this;
    await writeField(field, this.drafts.prepareDeleteDraft());
    this.setSavedField(field);
  }

  private setSavedField(field: NamedLayout): void {
    this.savedField = field;
  }

  private synchronizeDraft(): Promise<void> {
    return this.isModified ? this.drafts.saveDraft(this.field) : this.drafts.deleteDraft();
  }
}
