import {openDatabase} from '../database/openDatabase';
import type {Adapters} from '../platform/Adapters';
import {type BackupServices, createBackupServices} from './createBackupServices';
import {type CoreServices, createCoreServices} from './createCoreServices';
import {createDrillServices, type DrillServices} from './createDrillServices';
import {createFieldServices, type FieldServices} from './createFieldServices';
import {createMatchServices, type MatchServices} from './createMatchServices';
import {createPracticeServices, type PracticeServices} from './createPracticeServices';
import {createScoutingServices, type ScoutingServices} from './createScoutingServices';

export type Services = CoreServices &
  MatchServices &
  PracticeServices &
  DrillServices &
  FieldServices &
  ScoutingServices &
  BackupServices;

/** Resolves once the settings and any running timer are loaded, so that the first frame shows both. */
export async function createServices(adapters: Adapters): Promise<Services> {
  const database = await openDatabase(adapters.createDatabaseAdapter);
  const core = createCoreServices(adapters, database);
  const services = {
    ...core,
    ...createMatchServices(core, database),
    ...createPracticeServices(core, database),
    ...createDrillServices(core, database),
    ...createFieldServices(core, database),
    ...createScoutingServices(database),
    ...createBackupServices(core, database),
  };

  try {
    await core.settingsStore.loadSettings();
    await core.timerCoordinator.restoreRuns();
  } catch (error) {
    disposeServices(services);
    throw error;
  }
  // The next launch tries again, so a failure needs no message.
  adapters.fileSharer.clearCache().catch(() => undefined);
  return services;
}

/** Stops all ticks and sound. Stored runs are kept. */
export function disposeServices(services: Services): void {
  services.timerCoordinator.dispose();
  services.cuePreview.stopCues();
}
