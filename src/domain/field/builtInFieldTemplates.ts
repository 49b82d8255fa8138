import type {FieldTemplate} from './fieldLayout';

export function createBuiltInFieldTemplates(): FieldTemplate[] {
  return [];
}
