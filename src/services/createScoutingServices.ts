import type {AppDatabase} from '../database/AppDatabase';
import type {CoreServices} from './createCoreServices';

export type ScoutingServices = object;

export const createScoutingServices: (
  core: CoreServices,
  database: AppDatabase,
) => ScoutingServices = () => ({});
