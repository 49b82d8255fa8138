import {BackupScreen} from './BackupScreen';
import {ImportScreen} from './import/ImportScreen';

export type BackupRoutes = {
  Backup: undefined;
  /** Open it with useFileImport. */
  Import: undefined;
};

export const BACKUP_SCREENS = {
  Backup: BackupScreen,
  Import: ImportScreen,
};
