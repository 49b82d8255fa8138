import {type ReactElement, useState} from 'react';
import {v4 as createUuid} from 'uuid';

import {MenuRow} from '../../components/MenuRow';
import {MenuSheet} from '../../components/MenuSheet';
import type {FieldTemplate} from '../../domain/field/fieldLayout';
import {createCopyName} from '../../domain/field/itemNames';
import {reviseRecord} from '../../domain/reviseRecord';
import {useServices} from '../../services/ServicesContext';
import {useFileExport} from '../backup/useFileExport';
import {DeleteRow} from '../common/DeleteRow';
import {NameSheet} from '../common/NameSheet';
import {useSave} from '../common/useSave';

interface Props {
  template: FieldTemplate;
  /** A copy gets a name that none of these has. */
  templates: readonly FieldTemplate[];
  onClose: () => void;
}

export function FieldMenu({template, templates, onClose}: Props): ReactElement {
  const {fieldRepository, clock} = useServices();
  const {isExporting, exportFile} = useFileExport();
  const [isRenaming, setIsRenaming] = useState(false);
  const {bunkers, gaps, zones} = template.layout;

  const saveWithChanges = (changes: Partial<FieldTemplate>): Promise<void> =>
    fieldRepository.saveTemplate(reviseRecord(template, changes, clock.getWallTimeMs()));

  const duplicateTemplate = useSave(async () => {
    await saveWithChanges({id: createUuid(), name: createCopyName(template.name, templates)});
    onClose();
  });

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
        onPress={() => exportFile({kind: 'field', id: template.id}).then(onClose)}
      />
      <DeleteRow
        label="Delete field"
        recordName={template.name}
        cascadeCounts={{bunker: bunkers.length, gap: gaps.length, zone: zones.length}}
        note="Events keep their own copy of the layout."
        onDelete={() => fieldRepository.deleteTemplate(template.id).then(onClose)}
      />
    </MenuSheet>
  );
}
