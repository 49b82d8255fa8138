import {action, computed, makeObservable, observable, runInAction} from 'mobx';

import type {SettingsRepository} from '../database/SettingsRepository';
import type {StoredRecord} from '../domain/record';
import {reviseRecord} from '../domain/reviseRecord';
import {DEFAULT_SETTINGS, type Settings} from '../domain/settings/settings';
import type {Clock} from '../platform/Clock';
import type {SaveStore} from './SaveStore';

export class SettingsStore {
  /** Observable per property, so that a volume change does not render the theme's observers. */
  readonly settings: Settings = {...DEFAULT_SETTINGS};
  /** Not stored: every launch starts with sound. */
  isMuted = false;

  constructor(
    private readonly repository: SettingsRepository,
    private readonly saveStore: SaveStore,
    private readonly clock: Clock,
  ) {
    makeObservable(this, {
      settings: observable,
      isMuted: observable,
      timerVolume: computed,
      updateSettings: action,
      toggleMute: action,
    });
  }

  get timerVolume(): number {
    return this.isMuted ? 0 : this.settings.cueVolume;
  }

  async loadSettings(): Promise<void> {
    const storedSettings = await this.repository.getSettings();
    runInAction(() => Object.assign(this.settings, storedSettings));
  }

  /** Applies `changes` at once, and then stores them. */
  updateSettings(changes: Partial<Omit<Settings, keyof StoredRecord>>): Promise<void> {
    Object.assign(this.settings, reviseRecord<Settings>(this.settings, changes, this.clock.getWallTimeMs()));
    return this.saveStore.attemptSave(this, () => this.repository.saveSettings(this.settings));
  }

  toggleMute(): void {
    this.isMuted = !this.isMuted;
  }
}
