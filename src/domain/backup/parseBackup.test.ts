import {
  buildBunker,
  buildEvent,
  buildEventData,
  buildFileText,
  buildGame,
  buildLayout,
  buildPoint,
  buildTeam,
} from '../../../test/backupBuilders';
import {XBALL_PRO} from '../../../test/matchBuilders';
import {parseBackup} from './parseBackup';

const DATA = buildEventData({
  teams: [buildTeam({name: 'Łódź "A/B" <1> 🎯'})],
  points: [buildPoint('point', {lanes: [{}]})],
});
const TEXT = buildFileText(DATA);
const JSON_VALUE = JSON.parse(TEXT);

function reverseKeys(_key, value) {
  return value?.constructor === Object ? Object.fromEntries(Object.entries(value).reverse()) : value;
}

it.each([
  ['as exported', TEXT],
  ['indented with tabs', JSON.stringify(JSON_VALUE, null, '\t')],
  ['with CRLF line endings', `${JSON.stringify(JSON_VALUE, null, 2)}\n`.replaceAll('\n', '\r\n')],
  ['with reversed key order', JSON.stringify(JSON_VALUE, reverseKeys)],
  ['with a byte order mark', `\ufeff${TEXT}`],
  ['with escaped characters', TEXT.replace('Ł', '\\u0141').replace('A/B', 'A\\/B')],
  ['with an unknown property', JSON.stringify({...JSON_VALUE, comment: 'day 1'})],
])('reads the same records from a file %s', async (_variant, text) => {
  expect((await parseBackup(text)).data).toEqual(DATA);
});

it.each([
  ['an empty file', 'empty', ' \n'],
  ['a truncated file', 'invalidJson', TEXT.slice(0, -40)],
  ['a file truncated after one character', 'invalidJson', '{'],
  ['a file with text before its JSON', 'invalidJson', `// Day 1\n${TEXT}`],
  ['the JSON of another app', 'unknownFormat', '{"version": 1, "data": {}}'],
  ['a JSON array', 'unknownFormat', '[]'],
  ['JSON null', 'unknownFormat', 'null'],
  ['a CSV file', 'unknownFormat', 'team,points\nNorthside,3'],
  [
    'a newer version with another structure',
    'newerVersion',
    JSON.stringify({format: JSON_VALUE.format, version: 2}),
  ],
])('refuses %s as "%s"', async (_description, code, text) => {
  await expect(parseBackup(text)).rejects.toMatchObject({code});
});

const buildEvents = bunkers => [buildEvent({layout: buildLayout({bunkers})})];

it.each([
  ['data.points[0].players[0].x: Too big', {points: [buildPoint('a', {players: [{x: 2}]})]}],
  ['data.games: Invalid input', {games: undefined}],
  ['data.teams[1]: id is not unique', {teams: [buildTeam(), buildTeam()]}],
  ['data.teams[0]: the record is over', {teams: [buildTeam({name: 'x'.repeat(500_000)})]}],
  ['data.teams[0]: eventId names no event', {events: []}],
  ['data.games[0]: teamId names no team', {games: [buildGame({teamId: 'missing'})]}],
  ['data.points[0]: gameId names no game', {points: [buildPoint('a', {gameId: 'missing'})]}],
  ['data.points[1]: number is not unique', {points: [buildPoint('a'), buildPoint('b')]}],
  ['data.points[0]: the slot of a player', {points: [buildPoint('a', {players: [{}, {slot: 1}]})]}],
  ['data.points[0]: the slot of a lane', {points: [buildPoint('a', {lanes: [{slot: 2}]})]}],
  ['data.points[0]: the id of a mark', {points: [buildPoint('a', {lanes: [{id: 'lane'}, {id: 'lane'}]})]}],
  ['data.points[0]: a mark names no bunker', {points: [buildPoint('a', {players: [{bunkerId: 'wire'}]})]}],
  [
    'data.points[0]: a mark names no bunker or gap',
    {points: [buildPoint('a', {lanes: [{targetId: 'missing'}]})]},
  ],
  ['data.events[0]: the id of a layout item', {events: buildEvents([buildBunker('wire')])}],
  ['data.events[0]: mirrorOf', {events: buildEvents([buildBunker('mirror', {mirrorOf: 'missing'})])}],
  [
    'data.ruleSetPresets[0]: id is not',
    {
      ruleSetPresets: [
        {id: 'duel-pro', updatedAt: 1, mode: 'xball', ruleSet: 'pro', defaults: XBALL_PRO.config},
      ],
    },
  ],
])('reports "%s"', async (detail, collections) => {
  await expect(parseBackup(buildFileText(buildEventData(collections)))).rejects.toMatchObject({
    code: 'invalidRecord',
    detail: expect.stringContaining(detail),
  });
});

it('reports progress after every 250 records', async () => {
  const points = Array.from({length: 497}, (_, index) => buildPoint(`point-${index}`, {number: index + 1}));
  const onProgress = jest.fn();

  await parseBackup(buildFileText(buildEventData({points})), onProgress);

  expect(onProgress.mock.calls).toEqual([[0.5], [1]]);
});
