import type {Game, ScoutingEvent, Team} from '../../domain/scouting/scoutingEvent';
import type {LaneMark, PlayerMark, ScoutPoint} from '../../domain/scouting/scoutPoint';
import {defineTable} from '../Table';

const FOREIGN_KEY = {type: 'string', isIndexed: true} as const;

export const eventsTable = defineTable<ScoutingEvent>('events', {
  name: {type: 'string'},
  date: {type: 'string', isIndexed: true},
  layout: {type: 'json'},
  sourceTemplateId: {type: 'string'},
});

export const teamsTable = defineTable<Team>('teams', {eventId: FOREIGN_KEY, name: {type: 'string'}});

export const gamesTable = defineTable<Game>('games', {
  eventId: FOREIGN_KEY,
  teamId: FOREIGN_KEY,
  label: {type: 'string'},
  createdAt: {type: 'number'},
});

export const scoutPointsTable = defineTable<ScoutPoint>('scoutPoints', {
  eventId: FOREIGN_KEY,
  gameId: FOREIGN_KEY,
  number: {type: 'number'},
  side: {type: 'string'},
  result: {type: 'string'},
  createdAt: {type: 'number'},
});

export const playerMarksTable = defineTable<PlayerMark>('playerMarks', {
  eventId: FOREIGN_KEY,
  pointId: FOREIGN_KEY,
  slot: {type: 'number'},
  bunkerId: {type: 'string', isOptional: true},
  x: {type: 'number'},
  y: {type: 'number'},
  runAndGun: {type: 'boolean'},
  secondaryBunkerId: {type: 'string', isOptional: true},
  eliminated: {type: 'boolean'},
  elimPhase: {type: 'string', isOptional: true},
  elimGapId: {type: 'string', isOptional: true},
});

export const laneMarksTable = defineTable<LaneMark>('laneMarks', {
  eventId: FOREIGN_KEY,
  pointId: FOREIGN_KEY,
  slot: {type: 'number'},
  targetId: {type: 'string'},
  outcome: {type: 'string'},
});

export const SCOUTING_TABLES = [
  eventsTable,
  teamsTable,
  gamesTable,
  scoutPointsTable,
  playerMarksTable,
  laneMarksTable,
];
