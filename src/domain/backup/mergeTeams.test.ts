import {
  buildEvent,
  buildEventData,
  buildGame,
  buildPoint,
  buildTeam,
  mergeData,
} from '../../../test/backupBuilders';

/** The other scout's phone, with a team and a game that were created there. */
function buildIncomingData(teamOverrides, gameOverrides = {label: 'Prelim 2'}) {
  return buildEventData({
    teams: [buildTeam({id: 'other-team', ...teamOverrides})],
    games: [buildGame({id: 'other-game', teamId: 'other-team', ...gameOverrides})],
    points: [buildPoint('point', {gameId: 'other-game'})],
  });
}

it('merges teams whose names differ only in letter case and spaces', () => {
  expect(mergeData(buildEventData(), buildIncomingData({name: ' NORTHSIDE '}))).toMatchObject({
    teams: [{id: 'team', name: 'Northside'}],
    games: [{teamId: 'team'}, {teamId: 'team'}],
  });
});

it('keeps teams of one name in different events apart', () => {
  const incoming = buildEventData({
    events: [buildEvent({id: 'other-event'})],
    teams: [buildTeam({id: 'other-team', eventId: 'other-event'})],
    games: [],
  });

  expect(mergeData(buildEventData(), incoming).teams).toHaveLength(2);
});

it.each(['Prelim 1', 'Prelim 2'])('applies a later rename of a merged team whose game is %s', label => {
  const stored = mergeData(buildEventData(), buildIncomingData({}, {label}));

  const {teams} = mergeData(stored, buildIncomingData({name: 'Northside Elite', updatedAt: 2}, {label}));

  expect(teams).toMatchObject([{id: 'team', name: 'Northside Elite'}]);
});

it('merges two stored teams when the file renames one to the name of the other', () => {
  const stored = mergeData(buildEventData(), buildIncomingData({name: 'Nortside'}));

  expect(mergeData(stored, buildIncomingData({name: 'Northside', updatedAt: 2}))).toMatchObject({
    teams: [{id: 'other-team'}],
    games: [{teamId: 'other-team'}, {teamId: 'other-team'}],
  });
});

it('keeps two teams apart when each scout renames another of them to one name', () => {
  const stored = buildEventData({
    teams: [buildTeam({name: 'Static', updatedAt: 2}), buildTeam({id: 'b', name: 'B'})],
  });
  const incoming = buildEventData({teams: [buildTeam(), buildTeam({id: 'b', name: 'Static', updatedAt: 2})]});

  expect(mergeData(stored, incoming).teams).toMatchObject([{name: 'Static'}, {name: 'Static (2)'}]);
});
