import type {AppDatabase} from '../database/AppDatabase';
import {EventRepository} from '../database/scouting/EventRepository';
import {PointDraftRepository} from '../database/scouting/PointDraftRepository';
import {PointRepository} from '../database/scouting/PointRepository';
import type {CoreServices} from './createCoreServices';

export interface ScoutingServices {
  eventRepository: EventRepository;
  pointRepository: PointRepository;
  pointDraftRepository: PointDraftRepository;
}

export function createScoutingServices(_core: CoreServices, database: AppDatabase): ScoutingServices {
  const pointDraftRepository = new PointDraftRepository(database);
  return {
    eventRepository: new EventRepository(database, pointDraftRepository),
    pointRepository: new PointRepository(database, pointDraftRepository),
    pointDraftRepository,
  };
}
