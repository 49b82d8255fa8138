import {type ReactElement, useState} from 'react';
import {from} from 'rxjs';

import {useServices} from '../../../services/ServicesContext';
import type {FieldWriter} from '../../../stores/field/FieldDocument';
import type {FieldEditorOptions} from '../../../stores/field/openFieldEditor';
import {PendingScreen} from '../../common/PendingScreen';
import {useQuery} from '../../common/useQuery';
import {EditorLayout} from './EditorLayout';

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
  return <EditorLayout editor={query.value} isNameEditable={isNameEditable} onSave={onSave} />;
}
