import {firstValueFrom} from 'rxjs';

import {
  buildEntry,
  buildPoint,
  EVENT,
  GAME,
  getItemId,
  prepareEvent,
  SECOND_GAME,
  TEAM,
} from '../../../test/scoutingBuilders';
import {createTestDatabase} from '../../../test/TestStorage';
import {StorageFullError} from '../StorageFullError';
import {draftsTable} from '../tables/appTables';
import {SCOUTING_TABLES} from '../tables/scoutingTables';
import {EventRepository} from './EventRepository';
import {PointDraftRepository} from './PointDraftRepository';
import {PointRepository} from './PointRepository';

const LANES = [{slot: 1, targetId: getItemId('Snake gap (far)'), outcome: 'kill'}];
const POINTS = [buildPoint(1, {lanes: LANES}), buildPoint(2), buildPoint(1, {gameId: SECOND_GAME.id})];
const EVENT_DATA = {event: EVENT, teams: [TEAM], games: [GAME, SECOND_GAME], points: POINTS};
const FIRST_POINT_ADDRESS = {gameId: GAME.id, pointId: POINTS[0].id};

let storage, database, events, points;

beforeEach(async () => {
  ({storage, database} = await createTestDatabase());
  const drafts = new PointDraftRepository(database);
  events = new EventRepository(database, drafts);
  points = new PointRepository(database, drafts);
  await database.writeBatch(prepareEvent([...POINTS].reverse()));
  await drafts.saveDraft({...FIRST_POINT_ADDRESS, entry: buildEntry(['Can'])});
});

function readEventData() {
  return firstValueFrom(events.observeEventData(EVENT.id));
}

/** Returns the row count of each table that is not empty. */
async function countRows() {
  const entries = await Promise.all(
    [...SCOUTING_TABLES, draftsTable].map(async table => [table.name, await database.countRecords(table)]),
  );
  return Object.fromEntries(entries.filter(([, rowCount]) => rowCount > 0));
}

it('reads a whole event, with its points in game order and then by number', async () => {
  expect(await readEventData()).toEqual(EVENT_DATA);
});

it('reads a whole event with one query per table', async () => {
  const listRecords = jest.spyOn(database, 'listRecords');

  await readEventData();

  expect(listRecords).toHaveBeenCalledTimes(6);
});

it('lists events newest first, with their counts', async () => {
  await events.saveEvent({...EVENT, id: 'later', date: '2027-04-01'});

  expect(await firstValueFrom(events.observeEventSummaries())).toMatchObject([
    {event: {id: 'later'}, teamCount: 0, pointCount: 0},
    {event: {id: 'event'}, teamCount: 1, pointCount: 3},
  ]);
});

it('reads the latest event with its latest point', async () => {
  expect(await firstValueFrom(events.observeLatestEvent())).toEqual({
    event: EVENT,
    teamCount: 1,
    pointCount: 3,
    latestPoint: POINTS[1],
  });
});

it('deletes the marks that an edit removed', async () => {
  const editedPoint = buildPoint(1, {bunkerNames: ['Can']});

  await points.savePoint(editedPoint, FIRST_POINT_ADDRESS);

  expect((await readEventData()).points).toEqual([editedPoint, POINTS[1], POINTS[2]]);
});

it('deletes the draft of a saved point', async () => {
  await points.savePoint(POINTS[0], FIRST_POINT_ADDRESS);

  expect(await database.countRecords(draftsTable)).toBe(0);
});

it.each([
  [
    'point',
    () => points.deletePoint(POINTS[0]),
    {events: 1, teams: 1, games: 2, scoutPoints: 2, playerMarks: 4},
  ],
  ['game', () => events.deleteGame(GAME.id), {events: 1, teams: 1, games: 1, scoutPoints: 1, playerMarks: 2}],
  ['team', () => events.deleteTeam(TEAM.id), {events: 1}],
  ['event', () => events.deleteEvent(EVENT.id), {}],
])('deletes a %s with everything that belongs to it', async (_name, deleteRecord, expectedCounts) => {
  await deleteRecord();

  expect(await countRows()).toEqual(expectedCounts);
});

it('keeps an event when another is deleted', async () => {
  await events.saveEvent({...EVENT, id: 'other'});

  await events.deleteEvent('other');

  expect(await readEventData()).toEqual(EVENT_DATA);
});

describe.each([
  [
    'create',
    () => points.savePoint(buildPoint(3), {gameId: GAME.id, pointId: null}),
    ['won', 'won', 'won', 'won'],
  ],
  [
    'edit',
    () => points.savePoint(buildPoint(1, {result: 'lost'}), FIRST_POINT_ADDRESS),
    ['lost', 'won', 'won'],
  ],
  ['delete', () => events.deleteGame(GAME.id), ['won']],
])('a full disk on %s', (_name, writeRecords, expectedResults) => {
  beforeEach(async () => {
    await storage.setFull(true);
    await expect(writeRecords()).rejects.toThrow(StorageFullError);
  });

  it('leaves the stored values', async () => {
    expect(await readEventData()).toEqual(EVENT_DATA);
  });

  it('lets a retry succeed once space is free', async () => {
    await storage.setFull(false);

    await writeRecords();

    expect((await readEventData()).points.map(point => point.result)).toEqual(expectedResults);
  });
});
