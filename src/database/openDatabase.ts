import {BUILT_IN_DRILL_PRESETS} from '../domain/drill/builtInDrillPresets';
import {createBuiltInFieldTemplates} from '../domain/field/builtInFieldTemplates';
import {DEFAULT_SETTINGS} from '../domain/settings/settings';
import type {Adapters} from '../platform/Adapters';
import {AppDatabase} from './AppDatabase';
import {prepareSave, type WriteOperation} from './operations';
import {migrations, schema} from './schema';
import {settingsTable} from './tables/appTables';
import {drillPresetsTable} from './tables/drillTables';
import {fieldTemplatesTable} from './tables/fieldTables';

/** The contents of a fresh install. */
export function prepareInitialRecords(): WriteOperation[] {
  return [
    prepareSave(settingsTable, DEFAULT_SETTINGS),
    ...BUILT_IN_DRILL_PRESETS.map(preset => prepareSave(drillPresetsTable, preset)),
    ...createBuiltInFieldTemplates().map(template => prepareSave(fieldTemplatesTable, template)),
  ];
}

async function seedIfEmpty(database: AppDatabase): Promise<AppDatabase> {
  if ((await database.countRecords(settingsTable)) === 0) {
    await database.writeBatch(prepareInitialRecords());
  }
  return database;
}

/** Rejects when the adapter cannot be set up or its first query fails. */
export function openDatabase(createAdapter: Adapters['createDatabaseAdapter']): Promise<AppDatabase> {
  return new Promise((resolve, reject) => {
    createAdapter({schema, migrations, onSetUpError: reject})
      .then(adapter => seedIfEmpty(new AppDatabase(adapter)))
      .then(resolve, reject);
  });
}
