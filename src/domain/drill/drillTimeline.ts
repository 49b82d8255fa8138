import {SECOND_MS} from '../time/duration';
import type {DrillConfig} from './drillPreset';

export const PREP_S = 10;

export type IntervalPhase = 'prep' | 'work' | 'rest';

export interface DrillInterval {
  phase: IntervalPhase;
  /** From 1. Prep belongs to round 1, and a rest to the round before it. */
  roundNumber: number;
  startMs: number;
  endMs: number;
}

export interface DrillTimeline {
  intervals: DrillInterval[];
  /** Prep included. */
  totalMs: number;
}

/** The only source of a drill's phases and total time. */
export function buildDrillTimeline({workS, restS, rounds}: DrillConfig): DrillTimeline {
  const intervals: DrillInterval[] = [];
  let totalMs = 0;

  function appendInterval(phase: IntervalPhase, roundNumber: number, durationS: number): void {
    const startMs = totalMs;
    totalMs += durationS * SECOND_MS;
    intervals.push({phase, roundNumber, startMs, endMs: totalMs});
  }

  appendInterval('prep', 1, PREP_S);
  for (let roundNumber = 1; roundNumber <= rounds; roundNumber++) {
    appendInterval('work', roundNumber, workS);
    if (restS > 0 && roundNumber < rounds) appendInterval('rest', roundNumber, restS);
  }
  return {intervals, totalMs};
}

export function getIntervalDurationMs({startMs, endMs}: DrillInterval): number {
  return endMs - startMs;
}
