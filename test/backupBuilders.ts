import {createBackupData} from '../src/domain/backup/backupData';
import {serializeBackup} from '../src/domain/backup/backupFile';
import {mergeBackup, NO_ANSWERS} from '../src/domain/backup/mergeBackup';

export function buildBunker(id, overrides = {}) {
  return {id, name: id, mirrorOf: null, shape: 'can', x: 0.2, y: 0.5, rotationDeg: 0, ...overrides};
}

export function buildGap(id, overrides = {}) {
  return {id, name: id, mirrorOf: null, x1: 0.2, y1: 0.2, x2: 0.2, y2: 0.3, ...overrides};
}

/** Always holds the bunker "home" and the gap "wire". */
export function buildLayout({bunkers = [], gaps = [], zones = []} = {}) {
  return {
    length: 45.72,
    width: 36.58,
    bunkers: [buildBunker('home'), ...bunkers],
    gaps: [buildGap('wire'), ...gaps],
    zones,
  };
}

export function buildEvent(overrides = {}) {
  return {
    id: 'event',
    updatedAt: 1,
    name: 'Spring Open',
    date: '2027-03-13',
    layout: buildLayout(),
    sourceTemplateId: 'field',
    ...overrides,
  };
}

export function buildTeam(overrides = {}) {
  return {id: 'team', updatedAt: 1, eventId: 'event', name: 'Northside', ...overrides};
}

export function buildGame(overrides = {}) {
  return {
    id: 'game',
    updatedAt: 1,
    eventId: 'event',
    teamId: 'team',
    label: 'Prelim 1',
    createdAt: 1,
    ...overrides,
  };
}

/** `players` and `lanes` list the overrides of each mark. */
export function buildPoint(id, {players = [{}], lanes = [], ...overrides} = {}) {
  const point = {
    id,
    updatedAt: 1,
    eventId: 'event',
    gameId: 'game',
    number: 1,
    side: 'left',
    result: 'won',
    createdAt: 1,
    ...overrides,
  };
  const parentFields = {updatedAt: point.updatedAt, eventId: point.eventId, pointId: id};
  return {
    ...point,
    players: players.map((player, index) => ({
      ...parentFields,
      id: `${id}-player-${index}`,
      slot: index + 1,
      bunkerId: 'home',
      x: 0.2,
      y: 0.5,
      runAndGun: false,
      secondaryBunkerId: null,
      eliminated: false,
      elimPhase: null,
      elimGapId: null,
      ...player,
    })),
    lanes: lanes.map((lane, index) => ({
      ...parentFields,
      id: `${id}-lane-${index}`,
      slot: 1,
      targetId: 'wire',
      outcome: 'kill',
      ...lane,
    })),
  };
}

/** Returns one event with one team and one game, unless `collections` replaces them. */
export function buildEventData(collections = {}) {
  return createBackupData({
    events: [buildEvent()],
    teams: [buildTeam()],
    games: [buildGame()],
    ...collections,
  });
}

export function buildFileText(data, kind = 'event') {
  return serializeBackup({kind, exportedAt: Date.UTC(2027, 2, 13, 15), data});
}

/** `keptPoints` maps the id of each incoming point to "stored" or "incoming". */
export function buildAnswers(keptPoints = {}, overrides = {}) {
  return {...NO_ANSWERS, keptPoints: new Map(Object.entries(keptPoints)), answeredAt: 100, ...overrides};
}

export function mergeData(stored, incoming, answers = NO_ANSWERS) {
  return mergeBackup(stored, incoming, answers).data;
}

export function listConflicts(stored, incoming) {
  return mergeBackup(stored, incoming, NO_ANSWERS).conflictingGames.flatMap(game => game.conflicts);
}

export function buildPickedFile(text) {
  return {sizeBytes: Buffer.byteLength(text), readText: async () => text};
}
