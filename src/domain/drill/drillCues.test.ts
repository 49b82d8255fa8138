import fc from 'fast-check';

import {buildDrillPreset} from '../../../test/trainingBuilders';
import {listDrillCues} from './drillCues';
import {createDrillRun} from './drillRun';
import {buildDrillTimeline} from './drillTimeline';

function listCues(config, fromMs = 0, toMs = 1_000_000) {
  const preset = buildDrillPreset(config);
  const cues = listDrillCues(createDrillRun('session', 0, preset), buildDrillTimeline(preset), fromMs, toMs);
  return cues.map(({sound, elapsedMs}) => [elapsedMs, sound]);
}

it('plays one cue at each boundary when rest is 0', () => {
  const cues = listCues({workS: 20, restS: 0, rounds: 3, cue: 'bell'});

  expect(cues.filter(([, sound]) => sound !== 'beep')).toEqual([
    [0, 'warning'],
    [10_000, 'bell'],
    [30_000, 'bell'],
    [50_000, 'bell'],
    [70_000, 'drillEnd'],
  ]);
});

it('plays no beep in a phase of 1 s', () => {
  expect(listCues({workS: 1, restS: 1, rounds: 2})).toEqual([
    [0, 'warning'],
    [7000, 'beep'],
    [8000, 'beep'],
    [9000, 'beep'],
    [10_000, 'startHorn'],
    [11_000, 'rest'],
    [12_000, 'startHorn'],
    [13_000, 'drillEnd'],
  ]);
});

it('replaces a click with the phase cue or beep of the same instant', () => {
  expect(listCues({workS: 5, rounds: 1, bpm: 60}, 10_000)).toEqual([
    [10_000, 'startHorn'],
    [11_000, 'click'],
    [12_000, 'beep'],
    [13_000, 'beep'],
    [14_000, 'beep'],
    [15_000, 'drillEnd'],
  ]);
});

it('counts beats from the start of each work phase, and none during rest', () => {
  const clicks = listCues({workS: 4, restS: 4, bpm: 40}).filter(([, sound]) => sound === 'click');

  expect(clicks.map(([elapsedMs]) => elapsedMs)).toEqual([11_500, 19_500]);
});

it('returns the same cues for any split into two windows', () => {
  const configArbitrary = fc.record({
    workS: fc.integer({min: 1, max: 30}),
    restS: fc.integer({min: 0, max: 10}),
    bpm: fc.integer({min: 30, max: 240}),
  });
  fc.assert(
    fc.property(configArbitrary, fc.nat(), (config, cueIndex) => {
      const cues = listCues(config);
      const splitMs = Math.round(cues[cueIndex % cues.length][0]);

      expect([...listCues(config, 0, splitMs), ...listCues(config, splitMs)]).toEqual(cues);
    }),
    {seed: 20_270_313},
  );
});
