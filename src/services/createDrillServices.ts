import type {AppDatabase} from '../database/AppDatabase';
import type {CoreServices} from './createCoreServices';

export type DrillServices = object;

export const createDrillServices: (core: CoreServices, database: AppDatabase) => DrillServices = () => ({});
