import {buildCommands, buildPoints, computeState, XBALL_PRO} from '../../../test/matchBuilders';
import {buildMatchTimeline, computeDeckState} from './matchTimeline';
import {findUndoableCommand, undoCommand, wouldUndoExpireClock} from './matchUndo';

const POINT_A = {type: 'scorePoint', team: 'A', elapsedMs: 55_000};
const PAUSE = {type: 'pause'};
const RESUME = {type: 'resume'};

function buildArguments(commands, elapsedMs) {
  const timeline = buildMatchTimeline(XBALL_PRO, commands);
  return [timeline, computeDeckState(timeline, elapsedMs)];
}

it('lets the clock catch up after undoing a point', () => {
  const commands = undoCommand(...buildArguments([POINT_A], 60_000));

  expect(computeState(XBALL_PRO, commands, 60_000)).toMatchObject({
    phase: 'live',
    score: {A: 0, B: 0},
    gameRemainingMs: 1_150_000,
  });
});

it('never undoes pause or resume', () => {
  const commands = [
    {type: 'pause', elapsedMs: 55_000},
    {type: 'resume', elapsedMs: 355_000},
  ];

  expect(findUndoableCommand(...buildArguments(commands, 355_000))).toBeNull();
});

it.each([
  ['a ruling', [{type: 'scorePoint', team: 'B'}, {type: 'pause'}]],
  ['Reset Point', [{type: 'resetPoint'}]],
  ['Resume with countdown', [{type: 'resumeWithCountdown'}, {type: 'pause'}]],
])('returns to the paused point when %s is undone after a later Resume', (_name, actions) => {
  const commands = undoCommand(...buildArguments(buildCommands([PAUSE, ...actions, RESUME]), 60_000));

  expect(computeState(XBALL_PRO, commands, 60_000)).toMatchObject({
    phase: 'live',
    isPaused: true,
    gameRemainingMs: 1_155_000,
  });
});

it('keeps the Resume that followed an undone Adjust', () => {
  const adjust = {type: 'adjustMatch', matchIndex: 0, scoreDelta: {A: 1, B: 0}, clockDeltaMs: 0};

  const commands = undoCommand(...buildArguments(buildCommands([PAUSE, adjust, RESUME]), 60_000));

  expect(commands).toMatchObject([PAUSE, RESUME]);
});

it('reaches a point until the next horn', () => {
  expect(findUndoableCommand(...buildArguments([POINT_A], 114_999))).toBe(POINT_A);
});

it('does not reach back past a horn', () => {
  expect(findUndoableCommand(...buildArguments([POINT_A], 115_000))).toBeNull();
});

it('replaces the command that ended the match with a pause', () => {
  const commands = undoCommand(...buildArguments(buildPoints('AAAAAAAAA'), 700_000));

  expect(computeState(XBALL_PRO, commands, 700_000)).toMatchObject({
    phase: 'live',
    isPaused: true,
    score: {A: 8},
    gameRemainingMs: 1_110_000,
  });
});

it('removes a Change made on the summary without reopening the match', () => {
  expect(
    undoCommand(
      ...buildArguments([{type: 'changePoint', matchIndex: 0, team: 'A', elapsedMs: 1_400_000}], 1_400_000),
    ),
  ).toEqual([]);
});

it.each([
  [609_999, false],
  [610_000, true],
])('at %i ms, undoing a point from 10 s before halftime expires a clock: %s', (elapsedMs, expected) => {
  expect(wouldUndoExpireClock(...buildArguments([{...POINT_A, elapsedMs: 600_000}], elapsedMs))).toBe(
    expected,
  );
});
