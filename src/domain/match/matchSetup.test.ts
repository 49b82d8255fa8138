import {XBALL_PRO} from '../../../test/matchBuilders';
import {fillDefaultTeamNames, validateMatchConfig} from './matchSetup';

it.each([
  {gameMs: 5000},
  {gameMs: 5_400_000},
  {raceTo: 1},
  {raceTo: 99},
  {raceTo: null, halftimeMs: null, pointBreakMs: null},
])('accepts %j', overrides => {
  expect(validateMatchConfig({...XBALL_PRO.config, ...overrides})).toEqual({});
});

it.each([
  ['gameMs', 4000, 'Enter a time from 0:05 to 90:00.'],
  ['halftimeMs', 5_401_000, 'Enter a time from 0:05 to 90:00.'],
  ['raceTo', 100, 'Enter a number from 1 to 99.'],
  ['roundCount', 0, 'Enter a number from 1 to 99.'],
])('rejects %s of %i', (key, value, message) => {
  expect(validateMatchConfig({...XBALL_PRO.config, [key]: value})).toEqual({[key]: message});
});

it.each([
  [' Red Tide ', 'Red Tide'],
  ['  ', 'Team B'],
])('converts the name "%s" of team B to "%s"', (name, expectedName) => {
  const setup = {...XBALL_PRO, teamNames: [{A: 'Static', B: name}, XBALL_PRO.teamNames[1]]};

  expect(fillDefaultTeamNames(setup).teamNames[0].B).toBe(expectedName);
});
