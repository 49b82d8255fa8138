import {useServices} from '../../services/ServicesContext';
import {useAppNavigation} from '../routes';

/** Returns a function that opens the file picker, and then the import screen unless the user cancels. */
export function useFileImport(): () => Promise<void> {
  const {importStore} = useServices();
  const navigation = useAppNavigation();
  return async () => {
    if (await importStore.pickFile()) navigation.navigate('Import');
  };
}
