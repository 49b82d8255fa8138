import {buildBunker, buildGap, buildLayout, toPosition} from '../../../test/fieldBuilders';
import {createBunkerName, createCopyName, listDuplicateItems} from './itemNames';

it.each([
  ['snakeBeam', 40, 110, 'Snake 1'],
  ['smallDorito', 40, 10, 'Dorito 1'],
  ['snakeBeam', 75, 110, 'Snake 50'],
  ['temple', 15, 60, 'Home'],
  ['temple', 135, 62, 'Home'],
])('names the first %s at %d, %d ft "%s"', (shape, xFt, yFt, expected) => {
  expect(createBunkerName(buildLayout(), shape, toPosition(xFt, yFt))).toBe(expected);
});

it('skips a number that a typed name uses in another letter case', () => {
  const layout = buildLayout(buildBunker('SNAKE 1', 40, 110));

  expect(createBunkerName(layout, 'snakeBeam', toPosition(52, 110))).toBe('Snake 2');
});

it.each([' snake 1', 'SNAKE 1 ', 'Snake  1'])(
  'reports "Snake 1" and "%s" as duplicates, with their mirrors',
  name => {
    const layout = buildLayout(
      buildBunker('Snake 1', 40, 110),
      buildBunker(name, 52, 110),
      buildBunker('Home', 15, 60),
    );

    expect(listDuplicateItems(layout).map(item => item.name)).toEqual(['Snake 1', 'Snake 1', name, name]);
  },
);

it('does not report a bunker and its mirror as duplicates', () => {
  expect(listDuplicateItems(buildLayout(buildBunker('Snake 1', 40, 110)))).toEqual([]);
});

it('lets a gap share the name of a bunker', () => {
  const layout = buildLayout(buildBunker('God', 27, 103), buildGap('God', [30, 105], [35, 110]));

  expect(listDuplicateItems(layout)).toEqual([]);
});

it('numbers the second copy of a field', () => {
  expect(createCopyName('Crossfire', [{name: 'Crossfire copy'}])).toBe('Crossfire copy 2');
});
