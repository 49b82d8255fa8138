import {BEEP_LEAD_TIMES_MS, COUNTDOWN_MS, type Cue} from '../cues/cue';
import {isInRange, type Range} from '../range';
import {formatCountdown, MINUTE_MS, SECOND_MS} from '../time/duration';
import {type CueSchedule, getPositionMs, listStopwatchCues, type Stopwatch} from '../time/stopwatch';

export const TIME_LIMIT_RANGE_MS: Range = {min: 5 * SECOND_MS, max: 90 * MINUTE_MS};

export interface PracticeRep {
  /** The id of the PracticePoint that the rep is logged as. */
  pointId: string;
  /** Null lets the rep run until it is stopped. */
  timeLimitMs: number | null;
  /** Position 0 is the start of the board countdown. */
  stopwatch: Stopwatch;
}

export type RepPhase = 'idle' | 'countdown' | 'live' | 'ended';

export interface RepState {
  phase: RepPhase;
  isPaused: boolean;
  timeToHornMs: number;
  /** Time since the horn, pauses excluded. */
  durationMs: number;
  timeLimitMs: number | null;
}

export const IDLE_REP_STATE: RepState = {
  phase: 'idle',
  isPaused: false,
  timeToHornMs: 0,
  durationMs: 0,
  timeLimitMs: null,
};

export function computeRepState({timeLimitMs, stopwatch}: PracticeRep, elapsedMs: number): RepState {
  const positionMs = getPositionMs(stopwatch, elapsedMs);
  const timeToHornMs = Math.max(0, COUNTDOWN_MS - positionMs);
  const durationMs = Math.min(Math.max(0, positionMs - COUNTDOWN_MS), timeLimitMs ?? Infinity);
  const hasEnded = stopwatch.status === 'stopped' || durationMs === timeLimitMs;
  const runningPhase = timeToHornMs > 0 ? 'countdown' : 'live';
  return {
    phase: hasEnded ? 'ended' : runningPhase,
    isPaused: stopwatch.status === 'paused',
    timeToHornMs,
    durationMs,
    timeLimitMs,
  };
}

const COUNTDOWN_CUES: Cue[] = [
  ...BEEP_LEAD_TIMES_MS.map((leadMs): Cue => ({sound: 'beep', elapsedMs: COUNTDOWN_MS - leadMs})),
  {sound: 'startHorn', elapsedMs: COUNTDOWN_MS},
];

function listTimeLimitCues(timeLimitMs: number | null): Cue[] {
  if (timeLimitMs === null) return [];
  const horn: Cue = {sound: 'matchEnd', elapsedMs: COUNTDOWN_MS + timeLimitMs};
  return timeLimitMs > MINUTE_MS ? [{sound: 'warning', elapsedMs: horn.elapsedMs - MINUTE_MS}, horn] : [horn];
}

/** Returns the cues in [fromMs, toMs), in time order. */
export function listRepCues(rep: PracticeRep, fromMs: number, toMs: number): Cue[] {
  const schedule: CueSchedule = {
    listCues: () => [...COUNTDOWN_CUES, ...listTimeLimitCues(rep.timeLimitMs)],
    stopSound: 'pointEnd',
  };
  return listStopwatchCues(rep.stopwatch, schedule, fromMs, toMs);
}

/** Returns the message for an invalid `timeLimitMs`. */
export function validateTimeLimit(timeLimitMs: number | null): string | undefined {
  if (timeLimitMs === null || isInRange(timeLimitMs, TIME_LIMIT_RANGE_MS)) return undefined;
  const {min, max} = TIME_LIMIT_RANGE_MS;
  return `Enter a time from ${formatCountdown(min)} to ${formatCountdown(max)}.`;
}
