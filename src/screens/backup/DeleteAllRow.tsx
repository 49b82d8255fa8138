import {type ReactElement, useState} from 'react';

import {MenuRow} from '../../components/MenuRow';
import {useAppNavigation} from '../routes';
import {DeleteAllSheet} from './DeleteAllSheet';

export function DeleteAllRow(): ReactElement {
  const navigation = useAppNavigation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <MenuRow
        icon="trash-can-outline"
        color="error"
        label="Delete all data"
        description="Start again as freshly installed"
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <DeleteAllSheet
          onDeleted={() => navigation.reset({routes: [{name: 'Home'}]})}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
