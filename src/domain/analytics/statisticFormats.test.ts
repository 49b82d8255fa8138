import {formatAsAverage, formatAsPercent} from './statisticFormats';

it('formats a percentage with its counts', () => {
  expect(formatAsPercent({count: 14, total: 24})).toEqual({value: '58%', counts: '14/24'});
});

it('rounds an average of 0.35 up', () => {
  expect(formatAsAverage({count: 7, total: 20}).value).toBe('0.4');
});

it.each([formatAsPercent, formatAsAverage])('%p returns a dash when total is 0', formatRatio => {
  expect(formatRatio({count: 0, total: 0}).value).toBe('—');
});
