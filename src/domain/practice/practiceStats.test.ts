import {buildPracticePoint} from '../../../test/trainingBuilders';
import {
  computePracticeStats,
  formatAverageDuration,
  formatPracticeStats,
  formatWinPercent,
  groupPointsByDay,
  listTrendDays,
} from './practiceStats';

function listTrendDates(points) {
  return listTrendDays(groupPointsByDay(points)).map(day => day.date);
}

it('formats 2 won, 1 lost and 1 neutral as 4 points and 67%', () => {
  const points = ['won', 'won', 'lost', 'neutral'].map(outcome => buildPracticePoint({outcome}));

  expect(formatPracticeStats(computePracticeStats(points))).toBe('4 points · 67% won · 0:45 average');
});

it('formats the win percentage of only neutral points as "—"', () => {
  expect(formatWinPercent(computePracticeStats([buildPracticePoint({outcome: 'neutral'})]))).toBe('—');
});

it('includes neutral points in the average duration', () => {
  const points = [
    buildPracticePoint({durationMs: 60_000}),
    buildPracticePoint({durationMs: 10_000, outcome: 'neutral'}),
  ];

  expect(formatAverageDuration(computePracticeStats(points))).toBe('0:35');
});

it('sorts days by sessionDate when a later point has an earlier date', () => {
  const points = ['2027-03-13', '2027-03-14', '2027-03-13'].map(sessionDate =>
    buildPracticePoint({sessionDate}),
  );

  expect(groupPointsByDay(points)).toMatchObject([
    {date: '2027-03-14', stats: {pointCount: 1}},
    {date: '2027-03-13', stats: {pointCount: 2}},
  ]);
});

it('limits the trend to the last 10 days that have data, oldest first', () => {
  const dates = Array.from({length: 12}, (_, index) => `${2016 + index}-01-01`);

  expect(listTrendDates(dates.map(sessionDate => buildPracticePoint({sessionDate})))).toEqual(dates.slice(2));
});

it('omits a day with only neutral points from the trend', () => {
  const points = [
    buildPracticePoint({sessionDate: '2027-03-14', outcome: 'neutral'}),
    buildPracticePoint({sessionDate: '2027-03-13', outcome: 'lost'}),
  ];

  expect(listTrendDates(points)).toEqual(['2027-03-13']);
});
