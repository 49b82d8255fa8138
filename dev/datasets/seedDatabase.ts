import type {AppDatabase} from '../../src/database/AppDatabase';
import {prepareInitialRecords} from '../../src/database/openDatabase';
import {SettingsRepository} from '../../src/database/SettingsRepository';
import {settingsTable} from '../../src/database/tables/appTables';
import {getParameter} from '../previewParameters';
import {prepareDataset} from './prepareDataset';

/** Fills an empty database with the requested dataset, and applies the `theme` and `scheme` parameters. */
export async function seedDatabase(database: AppDatabase, nowMs: number): Promise<void> {
  if ((await database.countRecords(settingsTable)) === 0) {
    const size = getParameter('dataset');
    const datasetOperations = size === 'sample' || size === 'large' ? prepareDataset(size, nowMs) : [];
    await database.writeBatch([...prepareInitialRecords(), ...datasetOperations]);
  }

  const scheme = getParameter('scheme');
  const themeId = getParameter('theme');
  if (scheme === null && themeId === null) return;
  const repository = new SettingsRepository(database);
  const settings = await repository.getSettings();
  await repository.saveSettings({
    ...settings,
    themeId: Number(themeId ?? settings.themeId),
    darkMode: scheme === null ? settings.darkMode : scheme === 'dark',
  });
}
