export type BackupRoutes = Record<never, never>;

export const BACKUP_SCREENS = {};
