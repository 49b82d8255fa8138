import type {AppDatabase} from '../database/AppDatabase';
import type {CoreServices} from './createCoreServices';

export type BackupServices = object;

export const createBackupServices: (core: CoreServices, database: AppDatabase) => BackupServices = () => ({});
