import type {AppDatabase} from '../database/AppDatabase';
import type {CoreServices} from './createCoreServices';

export type FieldServices = object;

export const createFieldServices: (core: CoreServices, database: AppDatabase) => FieldServices = () => ({});
