import {observer} from 'mobx-react-lite';
import {type ReactElement, useState} from 'react';
import {from} from 'rxjs';

import {useServices} from '../../../services/ServicesContext';
import type {FieldWriter} from '../../../stores/field/FieldDocument';
import type {FieldEditorOptions} from '../../../stores/field/openFieldEditor';
import {PendingScreen} from '../../common/PendingScreen';
import {useDiscardGuard} from '../../common/useDiscardGuard';
import {useQuery} from '../../common/useQuery';
import {useSave} from '../../common/useSave';
import {useAppNavigation} from '../../routes';
import {EditorLayout} from './EditorLayout';
import type {EditorProps} from './EditorProps';

interface Props extends FieldEditorOptions {
  isNameEditable: boolean;
  onSave: FieldWriter;
}

/** A whole screen that edits a template or an event's layout, and goes back after a save. It reads its options once. */
export function FieldEditor({isNameEditable, onSave, ...options}: Props): ReactElement {
  const {openFieldEditor} = useServices();
  const [initialOptions] = useState(options);
  const query = useQuery(() => from(openFieldEditor(initialOptions)), [openFieldEditor, initialOptions]);
  if (query.status !== 'ready') return <PendingScreen title="Field Editor" query={query} />;
  return <LoadedEditor editor={query.value} isNameEditable={isNameEditable} onSave={onSave} />;
}

const LoadedEditor = observer(function LoadedEditor({
  editor,
  isNameEditable,
  onSave,
}: EditorProps & Pick<Props, 'isNameEditable' | 'onSave'>) {
  const navigation = useAppNavigation();
  const disableGuard = useDiscardGuard({
    hasUnsavedChanges: editor.hasUnsavedChanges,
    message: 'Your changes to this field have not been saved.',
    onDiscard: () => editor.fieldDocument.discardChanges(),
  });
  const saveField = useSave(async () => {
    if (!editor.validateField()) return;
    await editor.fieldDocument.saveField(onSave);
    disableGuard();
    navigation.goBack();
  });

  return <EditorLayout editor={editor} isNameEditable={isNameEditable} onSave={saveField} />;
});
