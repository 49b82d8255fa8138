import {AudioOutput} from '../audio/AudioOutput';
import {CuePreview} from '../audio/CuePreview';
import {CueScheduler} from '../audio/CueScheduler';
import type {AppDatabase} from '../database/AppDatabase';
import {SettingsRepository} from '../database/SettingsRepository';
import type {Adapters} from '../platform/Adapters';
import {ConfirmationStore} from '../stores/ConfirmationStore';
import {NoticeStore} from '../stores/NoticeStore';
import {SaveStore} from '../stores/SaveStore';
import {SettingsStore} from '../stores/SettingsStore';
import {TapGuard} from '../stores/TapGuard';
import {TimerCoordinator} from '../stores/timer/TimerCoordinator';

/** The adapters, and the stores that every section shares. */
export interface CoreServices extends Adapters {
  saveStore: SaveStore;
  noticeStore: NoticeStore;
  confirmationStore: ConfirmationStore;
  settingsStore: SettingsStore;
  tapGuard: TapGuard;
  cueScheduler: CueScheduler;
  cuePreview: CuePreview;
  timerCoordinator: TimerCoordinator;
}

export function createCoreServices(adapters: Adapters, database: AppDatabase): CoreServices {
  const {clock, createAudioContext} = adapters;
  const createScheduler = (getVolume: () => number): CueScheduler =>
    new CueScheduler(new AudioOutput(createAudioContext, clock), clock, getVolume);

  const saveStore = new SaveStore();
  const settingsStore = new SettingsStore(new SettingsRepository(database), saveStore, clock);
  const cueScheduler = createScheduler(() => settingsStore.timerVolume);
  const previewScheduler = createScheduler(() => settingsStore.settings.cueVolume);

  return {
    ...adapters,
    saveStore,
    noticeStore: new NoticeStore(clock, saveStore),
    confirmationStore: new ConfirmationStore(),
    settingsStore,
    tapGuard: new TapGuard(clock),
    cueScheduler,
    cuePreview: new CuePreview(previewScheduler, clock),
    timerCoordinator: new TimerCoordinator({...adapters, database, cueScheduler, saveStore}),
  };
}
