import {Q} from '@nozbe/watermelondb';
import type {Observable} from 'rxjs';

import type {FieldTemplate, NamedLayout} from '../domain/field/fieldLayout';
import type {AppDatabase} from './AppDatabase';
import {prepareDelete, prepareSave, type WriteOperation} from './operations';
import {draftsTable} from './tables/appTables';
import {fieldTemplatesTable} from './tables/fieldTables';

const DRAFT_ID_PREFIX = 'fieldTemplate.';

/** Unsaved changes to the template with `id`, which is not stored yet if the field is new. */
export type TemplateDraft = NamedLayout & {id: string};

export function getTemplateDraftId(templateId: string): string {
  return DRAFT_ID_PREFIX + templateId;
}

export class FieldRepository {
  constructor(private readonly database: AppDatabase) {}

  /** Emits every template, the most recently saved first. */
  observeTemplates(): Observable<FieldTemplate[]> {
    return this.database.observeQuery([fieldTemplatesTable], () => this.listTemplates());
  }

  observeTemplatesAndDrafts(): Observable<{templates: FieldTemplate[]; drafts: TemplateDraft[]}> {
    return this.database.observeQuery([fieldTemplatesTable, draftsTable], async () => {
      const [templates, drafts] = await Promise.all([this.listTemplates(), this.listDrafts()]);
      return {templates, drafts};
    });
  }

  /** Commits `otherOperations` in the same batch. */
  saveTemplate(template: FieldTemplate, otherOperations: readonly WriteOperation[] = []): Promise<void> {
    return this.database.writeBatch([prepareSave(fieldTemplatesTable, template), ...otherOperations]);
  }

  deleteTemplate(templateId: string): Promise<void> {
    return this.database.writeBatch([prepareDelete(fieldTemplatesTable, templateId)]);
  }

  private listTemplates(): Promise<FieldTemplate[]> {
    return this.database.listRecords(
      fieldTemplatesTable,
      Q.sortBy('updatedAt', Q.desc),
      Q.sortBy('name', Q.asc),
    );
  }

  private async listDrafts(): Promise<TemplateDraft[]> {
    const records = await this.database.listRecords(
      draftsTable,
      Q.where('id', Q.like(`${DRAFT_ID_PREFIX}%`)),
    );
    return records.map(({id, value}) => ({...(value as NamedLayout), id: id.slice(DRAFT_ID_PREFIX.length)}));
  }
}
