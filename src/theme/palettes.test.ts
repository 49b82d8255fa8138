import {colord, extend} from 'colord';
import labPlugin from 'colord/plugins/lab';

import {createColors} from './createColors';
import {PALETTES} from './palettes';

extend([labPlugin]);

const PALETTE_PAIRS = PALETTES.flatMap((first, index) =>
  PALETTES.slice(index + 1).map(second => [first, second]),
);

/** Returns CIEDE2000, 0-100. About 2 is the smallest visible difference. */
function getColorDifference(first, second) {
  return colord(first).delta(second) * 100;
}

function listPairNames(pairs) {
  return pairs.map(([first, second]) => `${first.name} and ${second.name}`);
}

it('numbers the palettes from 1 to 30', () => {
  expect(PALETTES.map(palette => palette.id)).toEqual(Array.from({length: 30}, (_, index) => index + 1));
});

it('gives each palette its own name', () => {
  expect(new Set(PALETTES.map(palette => palette.name)).size).toBe(30);
});

it('uses 11 patterns', () => {
  expect(new Set(PALETTES.map(palette => palette.pattern)).size).toBe(11);
});

describe.each(['dark', 'light'])('%s variants', variant => {
  const colorsByPalette = new Map(
    PALETTES.map(palette => [palette, createColors(palette, variant === 'dark')]),
  );

  function getPairDifference(pair, colorName) {
    return getColorDifference(...pair.map(palette => colorsByPalette.get(palette)[colorName]));
  }

  it('differ by at least 12 in accent and background together', () => {
    const similarPairs = PALETTE_PAIRS.filter(
      pair => getPairDifference(pair, 'accent') + getPairDifference(pair, 'background') < 12,
    );

    expect(listPairNames(similarPairs)).toEqual([]);
  });

  it('differ by at least 20 in accent where they share a pattern', () => {
    const similarPairs = PALETTE_PAIRS.filter(
      pair => pair[0].pattern === pair[1].pattern && getPairDifference(pair, 'accent') < 20,
    );

    expect(listPairNames(similarPairs)).toEqual([]);
  });

  it('have team colors that differ by at least 35', () => {
    const differences = [...colorsByPalette.values()].map(({teamA, teamB}) =>
      getColorDifference(teamA, teamB),
    );

    expect(Math.min(...differences)).toBeGreaterThanOrEqual(35);
  });
});
