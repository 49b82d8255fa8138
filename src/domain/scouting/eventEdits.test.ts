import {TEAM} from '../../../test/scoutingBuilders';
import {findTeamByName, proposeGameLabel, validateTeamName} from './eventEdits';

it('finds a team regardless of letter case and surrounding spaces', () => {
  expect(findTeamByName([TEAM], ' NORTHSIDE ')).toBe(TEAM);
});

it("rejects another team's name", () => {
  expect(validateTeamName('northside', [TEAM])).toBe('This event already has a team named Northside.');
});

it.each([
  [[], 'Game 1'],
  [['Prelim 1', 'Prelim 2'], 'Game 3'],
  [['game 2'], 'Game 3'],
])('after the labels %j, proposes "%s"', (labels, expected) => {
  expect(proposeGameLabel(labels.map(label => ({label})))).toBe(expected);
});
