import {BackupScreen} from './BackupScreen';

export type BackupRoutes = {
  Backup: undefined;
};

export const BACKUP_SCREENS = {
  Backup: BackupScreen,
};
