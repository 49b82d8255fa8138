import {action, makeObservable, observableRef} from 'mobx';

import type {BackupRepository} from '../../database/BackupRepository';
import {BackupError} from '../../domain/backup/BackupError';
import {assertFileSize} from '../../domain/backup/backupFile';
import {parseBackup} from '../../domain/backup/parseBackup';
import type {Clock} from '../../platform/Clock';
import type {FilePicker, PickedFile} from '../../platform/FileAdapters';
import type {SettingsStore} from '../SettingsStore';
import {ImportPreview} from './ImportPreview';

export type ImportState =
  | {status: 'idle'}
  /** `progress` is 0-1. */
  | {status: 'checking'; progress: number}
  | {status: 'refused'; error: BackupError}
  | {status: 'preview' | 'saving' | 'imported'; preview: ImportPreview};

interface Dependencies {
  backupRepository: BackupRepository;
  clock: Clock;
  filePicker: FilePicker;
  settingsStore: SettingsStore;
}

/** Lets rendering, touches and a running timer proceed. It measures no time, so it does not use the clock. */
function yieldToEventLoop(): Promise<void> {
  return new Promise(resolve => setTimeout(resolve, 0));
}

function createRefusal(error: unknown): ImportState {
  return {status: 'refused', error: error instanceof BackupError ? error : new BackupError('unreadable')};
}

/** The import in progress, from the file picker to the saved batch. */
export class ImportStore {
  state: ImportState = {status: 'idle'};
  /** Results for any other file are stale. */
  private currentFile: PickedFile | null = null;
  private isPickerOpen = false;

  constructor(private readonly dependencies: Dependencies) {
    makeObservable<this, 'setState'>(this, {state: observableRef, setState: action});
  }

  /** Opens the picker and starts to check the picked file. Resolves to false when the user cancels. */
  async pickFile(): Promise<boolean> {
    if (this.isPickerOpen) return false;
    this.isPickerOpen = true;
    try {
      const file = await this.dependencies.filePicker.pickFile();
      if (!file) return false;
      this.checkFile(file);
    } catch (error) {
      this.setState(createRefusal(error));
    } finally {
      this.isPickerOpen = false;
    }
    return true;
  }

  /** Saves the previewed file in one batch. On failure it rejects and keeps the preview with its answers. */
  async saveImport(): Promise<void> {
    if (this.state.status !== 'preview') return;
    const {backupRepository, clock, settingsStore} = this.dependencies;
    const {preview} = this.state;
    const {backup, keptPoints, separateGameIds} = preview;
    this.setState({status: 'saving', preview});
    try {
      await yieldToEventLoop();
      await backupRepository.importData(backup.data, {
        keptPoints,
        separateGameIds,
        answeredAt: clock.getWallTimeMs(),
      });
      await settingsStore.loadSettings();
      this.setState({status: 'imported', preview});
    } catch (error) {
      this.setState({status: 'preview', preview});
      throw error;
    }
  }

  /** Releases the file's records. */
  closeFile(): void {
    this.currentFile = null;
    this.setState({status: 'idle'});
  }

  private async checkFile(file: PickedFile): Promise<void> {
    this.currentFile = file;
    const reportProgress = (progress: number): Promise<void> => {
      this.setState({status: 'checking', progress}, file);
      return yieldToEventLoop();
    };
    try {
      assertFileSize(file.sizeBytes);
      await reportProgress(0);
      const backup = await parseBackup(await file.readText(), reportProgress);
      const report = await this.dependencies.backupRepository.previewImport(backup.data);
      this.setState({status: 'preview', preview: new ImportPreview(backup, report)}, file);
    } catch (error) {
      this.setState(createRefusal(error), file);
    }
  }

  private setState(state: ImportState, file = this.currentFile): void {
    if (file === this.currentFile) this.state = state;
  }
}
