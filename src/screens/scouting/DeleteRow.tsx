import type {ReactElement} from 'react';

import {MenuRow} from '../../components/MenuRow';
import {useServices} from '../../services/ServicesContext';
import {useSave} from '../common/useSave';

interface Props {
  label: string;
  recordName: string;
  /** Names what is deleted together with the record. */
  message: string;
  onDelete: () => Promise<void>;
}

/** A menu row that deletes a record after a confirmation. */
export function DeleteRow({label, recordName, message, onDelete}: Props): ReactElement {
  const {confirmationStore} = useServices();
  const deleteRecord = useSave(onDelete);

  async function confirmDeletion(): Promise<void> {
    const request = {title: `Delete ${recordName}?`, message, confirmLabel: 'Delete', isDestructive: true};
    if (await confirmationStore.requestConfirmation(request)) await deleteRecord();
  }

  return (
    <MenuRow label={label} icon="trash-can-outline" color="error" trailing={null} onPress={confirmDeletion} />
  );
}
