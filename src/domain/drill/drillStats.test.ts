import {buildDrillSession} from '../../../test/trainingBuilders';
import {
  formatAverageRating,
  formatTrainingTime,
  groupSessionsByDay,
  listPresetTotals,
  listTrainingDays,
  listTrainingWeeks,
} from './drillStats';

function buildSessions(...localTimes) {
  return localTimes.map(localTime => buildDrillSession({createdAt: new Date(localTime).getTime()}));
}

it('sums the sessions of a renamed preset under its latest name', () => {
  const sessions = [buildDrillSession({presetName: 'New'}), buildDrillSession({presetName: 'Old'})];

  expect(listPresetTotals(sessions)).toMatchObject([
    {presetName: 'New', sessionCount: 2, roundCount: 4, totalMs: 120_000},
  ]);
});

it('lists the preset with the most time first', () => {
  const sessions = [
    buildDrillSession({presetId: 'short'}),
    buildDrillSession({presetId: 'long', totalMs: 90_000}),
  ];

  expect(listPresetTotals(sessions)).toMatchObject([{id: 'long'}, {id: 'short'}]);
});

it('starts a week at midnight on Monday', () => {
  const sessions = buildSessions('2027-03-14T23:59', '2027-03-08T00:00', '2027-03-07T23:59');

  expect(listTrainingWeeks(sessions, '2027-03-14').slice(-3)).toEqual([
    {startDate: '2027-02-22', totalMs: 0},
    {startDate: '2027-03-01', totalMs: 60_000},
    {startDate: '2027-03-08', totalMs: 120_000},
  ]);
});

it('lists the days of the current week from Monday to Sunday', () => {
  const days = listTrainingDays(buildSessions('2027-03-10T12:00', '2027-03-07T12:00'), '2027-03-13');

  expect(days.map(day => day.totalMs)).toEqual([0, 0, 60_000, 0, 0, 0, 0]);
});

it('splits sessions into days at local midnight', () => {
  const sessions = buildSessions('2027-03-13T09:00', '2027-03-13T00:00', '2027-03-12T23:59');

  expect([...groupSessionsByDay(sessions).values()].map(day => day.length)).toEqual([2, 1]);
});

it.each([
  [3_599_000, '59:59'],
  [4_140_000, '1.2 h'],
  [12_240_000, '3.4 h'],
])('formats a training time of %i ms as "%s"', (totalMs, expected) => {
  expect(formatTrainingTime(totalMs)).toBe(expected);
});

it('rounds an average rating of 4.35 up', () => {
  expect(formatAverageRating({ratingSum: 87, sessionCount: 20})).toBe('4.4');
});
