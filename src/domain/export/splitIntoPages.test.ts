import {splitIntoPages} from './splitIntoPages';

it.each([
  [0, [0]],
  [6, [6]],
  [7, [4, 3]],
  [13, [5, 4, 4]],
  [30, [6, 6, 6, 6, 6]],
])('splits %i items into pages of %j when maxPageSize is 6', (itemCount, expectedSizes) => {
  const pages = splitIntoPages(Array.from({length: itemCount}), 6);

  expect(pages.map(page => page.items.length)).toEqual(expectedSizes);
});

it('numbers the pages in the order of the items', () => {
  expect(splitIntoPages(['a', 'b', 'c'], 2)).toEqual([
    {items: ['a', 'b'], label: '1 of 2'},
    {items: ['c'], label: '2 of 2'},
  ]);
});

it('gives a single page no label', () => {
  expect(splitIntoPages(['a'], 2)[0].label).toBeNull();
});
