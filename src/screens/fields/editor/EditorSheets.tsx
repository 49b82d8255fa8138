import {observer} from 'mobx-react-lite';

import {Sheet} from '../../../components/Sheet';
import {getItemKind} from '../../../domain/field/fieldLayout';
import {listNameSuggestions} from '../../../domain/field/itemNames';
import {NameSheet} from '../../common/NameSheet';
import type {EditorProps} from './EditorProps';
import {FieldOptions} from './FieldOptions';

export type EditorSheet = 'options' | 'fieldName' | 'itemName';

interface Props extends EditorProps {
  sheet: EditorSheet | null;
  isNameEditable: boolean;
  onChange: (sheet: EditorSheet | null) => void;
}

/** Mounted apart from the controls that open them, so that a rotation keeps a sheet and its typed text. */
export const EditorSheets = observer(function EditorSheets({editor, sheet, isNameEditable, onChange}: Props) {
  const closeSheet = (): void => onChange(null);

  if (sheet === 'options') {
    return (
      <Sheet onDismiss={closeSheet}>
        <FieldOptions
          editor={editor}
          onRename={isNameEditable ? () => onChange('fieldName') : null}
          onClose={closeSheet}
        />
      </Sheet>
    );
  }
  if (sheet === 'fieldName') {
    return (
      <NameSheet
        title="Rename field"
        initialName={editor.fieldDocument.field.name}
        onSubmit={name => editor.fieldDocument.updateField({name})}
        onClose={closeSheet}
      />
    );
  }
  if (sheet === 'itemName' && editor.selectedItem) {
    const item = editor.selectedItem;
    return (
      <NameSheet
        title={`Rename ${getItemKind(item)}`}
        initialName={item.name}
        suggestions={listNameSuggestions(editor.layout, item)}
        onSubmit={name => editor.commitItem({...item, name})}
        onClose={closeSheet}
      />
    );
  }
  return null;
});
