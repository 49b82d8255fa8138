import {buildPracticePoint} from '../../../test/trainingBuilders';
import {findLastTags, listBreakouts, listRecentTags} from './breakouts';

function buildPoints(...tagLists) {
  return tagLists.map(tags => buildPracticePoint({tags}));
}

it.each([
  ['letter case', ['SNAKE 1', 'home']],
  ['surrounding spaces', [' Snake 1 ', 'Home ']],
  ['slot order', ['Home', '', '', '', 'Snake 1']],
])('matches breakouts regardless of %s', (_difference, tags) => {
  expect(listBreakouts(buildPoints(['Snake 1', 'Home'], tags))).toMatchObject([
    {label: 'Snake 1 · Home', stats: {pointCount: 2}},
  ]);
});

it('distinguishes one player from two players with the same tag', () => {
  expect(listBreakouts(buildPoints(['Home'], ['Home', 'Home']))).toHaveLength(2);
});

it('assigns a point without tags to no breakout', () => {
  expect(listBreakouts(buildPoints([]))).toEqual([]);
});

it('lists the most played breakout first', () => {
  expect(listBreakouts(buildPoints(['Can'], ['Home'], ['Home']))).toMatchObject([
    {label: 'Home'},
    {label: 'Can'},
  ]);
});

it('lists each recent tag once, in its latest spelling', () => {
  expect(listRecentTags(buildPoints(['Home', 'Can'], ['HOME', 'D1']))).toEqual(['Home', 'Can', 'D1']);
});

it('finds the last tags behind a point that has none', () => {
  expect(findLastTags(buildPoints([], ['Home'], ['Can']))).toEqual(['Home', '', '', '', '']);
});
