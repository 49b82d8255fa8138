import type {BackupRepository} from '../../database/BackupRepository';
import {createBackupFileName, type ExportScope, serializeBackup} from '../../domain/backup/backupFile';
import type {Clock} from '../../platform/Clock';

export class BackupExporter {
  constructor(
    private readonly repository: BackupRepository,
    private readonly clock: Clock,
  ) {}

  async createFile(scope: ExportScope): Promise<{fileName: string; json: string}> {
    const data = await this.repository.exportData(scope);
    const backup = {kind: scope.kind, exportedAt: this.clock.getWallTimeMs(), data};
    return {fileName: createBackupFileName(backup), json: serializeBackup(backup)};
  }
}
