import {SECOND_MS} from '../time/duration';

export type CueSound =
  | 'click'
  | 'beep'
  | 'warning'
  | 'startHorn'
  | 'pointEnd'
  | 'matchEnd'
  | 'whistle'
  | 'bell'
  | 'buzzer'
  | 'rest'
  | 'drillEnd';

export interface Cue {
  sound: CueSound;
  /** Time since the timer started, pauses included. */
  elapsedMs: number;
}

/** Length of the board countdown. */
export const COUNTDOWN_MS = 10 * SECOND_MS;

/** Times before a phase change at which the 3-2-1 beeps play. */
export const BEEP_LEAD_TIMES_MS = [3 * SECOND_MS, 2 * SECOND_MS, SECOND_MS];

const PHASE_CUE_PRIORITY = 3;
const LOWER_PRIORITIES: Partial<Record<CueSound, number>> = {warning: 2, beep: 1, click: 0};

function getPriority(cue: Cue): number {
  return LOWER_PRIORITIES[cue.sound] ?? PHASE_CUE_PRIORITY;
}

/** Returns the cues in [fromMs, toMs) in time order, keeping the highest priority at each instant. */
export function selectCues(cues: readonly Cue[], fromMs: number, toMs: number): Cue[] {
  return cues
    .filter(cue => cue.elapsedMs >= fromMs && cue.elapsedMs < toMs)
    .sort((first, second) => first.elapsedMs - second.elapsedMs || getPriority(second) - getPriority(first))
    .filter((cue, index, sortedCues) => cue.elapsedMs !== sortedCues[index - 1]?.elapsedMs);
}
