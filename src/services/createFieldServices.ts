import type {AppDatabase} from '../database/AppDatabase';
import {FieldRepository} from '../database/FieldRepository';
import type {CoreServices} from './createCoreServices';

export interface FieldServices {
  fieldRepository: FieldRepository;
}

export function createFieldServices(_core: CoreServices, database: AppDatabase): FieldServices {
  return {fieldRepository: new FieldRepository(database)};
}
