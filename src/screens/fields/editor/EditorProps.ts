import type {FieldEditorStore} from '../../../stores/field/FieldEditorStore';

export interface EditorProps {
  editor: FieldEditorStore;
}
