import {prepareEventRecords} from '../dev/datasets/scoutingRecords';
import {createBuiltInFieldTemplates} from '../src/domain/field/builtInFieldTemplates';
import {findItem} from '../src/domain/field/fieldLayout';
import {formatItemName} from '../src/domain/field/mirroring';
import {createPlayerInBunker, getItemByName} from '../src/domain/scouting/examplePoint';
import {createPointMirror} from '../src/domain/scouting/mirrorPoint';
import {createMarkedPoint} from '../src/domain/scouting/scoutPoint';

const [TEMPLATE] = createBuiltInFieldTemplates();

export const LAYOUT = TEMPLATE.layout;
export const EVENT = {
  id: 'event',
  name: 'Spring Open',
  date: '2027-03-13',
  layout: LAYOUT,
  sourceTemplateId: TEMPLATE.id,
  updatedAt: 1,
};
export const TEAM = {id: 'team', eventId: EVENT.id, name: 'Northside', updatedAt: 1};
export const GAME = {
  id: 'game',
  eventId: EVENT.id,
  teamId: TEAM.id,
  label: 'Prelim 1',
  createdAt: 1,
  updatedAt: 1,
};
export const SECOND_GAME = {...GAME, id: 'second-game', label: 'Prelim 2', createdAt: 2};

export function getItemId(name) {
  return getItemByName(LAYOUT, name).id;
}

/** Returns an entry from the left end, with one player in each named bunker. */
export function buildEntry(bunkerNames = [], overrides = {}) {
  const players = bunkerNames.map((name, index) => createPlayerInBunker(LAYOUT, index + 1, name));
  return {side: 'left', result: null, players, lanes: [], ...overrides};
}

export function buildPoint(
  number,
  {gameId = GAME.id, side = 'left', result = 'won', bunkerNames = ['Home', 'Snake 1'], lanes = []} = {},
) {
  const id = `${gameId}-point-${number}`;
  const marks = buildEntry(bunkerNames, {lanes});
  let markCount = 0;
  return createMarkedPoint(
    {id, eventId: EVENT.id, gameId, number, result, createdAt: number, updatedAt: number},
    side === 'left' ? marks : createPointMirror(LAYOUT)(marks),
    () => `${id}-mark-${markCount++}`,
  );
}

/** Returns the write operations of EVENT, TEAM, both games and `points`. */
export function prepareEvent(points = []) {
  return prepareEventRecords({event: EVENT, teams: [TEAM], games: [GAME, SECOND_GAME], points});
}

/** Returns each player's bunker as the team reads it from its own end. */
export function listBunkerNames({players, side}) {
  return players.map(player => formatItemName(LAYOUT, findItem(LAYOUT, player.bunkerId), side));
}
