import {analyzePoints, formatRows} from '../../../test/analyticsBuilders';

describe('win rate', () => {
  const points = [{result: 'won'}, {result: 'lost', side: 'right'}, {result: 'noPoint'}];

  it('leaves "noPoint" out of the denominator', () => {
    expect(analyzePoints(points).winRate).toMatchObject({count: 1, total: 2});
  });

  it('is computed per starting end', () => {
    expect(formatRows(analyzePoints(points).winRateBySide)).toEqual(['Left end 1/1', 'Right end 0/1']);
  });
});

it('divides the points with a run-and-gun by the points from that end', () => {
  const runner = {bunker: 'God', runAndGun: true};

  const {runAndGunBySide} = analyzePoints([
    {players: [runner, runner]},
    {},
    {},
    {side: 'right', players: [runner]},
  ]);

  expect(formatRows(runAndGunBySide)).toEqual(['Left end 1/3', 'Right end 1/1']);
});

describe('breakouts', () => {
  it('matches bunkers in any slot order', () => {
    const {breakouts} = analyzePoints([{players: ['Snake 1', 'Home']}, {players: ['Home', 'Snake 1']}, {}]);

    expect(formatRows(breakouts)).toEqual(['Home · Snake 1 2/3']);
  });

  it('distinguishes one player in a bunker from two', () => {
    const {breakouts} = analyzePoints([{players: ['Home']}, {players: ['Home', 'Home']}]);

    expect(formatRows(breakouts)).toEqual(['Home ×2 1/2', 'Home 1/2']);
  });

  it('matches open-field players at any position', () => {
    const {breakouts} = analyzePoints([{players: [{x: 0.1}, 'Home']}, {players: [{x: 0.3}, 'Home']}]);

    expect(formatRows(breakouts)).toEqual(['Home · Open field 2/2']);
  });

  it('computes the win rate of each', () => {
    const points = ['won', 'won', 'lost', 'noPoint'].map(result => ({players: ['Home'], result}));

    const {breakouts} = analyzePoints([...points, {players: ['God'], result: 'lost'}]);

    expect(formatRows(breakouts.map(breakout => breakout.winRate))).toEqual(['Won 2/3', 'Won 0/1']);
  });
});

describe('repeat rate', () => {
  function listRepeatRows(points, filter = {}) {
    const {repeatAfterWin, repeatAfterLoss} = analyzePoints(points, {filter});
    return formatRows([repeatAfterWin, repeatAfterLoss]);
  }

  it('compares each point with the previous one, by the result of that one', () => {
    const rows = listRepeatRows([
      {players: ['Home'], result: 'won'},
      {players: ['Home'], result: 'won'},
      {players: ['God'], result: 'lost'},
      {players: ['Can']},
    ]);

    expect(rows).toEqual(['After a win 1/2', 'After a loss 0/1']);
  });

  it.each([
    ['in different games', {}, {gameId: 'final'}],
    ['with a missing number between them', {}, {number: 3}],
    ['whose first has result "noPoint"', {result: 'noPoint'}, {}],
    ['without players', {players: []}, {players: []}],
  ])('ignores two points %s', (_, first, second) => {
    const rows = listRepeatRows([
      {players: ['Home'], ...first},
      {players: ['Home'], ...second},
    ]);

    expect(rows).toEqual(['After a win 0/0', 'After a loss 0/0']);
  });

  it('compares with a previous point that the end filter excludes', () => {
    const rows = listRepeatRows([{players: ['Home']}, {players: ['Home'], side: 'right'}], {side: 'right'});

    expect(rows[0]).toBe('After a win 1/1');
  });
});
