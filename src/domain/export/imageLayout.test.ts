import {
  getGridLayout,
  getMatchImageSize,
  getPixelSize,
  getReportImageSize,
  MAX_DIAGRAMS_PER_IMAGE,
  MAX_MATCH_ROWS_PER_IMAGE,
} from './imageLayout';

it('arranges 1 to 6 diagrams in even rows of at most three', () => {
  const columnCounts = [1, 2, 3, 4, 5, 6].map(diagramCount => getGridLayout(diagramCount).columnCount);

  expect(columnCounts).toEqual([1, 2, 3, 2, 3, 3]);
});

it.each([
  ['grid', getGridLayout(MAX_DIAGRAMS_PER_IMAGE).imageSize],
  ['report', getReportImageSize(5)],
  ['match', getMatchImageSize(MAX_MATCH_ROWS_PER_IMAGE)],
])('keeps the largest %s image within 4,096 px', (_, size) => {
  const {width, height} = getPixelSize(size);

  expect(Math.max(width, height)).toBeLessThanOrEqual(4096);
});
