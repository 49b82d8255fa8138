import {FieldEditorScreen} from './FieldEditorScreen';

export type FieldRoutes = {
  /** An id that no template has yet starts a new field. */
  FieldEditor: {templateId: string};
};

export const FIELD_SCREENS = {FieldEditor: FieldEditorScreen};
