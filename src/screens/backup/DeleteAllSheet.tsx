import {type ReactElement, useState} from 'react';

import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {Sheet, SheetContent} from '../../components/Sheet';
import {TextField} from '../../components/TextField';
import {normalizeName} from '../../domain/text/names';
import {useServices} from '../../services/ServicesContext';
import {useSave} from '../common/useSave';
import {useFileExport} from './useFileExport';

const CONFIRMATION_WORD = 'DELETE';

interface Props {
  onDeleted: () => void;
  onClose: () => void;
}

export function DeleteAllSheet(props: Props): ReactElement {
  return (
    <Sheet onDismiss={props.onClose}>
      <DeleteAllForm {...props} />
    </Sheet>
  );
}

function DeleteAllForm({onDeleted, onClose}: Props): ReactElement {
  const {dataEraser, noticeStore} = useServices();
  const {isExporting, exportFile} = useFileExport();
  const [confirmationText, setConfirmationText] = useState('');
  const [isDeleting, setIsDeleting] = useState(false);
  const isConfirmed = normalizeName(confirmationText) === normalizeName(CONFIRMATION_WORD);
  const isBusy = isDeleting || isExporting;

  const deleteAllData = useSave(async () => {
    setIsDeleting(true);
    await dataEraser.deleteAllData().finally(() => setIsDeleting(false));
    noticeStore.showNotice('All data deleted');
    onDeleted();
  });

  const confirmationField = (
    <TextField
      label={`Type ${CONFIRMATION_WORD} to confirm`}
      value={confirmationText}
      onChangeText={setConfirmationText}
      autoCapitalize="characters"
      autoCorrect={false}
      autoComplete="off"
    />
  );
  const deleteButton = (
    <Button
      label={isDeleting ? 'Deleting…' : 'Delete everything'}
      icon="trash-can-outline"
      fill="error"
      disabled={!isConfirmed || isBusy}
      onPress={deleteAllData}
    />
  );
  return (
    <SheetContent title="Delete all data?" onClose={onClose} footer={deleteButton}>
      <AppText color="secondaryText">
        Every match, practice point, drill, field, event and setting on this phone is erased, and a running
        timer stops. This cannot be undone.
      </AppText>
      <Button
        label="Back up first"
        icon="tray-arrow-up"
        size="small"
        disabled={isBusy}
        onPress={() => exportFile({kind: 'all'})}
      />
      {confirmationField}
    </SheetContent>
  );
}
