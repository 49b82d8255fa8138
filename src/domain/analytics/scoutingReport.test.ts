import {buildEventData, repeatPoint} from '../../../test/analyticsBuilders';
import {buildScoutingReport} from './scoutingReport';

const buildReport = points => buildScoutingReport(buildEventData(points), 'northside');

it.each([
  [4, 'Small sample: only 4 points scouted'],
  [5, null],
])('sets sampleWarning for %i points to %p', (pointCount, expectedWarning) => {
  expect(buildReport(repeatPoint(pointCount)).sampleWarning).toBe(expectedWarning);
});

it('summarizes the most common breakout with its counts', () => {
  const report = buildReport([{players: ['God']}, {players: ['Home']}, {players: ['Home'], result: 'lost'}]);

  expect(report.breakoutSummary).toBe('2 of 3 points · Won 50% (1/2)');
});

it('returns null when only another team has points', () => {
  expect(buildReport([{gameId: 'scrimmage'}])).toBeNull();
});
