import {BEEP_LEAD_TIMES_MS, type Cue, type CueSound} from '../cues/cue';
import {MINUTE_MS} from '../time/duration';
import {type CueSchedule, listStopwatchCues} from '../time/stopwatch';
import type {DrillConfig, DrillCue} from './drillPreset';
import type {DrillRun} from './drillRun';
import type {DrillInterval, DrillTimeline, IntervalPhase} from './drillTimeline';

const PREVIEW_BEAT_COUNT = 8;
const WORK_SOUNDS: Record<DrillCue, CueSound> = {
  horn: 'startHorn',
  whistle: 'whistle',
  bell: 'bell',
  buzzer: 'buzzer',
};

/** The time is computed from `beatIndex`, so that rounding errors do not accumulate. */
function createClick(bpm: number, firstBeatMs: number, beatIndex: number): Cue {
  return {sound: 'click', elapsedMs: firstBeatMs + (beatIndex * MINUTE_MS) / bpm};
}

/** Returns the clicks of `interval` in [fromMs, toMs). The cost does not depend on the interval's length. */
function listClicks(bpm: number, {startMs, endMs}: DrillInterval, fromMs: number, toMs: number): Cue[] {
  const countBeatsBefore = (timeMs: number): number => Math.ceil(((timeMs - startMs) * bpm) / MINUTE_MS);
  const firstIndex = countBeatsBefore(Math.max(fromMs, startMs));
  const endIndex = countBeatsBefore(Math.min(toMs, endMs));
  return Array.from({length: endIndex - firstIndex}, (_, offset) =>
    createClick(bpm, startMs, firstIndex + offset),
  );
}

function listIntervalCues(
  {cue, bpm}: DrillConfig,
  interval: DrillInterval,
  fromMs: number,
  toMs: number,
): Cue[] {
  const phaseSounds: Record<IntervalPhase, CueSound> = {
    prep: 'warning',
    work: WORK_SOUNDS[cue],
    rest: 'rest',
  };
  const beeps = BEEP_LEAD_TIMES_MS.map((leadMs): Cue => ({
    sound: 'beep',
    elapsedMs: interval.endMs - leadMs,
  }));
  return [
    {sound: phaseSounds[interval.phase], elapsedMs: interval.startMs},
    ...beeps.filter(beep => beep.elapsedMs > interval.startMs),
    ...(interval.phase === 'work' && bpm !== null ? listClicks(bpm, interval, fromMs, toMs) : []),
  ];
}

function createSchedule(config: DrillConfig, {intervals, totalMs}: DrillTimeline): CueSchedule {
  return {
    listCues: (fromMs, toMs) => [
      ...intervals
        .filter(({startMs, endMs}) => startMs < toMs && endMs > fromMs)
        .flatMap(interval => listIntervalCues(config, interval, fromMs, toMs)),
      {sound: 'drillEnd', elapsedMs: totalMs},
    ],
    stopSound: 'drillEnd',
  };
}

/** Returns the cues in [fromMs, toMs), in time order. */
export function listDrillCues(run: DrillRun, timeline: DrillTimeline, fromMs: number, toMs: number): Cue[] {
  return listStopwatchCues(run.stopwatch, createSchedule(run.preset, timeline), fromMs, toMs);
}

export function listSoundPreviewCues(cue: DrillCue): Cue[] {
  return [{sound: WORK_SOUNDS[cue], elapsedMs: 0}];
}

/** The first click waits for the audio output to start, which would otherwise shorten the first beat. */
export function listTempoPreviewCues(bpm: number): Cue[] {
  const firstBeatMs = 250;
  return Array.from({length: PREVIEW_BEAT_COUNT}, (_, beatIndex) => createClick(bpm, firstBeatMs, beatIndex));
}
