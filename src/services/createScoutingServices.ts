import type {AppDatabase} from '../database/AppDatabase';
import {EventRepository} from '../database/scouting/EventRepository';
import {PointDraftRepository} from '../database/scouting/PointDraftRepository';
import {PointRepository} from '../database/scouting/PointRepository';

export interface ScoutingServices {
  eventRepository: EventRepository;
  pointRepository: PointRepository;
  pointDraftRepository: PointDraftRepository;
}

export function createScoutingServices(database: AppDatabase): ScoutingServices {
  const pointDraftRepository = new PointDraftRepository(database);
  return {
    eventRepository: new EventRepository(database, pointDraftRepository),
    pointRepository: new PointRepository(database, pointDraftRepository),
    pointDraftRepository,
  };
}
