import {buildDrillPreset} from '../../../test/trainingBuilders';
import {formatDuration} from '../time/duration';
import {buildDrillTimeline} from './drillTimeline';

it.each([
  [{workS: 20, restS: 10, rounds: 2}, ['prep', 'work', 'rest', 'work']],
  [{workS: 20, restS: 0, rounds: 3}, ['prep', 'work', 'work', 'work']],
])('gives %j the phases %j', (config, expected) => {
  expect(buildDrillTimeline(buildDrillPreset(config)).intervals.map(({phase}) => phase)).toEqual(expected);
});

it.each([
  [{workS: 20, restS: 10, rounds: 2}, '1:00'],
  [{workS: 20, restS: 0, rounds: 3}, '1:10'],
  [{workS: 1, restS: 1, rounds: 2}, '0:13'],
  [{workS: 600, restS: 600, rounds: 50}, '16:30:10'],
])('gives %j a total time of %s', (config, expected) => {
  expect(formatDuration(buildDrillTimeline(buildDrillPreset(config)).totalMs)).toBe(expected);
});
