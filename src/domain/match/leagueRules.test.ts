import {buildCommands, buildPoints, buildSetup, computeState, XBALL_PRO} from '../../../test/matchBuilders';
import {hasMatchPoint} from './matchResult';

const buildPoint = (elapsedMs, team = 'A') => ({type: 'scorePoint', team, elapsedMs});
const buildTimeout = elapsedMs => ({type: 'callTimeout', team: 'A', elapsedMs});

describe('mercy lead 4', () => {
  const MERCY = buildSetup('xball', 'pro', {mercyLead: 4});

  it.each(['AAA', 'AAABA'])('continues after the points %s', winners => {
    expect(computeState(MERCY, buildPoints(winners), 400_000).summary).toBeNull();
  });

  it('ends at 5-1', () => {
    expect(computeState(MERCY, buildPoints('AAABAA'), 400_000).summary).toMatchObject({
      scoreA: 5,
      scoreB: 1,
      endReason: 'mercy',
    });
  });

  it.each([
    [{A: 3, B: 0}, true],
    [{A: 8, B: 8}, true],
    [{A: 3, B: 1}, false],
    [{A: 0, B: 3}, false],
  ])('at %j, hasMatchPoint for A is %s', (score, expected) => {
    expect(hasMatchPoint(MERCY.config, score, 'A')).toBe(expected);
  });
});

describe('callTimeout', () => {
  it('delays the horn by 60 s', () => {
    expect(computeState(XBALL_PRO, [buildPoint(55_000), buildTimeout(60_000)], 60_000).hornMs).toBe(175_000);
  });

  it('is refused when the team has none left', () => {
    expect(
      computeState(XBALL_PRO, [buildPoint(55_000), buildTimeout(60_000), buildTimeout(61_000)], 61_000)
        .hornMs,
    ).toBe(175_000);
  });

  it('is refused during the countdown', () => {
    expect(computeState(XBALL_PRO, [buildPoint(55_000), buildTimeout(105_000)], 105_000)).toMatchObject({
      hornMs: 115_000,
      remainingTimeouts: {A: 1},
    });
  });
});

describe('overtime', () => {
  const OVERTIME = buildSetup('xball', 'divisional', {hasOvertime: true});

  it.each([
    [910_000, 'pointBreak', 'overtime', 300_000],
    [970_000, 'live', 'overtime', 300_000],
    [1_330_000, 'live', 'oneOnOne', 120_000],
    [1_510_000, 'live', 'oneOnOne', 120_000],
  ])(
    'of a scoreless match is, at %i ms, in phase "%s" of period "%s"',
    (elapsedMs, phase, period, gameRemainingMs) => {
      expect(computeState(OVERTIME, [], elapsedMs)).toMatchObject({phase, period, gameRemainingMs});
    },
  );

  it('ends with the first point', () => {
    expect(computeState(OVERTIME, [buildPoint(980_000, 'B')], 980_000).summary).toMatchObject({
      winner: 'B',
      endReason: 'suddenDeath',
    });
  });

  it('is not played when a team leads at 0:00', () => {
    expect(computeState(OVERTIME, [buildPoint(55_000)], 2_000_000).summary).toMatchObject({
      endReason: 'timeExpired',
      durationMs: 970_000,
    });
  });

  it('is canceled when Change awards the last regulation point', () => {
    const change = {type: 'changePoint', matchIndex: 0, team: 'A', elapsedMs: 920_000};

    expect(computeState(OVERTIME, [change], 920_000).summary).toMatchObject({
      winner: 'A',
      endReason: 'timeExpired',
    });
  });

  it('pauses after ten scoreless one-on-one points', () => {
    expect(computeState(OVERTIME, [], 1e10)).toMatchObject({isPaused: true, points: {length: 12}});
  });
});

describe('split deck', () => {
  const buildSplitDeck = (overrides = {}) => ({
    ...buildSetup('xball', 'divisional', {pointBreakMs: 120_000, ...overrides}),
    isSplitDeck: true,
  });

  it.each([
    [60_000, [100_000], 1, 160_000],
    [60_000, [100_000, 175_000], 0, 235_000],
    [45_000, [100_000], 1, 145_000],
    [45_000, [100_000, 160_000], 0, 220_000],
  ])(
    'with changeover %i ms and points at %j, match %i has the horn at %i ms',
    (changeoverMs, pointTimesMs, activeIndex, hornMs) => {
      const commands = pointTimesMs.map(elapsedMs => buildPoint(elapsedMs));

      expect(computeState(buildSplitDeck({changeoverMs}), commands, pointTimesMs.at(-1))).toMatchObject({
        activeIndex,
        hornMs,
      });
    },
  );

  it('delays the next horn for a timeout of the next match', () => {
    const state = computeState(buildSplitDeck(), [buildPoint(100_000), buildTimeout(110_000)], 110_000);

    expect(state).toMatchObject({
      hornMs: 220_000,
      matches: [{remainingTimeouts: {A: 1}}, {remainingTimeouts: {A: 0}}],
    });
  });

  it('changes over when a game clock expires without a command', () => {
    expect(computeState(buildSplitDeck(), [], 910_000)).toMatchObject({activeIndex: 1, hornMs: 970_000});
  });

  it('uses ordinary breaks after the other match has ended', () => {
    const commands = [{type: 'endMatch', matchIndex: 0, elapsedMs: 100_000}, buildPoint(175_000)];

    expect(computeState(buildSplitDeck(), commands, 175_000)).toMatchObject({
      activeIndex: 1,
      hornMs: 295_000,
    });
  });

  it('waits for the changeover when a match is ended during the countdown of a restart', () => {
    const commands = buildCommands([
      {type: 'pause'},
      {type: 'resumeWithCountdown'},
      {type: 'endMatch', matchIndex: 0},
    ]);

    expect(computeState(buildSplitDeck(), commands, 57_000)).toMatchObject({activeIndex: 1, hornMs: 117_000});
  });

  it('changes the point of the waiting match without moving the horn', () => {
    const commands = [
      buildPoint(100_000),
      {type: 'changePoint', matchIndex: 0, team: 'B', elapsedMs: 110_000},
    ];

    expect(computeState(buildSplitDeck(), commands, 110_000)).toMatchObject({
      hornMs: 160_000,
      matches: [{score: {A: 0, B: 1}}, {score: {A: 0, B: 0}}],
    });
  });
});
