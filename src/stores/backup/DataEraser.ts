import type {BackupRepository} from '../../database/BackupRepository';
import type {FileSharer} from '../../platform/FileAdapters';
import type {NoticeStore} from '../NoticeStore';
import type {SaveStore} from '../SaveStore';
import type {SettingsStore} from '../SettingsStore';
import type {TimerCoordinator} from '../timer/TimerCoordinator';

interface Dependencies {
  backupRepository: BackupRepository;
  fileSharer: FileSharer;
  noticeStore: NoticeStore;
  saveStore: SaveStore;
  settingsStore: SettingsStore;
  timerCoordinator: TimerCoordinator;
}

export class DataEraser {
  constructor(private readonly dependencies: Dependencies) {}

  /** Returns the app to a fresh install. If the batch fails, it rejects with the records and the timer intact. */
  async deleteAllData(): Promise<void> {
    const {backupRepository, fileSharer, noticeStore, saveStore, settingsStore, timerCoordinator} =
      this.dependencies;
    // First, because on a full disk this frees space for the batch's journal.
    await fileSharer.clearCache();
    await backupRepository.deleteAllRecords();

    // A pending "Retry" or "Undo" would write a deleted record again.
    saveStore.dismissFailures();
    noticeStore.clearNotices();
    timerCoordinator.discardRuns();
    if (settingsStore.isMuted) settingsStore.toggleMute();
    await settingsStore.loadSettings();
  }
}
