import {Q} from '@nozbe/watermelondb';
import type {Observable} from 'rxjs';

import type {FieldTemplate} from '../domain/field/fieldLayout';
import type {AppDatabase} from './AppDatabase';
import {prepareDelete, prepareSave, type WriteOperation} from './operations';
import {fieldTemplatesTable} from './tables/fieldTables';

export class FieldRepository {
  constructor(private readonly database: AppDatabase) {}

  /** Emits every template, the most recently saved first. */
  observeTemplates(): Observable<FieldTemplate[]> {
    return this.database.observeQuery([fieldTemplatesTable], () =>
      this.database.listRecords(fieldTemplatesTable, Q.sortBy('updatedAt', Q.desc), Q.sortBy('name', Q.asc)),
    );
  }

  /** Commits `otherOperations` in the same batch. */
  saveTemplate(template: FieldTemplate, otherOperations: readonly WriteOperation[] = []): Promise<void> {
    return this.database.writeBatch([prepareSave(fieldTemplatesTable, template), ...otherOperations]);
  }

  deleteTemplate(templateId: string): Promise<void> {
    return this.database.writeBatch([prepareDelete(fieldTemplatesTable, templateId)]);
  }
}
