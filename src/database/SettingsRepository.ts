import {DEFAULT_SETTINGS, type Settings} from '../domain/settings/settings';
import type {AppDatabase} from './AppDatabase';
import {prepareSave} from './operations';
import {settingsTable} from './tables/appTables';

export class SettingsRepository {
  constructor(private readonly database: AppDatabase) {}

  async getSettings(): Promise<Settings> {
    return (await this.database.findRecord(settingsTable, DEFAULT_SETTINGS.id)) ?? DEFAULT_SETTINGS;
  }

  saveSettings(settings: Settings): Promise<void> {
    return this.database.writeBatch([prepareSave(settingsTable, settings)]);
  }
}
