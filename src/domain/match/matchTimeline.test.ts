import {buildCommands, buildPoints, buildSetup, computeState, XBALL_PRO} from '../../../test/matchBuilders';

const POINT_A = {type: 'scorePoint', team: 'A', elapsedMs: 55_000};
const PAUSE = {type: 'pause', elapsedMs: 55_000};

describe('without commands', () => {
  it.each([
    [9999, 'countdown', 1_200_000],
    [10_000, 'live', 1_200_000],
    [609_999, 'live', 600_001],
    [610_000, 'halftime', 600_000],
    [720_000, 'countdown', 600_000],
    [730_000, 'live', 600_000],
    [1_330_000, 'ended', 0],
  ])('at %i ms is in phase "%s" with %i ms left', (elapsedMs, phase, gameRemainingMs) => {
    expect(computeState(XBALL_PRO, [], elapsedMs)).toMatchObject({phase, gameRemainingMs});
  });

  it('ends as a 0-0 draw at the instant of expiry, however late it is sampled', () => {
    expect(computeState(XBALL_PRO, [], 2_000_000).summary).toMatchObject({
      scoreA: 0,
      scoreB: 0,
      winner: null,
      endReason: 'timeExpired',
      durationMs: 1_330_000,
    });
  });
});

describe('scorePoint', () => {
  it.each([
    [104_999, 'pointBreak', 1_155_000],
    [105_000, 'countdown', 1_155_000],
    [115_000, 'live', 1_155_000],
    [125_000, 'live', 1_145_000],
  ])('at 55 s gives, at %i ms, phase "%s" with %i ms left', (elapsedMs, phase, gameRemainingMs) => {
    expect(computeState(XBALL_PRO, [POINT_A], elapsedMs)).toMatchObject({
      phase,
      gameRemainingMs,
      score: {A: 1, B: 0},
    });
  });

  it('starts the break at the ruling when the point is paused', () => {
    const state = computeState(
      XBALL_PRO,
      [PAUSE, {type: 'scorePoint', team: 'B', elapsedMs: 75_000}],
      80_000,
    );

    expect(state).toMatchObject({score: {A: 0, B: 1}, gameRemainingMs: 1_155_000, hornMs: 135_000});
  });

  it('starts a break without a score when team is null', () => {
    expect(computeState(XBALL_PRO, [{...POINT_A, team: null}], 60_000)).toMatchObject({
      score: {A: 0, B: 0},
      hornMs: 115_000,
    });
  });

  it('is ignored during a break', () => {
    expect(computeState(XBALL_PRO, [POINT_A, {...POINT_A, elapsedMs: 56_000}], 60_000).score).toEqual({
      A: 1,
      B: 0,
    });
  });

  it.each([5000, null])('keeps the 10 s countdown when pointBreakMs is %s', pointBreakMs => {
    expect(computeState(buildSetup('xball', 'pro', {pointBreakMs}), [POINT_A], 55_000).hornMs).toBe(65_000);
  });

  it('ends the match when a score reaches raceTo', () => {
    expect(computeState(XBALL_PRO, buildPoints('AAAAAAAAA'), 600_000).summary).toMatchObject({
      winner: 'A',
      endReason: 'raceTo',
      durationMs: 580_000,
    });
  });
});

describe('pause', () => {
  it('holds the game clock until resume', () => {
    expect(
      computeState(XBALL_PRO, [PAUSE, {type: 'resume', elapsedMs: 355_000}], 355_000).gameRemainingMs,
    ).toBe(1_155_000);
  });

  it('delays the horn when given during a break', () => {
    const commands = [POINT_A, {type: 'pause', elapsedMs: 60_000}, {type: 'resume', elapsedMs: 90_000}];

    expect(computeState(XBALL_PRO, commands, 90_000).hornMs).toBe(145_000);
  });

  it('consumes exactly 450,000 ms over 1,000 pauses that each follow 450 ms of play', () => {
    const commands = Array.from({length: 1000}, (_, index) => [
      {type: 'pause', elapsedMs: 10_000 + index * 787 + 450},
      {type: 'resume', elapsedMs: 10_000 + (index + 1) * 787},
    ]).flat();

    expect(computeState(XBALL_PRO, commands, 797_000).gameRemainingMs).toBe(750_000);
  });
});

