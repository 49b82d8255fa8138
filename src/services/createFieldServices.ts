import type {AppDatabase} from '../database/AppDatabase';
import {FieldRepository} from '../database/FieldRepository';
import type {FieldEditorStore} from '../stores/field/FieldEditorStore';
import {type FieldEditorOptions, openFieldEditor} from '../stores/field/openFieldEditor';
import type {CoreServices} from './createCoreServices';

export interface FieldServices {
  fieldRepository: FieldRepository;
  openFieldEditor: (options: FieldEditorOptions) => Promise<FieldEditorStore>;
}

export function createFieldServices(core: CoreServices, database: AppDatabase): FieldServices {
  return {
    fieldRepository: new FieldRepository(database),
    openFieldEditor: options => openFieldEditor(database, core.saveStore, options),
  };
}
