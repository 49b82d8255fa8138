import type {AppDatabase} from '../database/AppDatabase';
import {PracticeRepository} from '../database/PracticeRepository';
import {PracticeStore} from '../stores/practice/PracticeStore';
import type {CoreServices} from './createCoreServices';

export interface PracticeServices {
  practiceRepository: PracticeRepository;
  practiceStore: PracticeStore;
}

export function createPracticeServices(core: CoreServices, database: AppDatabase): PracticeServices {
  const practiceRepository = new PracticeRepository(database);
  return {practiceRepository, practiceStore: new PracticeStore({...core, practiceRepository})};
}
