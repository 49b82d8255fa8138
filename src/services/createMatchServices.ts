import type {AppDatabase} from '../database/AppDatabase';
import {MatchRepository} from '../database/MatchRepository';
import {MatchSetupRepository} from '../database/MatchSetupRepository';
import {MatchStore} from '../stores/match/MatchStore';
import type {CoreServices} from './createCoreServices';

export interface MatchServices {
  matchRepository: MatchRepository;
  matchSetupRepository: MatchSetupRepository;
  matchStore: MatchStore;
}

export function createMatchServices(core: CoreServices, database: AppDatabase): MatchServices {
  const repositories = {
    matchRepository: new MatchRepository(database),
    matchSetupRepository: new MatchSetupRepository(database),
  };
  return {...repositories, matchStore: new MatchStore({...core, ...repositories})};
}
