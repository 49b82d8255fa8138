import type {ReactElement} from 'react';

import {MenuRow} from '../../components/MenuRow';
import {formatCascade} from '../../domain/text/formatCascade';
import {useServices} from '../../services/ServicesContext';
import {useSave} from './useSave';

interface Props {
  label: string;
  recordName: string;
  /** What is deleted together with the record, by singular noun. */
  cascadeCounts: Record<string, number>;
  /** The confirmation's last sentence. */
  note: string;
  onDelete: () => Promise<void>;
}

/** A menu row that deletes a record after a confirmation. */
export function DeleteRow({label, recordName, cascadeCounts, note, onDelete}: Props): ReactElement {
  const {confirmationStore} = useServices();
  const deleteRecord = useSave(onDelete);

  async function confirmDeletion(): Promise<void> {
    const message = `${formatCascade(cascadeCounts)} ${note}`.trim();
    const request = {title: `Delete ${recordName}?`, message, confirmLabel: 'Delete', isDestructive: true};
    if (await confirmationStore.requestConfirmation(request)) await deleteRecord();
  }

  return (
    <MenuRow label={label} icon="trash-can-outline" color="error" trailing={null} onPress={confirmDeletion} />
  );
}
