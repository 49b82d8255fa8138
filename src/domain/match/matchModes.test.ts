import {buildSetup, computeState} from '../../../test/matchBuilders';
import {getFlagHoldMs} from './flagHold';
import {formatPointLabel} from './matchLabels';

const POINT_A = {type: 'scorePoint', team: 'A', elapsedMs: 55_000};

describe('Big Game', () => {
  const BIG_GAME = buildSetup('biggame');
  const FLAG_A = {type: 'setFlag', team: 'A', elapsedMs: 10_000};

  it('breaks a tie by the flag time held while live', () => {
    const commands = [
      FLAG_A,
      {type: 'pause', elapsedMs: 40_000},
      {type: 'resume', elapsedMs: 50_000},
      {type: 'setFlag', team: 'B', elapsedMs: 60_000},
      {type: 'endMatch', matchIndex: 0, elapsedMs: 105_000},
    ];

    expect(computeState(BIG_GAME, commands, 200_000).summary).toMatchObject({
      flagHoldAMs: 40_000,
      flagHoldBMs: 45_000,
      winner: 'B',
    });
  });

  it('ranks the score above the flag time', () => {
    expect(computeState(BIG_GAME, [FLAG_A, {...POINT_A, team: 'B'}], 2_000_000).summary.winner).toBe('B');
  });

  it('plays on after a point when the break is off', () => {
    expect(computeState(BIG_GAME, [FLAG_A, POINT_A], 60_000)).toMatchObject({
      phase: 'live',
      score: {A: 1},
      flagHolder: 'A',
    });
  });

  it('stops play and clears the flag after a point when the break is on', () => {
    const setup = buildSetup('biggame', 'pro', {pointBreakMs: 60_000});

    expect(computeState(setup, [FLAG_A, POINT_A], 60_000)).toMatchObject({
      phase: 'pointBreak',
      flagHolder: null,
    });
  });

  it('resets the clock and the hold time to the last score', () => {
    const state = computeState(BIG_GAME, [FLAG_A, POINT_A, {type: 'resetPoint', elapsedMs: 90_000}], 90_000);

    expect([state.gameRemainingMs, getFlagHoldMs(state.flagSegments, 'A')]).toEqual([1_755_000, 45_000]);
  });
});

describe('PvP divisional without commands', () => {
  const PVP = buildSetup('pvp', 'divisional');

  it('reads "Round 2/3" from 190 s', () => {
    expect(formatPointLabel(PVP, computeState(PVP, [], 190_000))).toBe('Round 2/3');
  });

  it('is live with a full clock at 200 s', () => {
    expect(computeState(PVP, [], 200_000)).toMatchObject({phase: 'live', gameRemainingMs: 180_000});
  });

  it('ends at 570 s', () => {
    expect(computeState(PVP, [], 600_000).summary).toMatchObject({
      durationMs: 570_000,
      rounds: 3,
      winner: null,
    });
  });
});

it('Multi Match resets the clock for the next point after its break', () => {
  expect(computeState(buildSetup('multi', 'divisional'), [POINT_A], 60_000)).toMatchObject({
    gameRemainingMs: 180_000,
    hornMs: 145_000,
  });
});

it('Duel ends with its one point', () => {
  expect(computeState(buildSetup('duel'), [POINT_A], 60_000).summary).toMatchObject({
    winner: 'A',
    endReason: 'roundsPlayed',
  });
});
