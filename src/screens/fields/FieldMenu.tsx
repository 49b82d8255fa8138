import {type ReactElement, useState} from 'react';
import {v4 as createUuid} from 'uuid';

import {MenuRow} from '../../components/MenuRow';
import {MenuSheet} from '../../components/MenuSheet';
import type {FieldTemplate} from '../../domain/field/fieldLayout';
import {createCopyName} from '../../domain/field/itemNames';
import {formatCount} from '../../domain/text/numbers';
import {useServices} from '../../services/ServicesContext';
import {useFileExport} from '../backup/useFileExport';
import {NameSheet} from '../common/NameSheet';
import {useSave} from '../common/useSave';

interface Props {
  template: FieldTemplate;
  /** A copy gets a name that none of these has. */
  templates: readonly FieldTemplate[];
  onClose: () => void;
}

export function FieldMenu({template, templates, onClose}: Props): ReactElement {
  const {fieldRepository, confirmationStore, clock} = useServices();
  const {isExporting, exportFile} = useFileExport();
  const [isRenaming, setIsRenaming] = useState(false);

  const saveWithChanges = (changes: Partial<FieldTemplate>): Promise<void> =>
    fieldRepository.saveTemplate({...template, ...changes, updatedAt: clock.getWallTimeMs()});

  const duplicateTemplate = useSave(async () => {
    await saveWithChanges({id: createUuid(), name: createCopyName(template.name, templates)});
    onClose();
  });

  const deleteTemplate = useSave(async () => {
    await fieldRepository.deleteTemplate(template.id);
    onClose();
  });

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirmationStore.requestConfirmation({
      title: `Delete ${template.name}?`,
      message: `The field and its ${formatCount(template.layout.bunkers.length, 'bunker')} will be deleted. Events keep their own copy of the layout.`,
      confirmLabel: 'Delete field',
      isDestructive: true,
    });
    if (isConfirmed) await deleteTemplate();
  }

  if (isRenaming) {
    return (
      <NameSheet
        title="Rename field"
        initialName={template.name}
        onSubmit={name => saveWithChanges({name})}
        onClose={onClose}
      />
    );
  }
  return (
    <MenuSheet title={template.name} onClose={onClose}>
      <MenuRow label="Rename" icon="pencil-outline" trailing={null} onPress={() => setIsRenaming(true)} />
      <MenuRow label="Duplicate" icon="content-copy" trailing={null} onPress={duplicateTemplate} />
      <MenuRow
        label="Share field file"
        icon="share-variant-outline"
        trailing={null}
        disabled={isExporting}
        onPress={() => exportFile({kind: 'field', id: template.id})}
      />
      <MenuRow
        label="Delete"
        icon="trash-can-outline"
        color="error"
        trailing={null}
        onPress={confirmDeletion}
      />
    </MenuSheet>
  );
}