describe('changePoint', () => {
  const buildChange = (team, elapsedMs) => ({type: 'changePoint', matchIndex: 0, team, elapsedMs});

  it('moves the point and keeps the horn', () => {
    expect(computeState(XBALL_PRO, [POINT_A, buildChange('B', 70_000)], 70_000)).toMatchObject({
      score: {A: 0, B: 1},
      hornMs: 115_000,
    });
  });

  it('awards the point on which time expired', () => {
    const state = computeState(XBALL_PRO, [...buildPoints('ABAB'), buildChange('A', 2_000_000)], 2_000_000);

    expect(state.summary).toMatchObject({scoreA: 3, scoreB: 2, winner: 'A', durationMs: 1_570_000});
  });

  it('reopens a match with its break running when the winning point is withdrawn', () => {
    const state = computeState(XBALL_PRO, [...buildPoints('AAAAAAAAA'), buildChange('B', 590_000)], 590_000);

    expect(state).toMatchObject({phase: 'pointBreak', isPaused: false, hornMs: 640_000});
  });

  it('reopens a match paused when its break is already over', () => {
    const state = computeState(XBALL_PRO, [...buildPoints('AAAAAAAAA'), buildChange(null, 900_000)], 950_000);

    expect(state).toMatchObject({phase: 'countdown', isPaused: true});
  });
});

describe('adjustMatch', () => {
  const buildAdjustment = overrides => ({
    type: 'adjustMatch',
    matchIndex: 0,
    scoreDelta: {A: 0, B: 0},
    clockDeltaMs: 0,
    elapsedMs: 55_000,
    ...overrides,
  });

  it('corrects the score, but not below 0', () => {
    expect(computeState(XBALL_PRO, [buildAdjustment({scoreDelta: {A: 2, B: -1}})], 55_000).score).toEqual({
      A: 2,
      B: 0,
    });
  });

  it.each([
    [10_000, 1_165_000],
    [600_000, 1_200_000],
    [-2_000_000, 1000],
  ])('by %i ms sets the clock to %i ms', (clockDeltaMs, gameRemainingMs) => {
    expect(computeState(XBALL_PRO, [buildAdjustment({clockDeltaMs})], 55_000)).toMatchObject({
      phase: 'live',
      gameRemainingMs,
    });
  });
});

it('resetPoint restores the clock of the point and waits before a countdown', () => {
  const state = computeState(XBALL_PRO, [POINT_A, {type: 'resetPoint', elapsedMs: 135_000}], 200_000);

  expect(state).toMatchObject({
    score: {A: 1, B: 0},
    gameRemainingMs: 1_155_000,
    isPaused: true,
    timeToHornMs: 10_000,
  });
});

it('skipBreak moves the horn to 10 s later', () => {
  expect(computeState(XBALL_PRO, [POINT_A, {type: 'skipBreak', elapsedMs: 60_000}], 60_000).hornMs).toBe(
    70_000,
  );
});

it('resumeWithCountdown continues the same point after 10 s', () => {
  const state = computeState(XBALL_PRO, [PAUSE, {type: 'resumeWithCountdown', elapsedMs: 100_000}], 115_000);

  expect(state).toMatchObject({phase: 'live', gameRemainingMs: 1_150_000, pointElapsedMs: 50_000});
});

it('logs the stopped point when the match is ended during the countdown of a restart', () => {
  const commands = buildCommands([
    {type: 'pause'},
    {type: 'resumeWithCountdown'},
    {type: 'endMatch', matchIndex: 0},
  ]);

  expect(computeState(XBALL_PRO, commands, 60_000).points).toMatchObject([
    {winner: null, durationMs: 45_000},
  ]);
});

it('keeps a break paused when Change ends the match and a second Change reopens it', () => {
  const commands = buildCommands([
    {type: 'scorePoint', team: null},
    {type: 'pause'},
    {type: 'changePoint', matchIndex: 0, team: 'A'},
    {type: 'changePoint', matchIndex: 0, team: null},
  ]);

  expect(computeState(buildSetup('xball', 'pro', {raceTo: 1}), commands, 60_000)).toMatchObject({
    phase: 'pointBreak',
    isPaused: true,
  });
});
