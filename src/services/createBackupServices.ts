import type {AppDatabase} from '../database/AppDatabase';
import {BackupRepository} from '../database/BackupRepository';
import {BackupExporter} from '../stores/backup/BackupExporter';
import {DataEraser} from '../stores/backup/DataEraser';
import {ImportStore} from '../stores/backup/ImportStore';
import type {CoreServices} from './createCoreServices';

export interface BackupServices {
  backupRepository: BackupRepository;
  backupExporter: BackupExporter;
  importStore: ImportStore;
  dataEraser: DataEraser;
}

export function createBackupServices(core: CoreServices, database: AppDatabase): BackupServices {
  const backupRepository = new BackupRepository(database);
  const dependencies = {...core, backupRepository};
  return {
    backupRepository,
    backupExporter: new BackupExporter(backupRepository, core.clock),
    importStore: new ImportStore(dependencies),
    dataEraser: new DataEraser(dependencies),
  };
}
