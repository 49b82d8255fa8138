import type {AppDatabase} from '../database/AppDatabase';
import type {CoreServices} from './createCoreServices';

export type MatchServices = object;

export const createMatchServices: (core: CoreServices, database: AppDatabase) => MatchServices = () => ({});
