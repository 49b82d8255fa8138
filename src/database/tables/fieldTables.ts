import type {FieldTemplate} from '../../domain/field/fieldLayout';
import {defineTable} from '../Table';

export const fieldTemplatesTable = defineTable<FieldTemplate>('fieldTemplates', {
  name: {type: 'string'},
  layout: {type: 'json'},
});
