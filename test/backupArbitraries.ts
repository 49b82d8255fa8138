import fc from 'fast-check';

import {COLLECTION_NAMES, createBackupData} from '../src/domain/backup/backupData';
import {BUNKER_SHAPES} from '../src/domain/field/fieldLayout';
import {BUILT_IN_LEAGUE_FORMATS} from '../src/domain/match/leagueFormats';
import {DEFAULT_SETTINGS} from '../src/domain/settings/settings';
import {normalizeName} from '../src/domain/text/names';
import {buildBunker, buildEvent, buildGame, buildLayout, buildPoint, buildTeam} from './backupBuilders';
import {buildPoints, computeState, XBALL_PRO} from './matchBuilders';

const MAX_LIST_LENGTH = 3;
const MATCH_SUMMARY = computeState(XBALL_PRO, buildPoints('AAB'), 2_000_000).summary;

const text = fc.oneof(
  fc.string({unit: 'grapheme', minLength: 1, maxLength: 5}),
  fc.constantFrom('Łódź "A/B" <1> 🎯', "'; DROP TABLE--", 'a\r\nb\\n', 'null', '007'),
);
const name = text.filter(value => value === value.trim());
const timestamp = fc.integer({min: 1, max: 4e12});
const coordinate = fc.double({min: 0, max: 1, noNaN: true});
const matchConfig = fc.constantFrom(...BUILT_IN_LEAGUE_FORMATS.map(format => format.config));

const createRecord = fields => fc.record(fields, {noNullPrototype: true});
const createList = (fields, maxLength = MAX_LIST_LENGTH) => fc.array(createRecord(fields), {maxLength});
const createNamedList = fields =>
  fc.uniqueArray(createRecord({updatedAt: timestamp, name, ...fields}), {
    maxLength: MAX_LIST_LENGTH,
    selector: record => normalizeName(record.name),
  });
const assignIds = records => records.map((record, index) => ({...record, id: `record-${index}`}));

const layout = createList({
  shape: fc.constantFrom(...BUNKER_SHAPES),
  x: coordinate,
  y: coordinate,
  rotationDeg: fc.nat(359),
}).map(bunkers =>
  buildLayout({
    bunkers: bunkers.flatMap((bunker, index) => [
      buildBunker(`bunker-${index}`, bunker),
      buildBunker(`mirror-${index}`, {
        ...bunker,
        name: `bunker-${index}`,
        x: 1 - bunker.x,
        mirrorOf: `bunker-${index}`,
      }),
    ]),
  }),
);

const points = createList({
  updatedAt: timestamp,
  side: fc.constantFrom('left', 'right'),
  result: fc.constantFrom('won', 'lost', 'noPoint'),
  players: createList(
    {
      bunkerId: fc.constantFrom('home', null),
      x: coordinate,
      y: coordinate,
      runAndGun: fc.boolean(),
      secondaryBunkerId: fc.constantFrom('home', null),
      eliminated: fc.boolean(),
      elimPhase: fc.constantFrom('break', 'after', null),
      elimGapId: fc.constantFrom('wire', null),
    },
    5,
  ),
  lanes: createList({targetId: fc.constantFrom('home', 'wire'), outcome: fc.constantFrom('kill', 'none')}),
}).map(list => list.map(point => (point.players.length > 0 ? point : {...point, lanes: []})));
const games = createList({updatedAt: timestamp, label: fc.oneof(text, fc.constant('')), points});
const eventTrees = createNamedList({layout, teams: createNamedList({games})});

function flattenEventTrees(trees) {
  const data = {events: [], teams: [], games: [], points: []};
  for (const {teams, ...eventFields} of trees) {
    const eventId = `event-${data.events.length}`;
    data.events.push(buildEvent({...eventFields, id: eventId}));
    for (const {games: teamGames, ...teamFields} of teams) {
      const teamId = `team-${data.teams.length}`;
      data.teams.push(buildTeam({...teamFields, id: teamId, eventId}));
      for (const {points: gamePoints, ...gameFields} of teamGames) {
        const gameId = `game-${data.games.length}`;
        data.games.push(buildGame({...gameFields, id: gameId, eventId, teamId}));
        data.points.push(
          ...gamePoints.map((point, index) =>
            buildPoint(`${gameId}-point-${index}`, {...point, eventId, gameId, number: index + 1}),
          ),
        );
      }
    }
  }
  const pointChoices = data.points
    .slice(0, 1)
    .map(({id, updatedAt, eventId}) => ({id: 'discarded', updatedAt, eventId, keptPointId: id}));
  return {...data, pointChoices};
}

/** Generates valid records for every collection. */
export const backupDataArbitrary = createRecord({
  settings: createRecord({
    updatedAt: timestamp,
    themeId: fc.integer({min: 1, max: 30}),
    darkMode: fc.boolean(),
    cueVolume: coordinate,
  }).map(settings => [{...DEFAULT_SETTINGS, ...settings}]),
  matches: createList({
    updatedAt: timestamp,
    startedAt: timestamp,
    teamA: text,
    formatName: fc.option(text),
  }).map(matches => assignIds(matches.map(match => ({...MATCH_SUMMARY, ...match})))),
  ruleSetPresets: createList({updatedAt: timestamp, defaults: matchConfig}, 1).map(presets =>
    presets.map(preset => ({...preset, id: 'xball-pro', mode: 'xball', ruleSet: 'pro'})),
  ),
  leagueFormats: createNamedList({config: matchConfig}).map(assignIds),
  practicePoints: createList({
    updatedAt: timestamp,
    sessionDate: fc.constantFrom('2027-03-13', '2028-02-29'),
    durationMs: fc.nat(),
    outcome: fc.constantFrom('won', 'lost', 'neutral'),
    notes: text,
    breakoutTags: fc.array(text, {minLength: 5, maxLength: 5}),
    createdAt: timestamp,
  }).map(assignIds),
  drillPresets: createNamedList({
    workS: fc.integer({min: 1, max: 600}),
    restS: fc.nat(600),
    rounds: fc.integer({min: 1, max: 50}),
    bpm: fc.option(fc.integer({min: 30, max: 240})),
    cue: fc.constantFrom('horn', 'bell'),
    builtIn: fc.boolean(),
  }).map(assignIds),
  drillSessions: createList({
    updatedAt: timestamp,
    presetId: fc.constant('deleted-preset'),
    presetName: text,
    completedRounds: fc.nat(50),
    totalMs: fc.nat(),
    rating: fc.integer({min: 1, max: 5}),
    note: text,
    createdAt: timestamp,
  }).map(assignIds),
  fields: createNamedList({layout}).map(assignIds),
  scouting: eventTrees.map(flattenEventTrees),
}).map(({scouting, ...collections}) => createBackupData({...collections, ...scouting}));

/** Returns the same data on every call, with at least one record in each collection. */
export function buildFullBackupData() {
  const hasEveryCollection = data =>
    COLLECTION_NAMES.every(collectionName => data[collectionName].length > 0);
  return fc.sample(backupDataArbitrary.filter(hasEveryCollection), {seed: 1, numRuns: 1})[0];
}
