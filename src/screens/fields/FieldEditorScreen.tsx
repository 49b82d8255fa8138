import type {ReactElement} from 'react';

import {getTemplateDraftId} from '../../database/FieldRepository';
import {createNumberedName} from '../../domain/field/itemNames';
import {EMPTY_LAYOUT} from '../../domain/field/layoutEdits';
import {reviseRecord} from '../../domain/reviseRecord';
import {useServices} from '../../services/ServicesContext';
import {PendingScreen} from '../common/PendingScreen';
import {useQuery} from '../common/useQuery';
import type {ScreenProps} from '../routes';
import {FieldEditor} from './editor/FieldEditor';

export function FieldEditorScreen({route}: ScreenProps<'FieldEditor'>): ReactElement {
  const {templateId} = route.params;
  const {fieldRepository, clock} = useServices();
  const query = useQuery(() => fieldRepository.observeTemplates(), [fieldRepository]);
  if (query.status !== 'ready') return <PendingScreen title="Field Editor" query={query} />;

  const template = query.value.find(({id}) => id === templateId) ?? {
    id: templateId,
    updatedAt: 0,
    name: createNumberedName('Field', query.value),
    layout: EMPTY_LAYOUT,
  };
  return (
    <FieldEditor
      key={templateId}
      draftId={getTemplateDraftId(templateId)}
      initialField={template}
      isNameEditable
      onSave={({name, layout}, deleteDraftOperation) =>
        fieldRepository.saveTemplate(reviseRecord(template, {name, layout}, clock.getWallTimeMs()), [
          deleteDraftOperation,
        ])
      }
    />
  );
}
