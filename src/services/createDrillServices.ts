import type {AppDatabase} from '../database/AppDatabase';
import {DrillPresetRepository} from '../database/DrillPresetRepository';
import {DrillSessionRepository} from '../database/DrillSessionRepository';
import {DrillStore} from '../stores/drill/DrillStore';
import type {CoreServices} from './createCoreServices';

export interface DrillServices {
  drillPresetRepository: DrillPresetRepository;
  drillSessionRepository: DrillSessionRepository;
  drillStore: DrillStore;
}

export function createDrillServices(core: CoreServices, database: AppDatabase): DrillServices {
  const drillSessionRepository = new DrillSessionRepository(database);
  return {
    drillPresetRepository: new DrillPresetRepository(database),
    drillSessionRepository,
    drillStore: new DrillStore({...core, drillSessionRepository}),
  };
}
