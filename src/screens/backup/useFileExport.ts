import {useRef, useState} from 'react';

import {BackupError} from '../../domain/backup/BackupError';
import {type ExportScope, MAX_FILE_SIZE_MB} from '../../domain/backup/backupFile';
import {useServices} from '../../services/ServicesContext';
import type {ConfirmationRequest} from '../../stores/ConfirmationStore';

/** Most files are ready sooner, and then no notice appears. */
const PROGRESS_NOTICE_DELAY_MS = 300;

const TOO_LARGE_REQUEST: ConfirmationRequest = {
  title: 'Too much for one file',
  message: `The file would be over ${MAX_FILE_SIZE_MB} MB, which is too large to import. Share your older events one by one, delete them, and try again.`,
  confirmLabel: 'Try again',
  cancelLabel: 'Close',
};

const FAILURE_REQUEST: ConfirmationRequest = {
  title: 'File could not be created',
  message: 'Your data is safe. Check that this phone has free storage, then try again.',
  confirmLabel: 'Try again',
  cancelLabel: 'Close',
};

interface FileExport {
  isExporting: boolean;
  exportFile: (scope: ExportScope) => Promise<void>;
}

/** Shares everything, one event or one field as a file. It reports progress and failure itself. */
export function useFileExport(): FileExport {
  const {backupExporter, clock, confirmationStore, fileSharer, noticeStore} = useServices();
  const [isExporting, setIsExporting] = useState(false);
  const isExportingRef = useRef(false);

  async function shareFile(scope: ExportScope): Promise<void> {
    const cancelNotice = clock.scheduleTimeout(
      () => noticeStore.showNotice('Preparing the file…'),
      PROGRESS_NOTICE_DELAY_MS,
    );
    const {fileName, json} = await backupExporter.createFile(scope).finally(cancelNotice);
    await fileSharer.shareJson(fileName, json);
  }

  async function shareWithRetry(scope: ExportScope): Promise<void> {
    try {
      await shareFile(scope);
    } catch (error) {
      const request = error instanceof BackupError ? TOO_LARGE_REQUEST : FAILURE_REQUEST;
      if (await confirmationStore.requestConfirmation(request)) await shareWithRetry(scope);
    }
  }

  async function exportFile(scope: ExportScope): Promise<void> {
    if (isExportingRef.current) return;
    isExportingRef.current = true;
    setIsExporting(true);
    await shareWithRetry(scope);
    isExportingRef.current = false;
    setIsExporting(false);
  }

  return {isExporting, exportFile};
}
