import type {Observable} from 'rxjs';

import type {AppDatabase} from './AppDatabase';
import {prepareDelete, prepareSave, type WriteOperation} from './operations';
import {draftsTable} from './tables/appTables';

/** Stores one JSON value that must survive process death but is not part of a backup. */
export class DraftRepository<Draft> {
  constructor(
    private readonly database: AppDatabase,
    private readonly draftId: string,
  ) {}

  async findDraft(): Promise<Draft | null> {
    const record = await this.database.findRecord(draftsTable, this.draftId);
    return record && (record.value as Draft);
  }

  observeDraft(): Observable<Draft | null> {
    return this.database.observeQuery([draftsTable], () => this.findDraft());
  }

  /** Commits `otherOperations` in the same batch. */
  saveDraft(value: Draft, otherOperations: readonly WriteOperation[] = []): Promise<void> {
    return this.database.writeBatch([
      ...otherOperations,
      prepareSave(draftsTable, {id: this.draftId, updatedAt: 0, value}),
    ]);
  }

  /** Commits `otherOperations`, typically the record that the draft became, in the same batch. */
  deleteDraft(otherOperations: readonly WriteOperation[] = []): Promise<void> {
    return this.database.writeBatch([...otherOperations, this.prepareDeleteDraft()]);
  }

  prepareDeleteDraft(): WriteOperation {
    return prepareDelete(draftsTable, this.draftId);
  }
}
