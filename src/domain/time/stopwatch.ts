import {type Cue, type CueSound, selectCues} from '../cues/cue';

/**
 * The pausable time of a practice rep or a drill. Its position counts only while it runs,
 * whereas `elapsedMs` is the timer's time, pauses included.
 */
export interface Stopwatch {
  status: 'running' | 'paused' | 'stopped';
  /** The `elapsedMs` of the latest command. */
  changedAtMs: number;
  /** The position at `changedAtMs`. */
  positionMs: number;
  /** Cues before this position have been played or skipped. */
  cuePositionMs: number;
}

/** The cues of a run that is never paused, so that each cue's `elapsedMs` is a stopwatch position. */
export interface CueSchedule {
  /** Returns at least the cues in [fromMs, toMs), in any order. */
  listCues(fromMs: number, toMs: number): Cue[];
  /** Plays when the user stops the stopwatch. */
  stopSound: CueSound;
}

export const STARTED_STOPWATCH: Stopwatch = {
  status: 'running',
  changedAtMs: 0,
  positionMs: 0,
  cuePositionMs: 0,
};

export function getPositionMs({status, changedAtMs, positionMs}: Stopwatch, elapsedMs: number): number {
  return status === 'running' ? positionMs + elapsedMs - changedAtMs : positionMs;
}

/** Pauses a running stopwatch, or resumes a paused one. */
export function toggleStopwatch(stopwatch: Stopwatch, elapsedMs: number): Stopwatch {
  if (stopwatch.status === 'paused') return {...stopwatch, status: 'running', changedAtMs: elapsedMs};
  const positionMs = getPositionMs(stopwatch, elapsedMs);
  return {status: 'paused', changedAtMs: elapsedMs, positionMs, cuePositionMs: positionMs + 1};
}

/** Moves to `positionMs`. A cue at that position plays as soon as the stopwatch runs. */
export function seekStopwatch({status}: Stopwatch, elapsedMs: number, positionMs: number): Stopwatch {
  return {status, changedAtMs: elapsedMs, positionMs, cuePositionMs: positionMs};
}

export function stopStopwatch(stopwatch: Stopwatch, elapsedMs: number): Stopwatch {
  return {
    ...stopwatch,
    status: 'stopped',
    changedAtMs: elapsedMs,
    positionMs: getPositionMs(stopwatch, elapsedMs),
  };
}

/** Returns the cues in the elapsed time [fromMs, toMs), in time order. */
export function listStopwatchCues(
  stopwatch: Stopwatch,
  schedule: CueSchedule,
  fromMs: number,
  toMs: number,
): Cue[] {
  const {status, changedAtMs, positionMs, cuePositionMs} = stopwatch;
  if (status === 'paused') return [];
  if (status === 'stopped')
    return selectCues([{sound: schedule.stopSound, elapsedMs: changedAtMs}], fromMs, toMs);

  const offsetMs = changedAtMs - positionMs;
  const fromPositionMs = Math.max(cuePositionMs, fromMs - offsetMs);
  const toPositionMs = toMs - offsetMs;
  const cues = selectCues(schedule.listCues(fromPositionMs, toPositionMs), fromPositionMs, toPositionMs);
  return cues.map(cue => ({...cue, elapsedMs: cue.elapsedMs + offsetMs}));
}
