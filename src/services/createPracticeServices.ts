import type {AppDatabase} from '../database/AppDatabase';
import type {CoreServices} from './createCoreServices';

export type PracticeServices = object;

export const createPracticeServices: (
  core: CoreServices,
  database: AppDatabase,
) => PracticeServices = () => ({});
