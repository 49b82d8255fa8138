import {MINUTE_MS} from '../time/duration';
import {
  getPositionMs,
  seekStopwatch,
  STARTED_STOPWATCH,
  stopStopwatch,
  type Stopwatch,
} from '../time/stopwatch';
import type {DrillPreset} from './drillPreset';
import {
  type DrillInterval,
  type DrillTimeline,
  getIntervalDurationMs,
  type IntervalPhase,
} from './drillTimeline';

export type DrillPhase = IntervalPhase | 'done';

export interface DrillRun {
  /** The id of the DrillSession that the run is saved as. */
  sessionId: string;
  startedAt: number;
  /** A copy, which later changes to the stored preset do not affect. */
  preset: DrillPreset;
  /** Its position is the position in the timeline. */
  stopwatch: Stopwatch;
  skippedMs: number;
  skippedRoundCount: number;
}

export interface DrillState {
  phase: DrillPhase;
  isPaused: boolean;
  roundNumber: number;
  phaseDurationMs: number;
  phaseRemainingMs: number;
  /** Null in the last work phase and when done. */
  nextInterval: DrillInterval | null;
  /** Index of the latest metronome beat in this phase; null while the metronome is silent. */
  beatIndex: number | null;
  totalRemainingMs: number;
  /** Time trained: prep included, pauses and skipped time excluded. */
  activeMs: number;
  completedRounds: number;
}

export function createDrillRun(sessionId: string, startedAt: number, preset: DrillPreset): DrillRun {
  return {sessionId, startedAt, preset, stopwatch: STARTED_STOPWATCH, skippedMs: 0, skippedRoundCount: 0};
}

export function computeDrillState(
  run: DrillRun,
  {intervals, totalMs}: DrillTimeline,
  elapsedMs: number,
): DrillState {
  const {preset, stopwatch} = run;
  const positionMs = Math.min(getPositionMs(stopwatch, elapsedMs), totalMs);
  const pastIntervals = intervals.filter(({endMs}) => endMs <= positionMs);
  const interval = intervals[pastIntervals.length];
  const doneState: DrillState = {
    phase: 'done',
    isPaused: false,
    roundNumber: interval?.roundNumber ?? preset.rounds,
    phaseDurationMs: 0,
    phaseRemainingMs: 0,
    nextInterval: null,
    beatIndex: null,
    totalRemainingMs: 0,
    activeMs: positionMs - run.skippedMs,
    completedRounds: pastIntervals.filter(({phase}) => phase === 'work').length - run.skippedRoundCount,
  };
  if (!interval || stopwatch.status === 'stopped') return doneState;

  const isPaused = stopwatch.status === 'paused';
  const audibleBpm = interval.phase === 'work' && !isPaused ? preset.bpm : null;
  return {
    ...doneState,
    phase: interval.phase,
    isPaused,
    phaseDurationMs: getIntervalDurationMs(interval),
    phaseRemainingMs: interval.endMs - positionMs,
    nextInterval: intervals[pastIntervals.length + 1] ?? null,
    beatIndex:
      audibleBpm === null ? null : Math.floor(((positionMs - interval.startMs) * audibleBpm) / MINUTE_MS),
    totalRemainingMs: totalMs - positionMs,
  };
}

/** Moves to the start of the next phase. `state` is the state of `run` at `elapsedMs`. */
export function skipDrillPhase(
  run: DrillRun,
  {phase, phaseRemainingMs, nextInterval}: DrillState,
  elapsedMs: number,
): DrillRun {
  const phaseEndMs = getPositionMs(run.stopwatch, elapsedMs) + phaseRemainingMs;
  const stopwatch = seekStopwatch(run.stopwatch, elapsedMs, phaseEndMs);
  return {
    ...run,
    // A stopwatch that stayed paused at the end would never play the last cue.
    stopwatch: nextInterval ? stopwatch : stopStopwatch(stopwatch, elapsedMs),
    skippedMs: run.skippedMs + phaseRemainingMs,
    skippedRoundCount: run.skippedRoundCount + (phase === 'work' ? 1 : 0),
  };
}
