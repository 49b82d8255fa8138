import {buildSetup, XBALL_PRO} from '../../../test/matchBuilders';
import {listMatchCues} from './matchCues';
import {buildMatchTimeline} from './matchTimeline';

const POINT_A = {type: 'scorePoint', team: 'A', elapsedMs: 55_000};

function listCueLabels(setup, commands, fromMs, toMs) {
  return listMatchCues(buildMatchTimeline(setup, commands), fromMs, toMs).map(
    cue => `${cue.elapsedMs / 1000} ${cue.sound}`,
  );
}

it('lists three beeps and the horn for the first countdown', () => {
  expect(listCueLabels(XBALL_PRO, [], 0, 15_000)).toEqual(['7 beep', '8 beep', '9 beep', '10 startHorn']);
});

it('omits the warning that falls on the first instant of a break', () => {
  expect(listCueLabels(XBALL_PRO, [POINT_A], 55_000, 110_000)).toEqual([
    '55 pointEnd',
    '85 warning',
    '95 warning',
    '105 warning',
  ]);
});

it('lists all four warnings in a 2:00 halftime', () => {
  expect(listCueLabels(XBALL_PRO, [], 611_000, 725_000)).toEqual([
    '670 warning',
    '700 warning',
    '710 warning',
    '720 warning',
  ]);
});

it('warns at 60 s left and then sounds the end of the match', () => {
  expect(listCueLabels(XBALL_PRO, [], 731_000, 2_000_000)).toEqual(['1270 warning', '1330 matchEnd']);
});

it('lists nothing after a pause', () => {
  expect(listCueLabels(XBALL_PRO, [{type: 'pause', elapsedMs: 7500}], 0, 60_000)).toEqual(['7 beep']);
});

it('sounds the 10 s warning when the break is skipped', () => {
  expect(listCueLabels(XBALL_PRO, [POINT_A, {type: 'skipBreak', elapsedMs: 60_000}], 60_000, 68_000)).toEqual(
    ['60 warning', '67 beep'],
  );
});

it('is silent for a point in continuous play', () => {
  expect(listCueLabels(buildSetup('biggame'), [POINT_A], 50_000, 70_000)).toEqual([]);
});
