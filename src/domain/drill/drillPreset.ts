import {z} from 'zod';

import type {Range} from '../range';
import {recordSchema, type StoredRecord} from '../record';
import {joinLabels} from '../text/joinLabels';
import {formatCount} from '../text/numbers';

export const DRILL_CUES = ['horn', 'whistle', 'bell', 'buzzer'] as const;
export type DrillCue = (typeof DRILL_CUES)[number];

export const WORK_RANGE_S: Range = {min: 1, max: 600};
export const REST_RANGE_S: Range = {min: 0, max: 600};
export const ROUND_RANGE: Range = {min: 1, max: 50};
export const BPM_RANGE: Range = {min: 30, max: 240};

export const drillPresetSchema = recordSchema.extend({
  name: z.string().min(1),
  workS: z.int().min(WORK_RANGE_S.min).max(WORK_RANGE_S.max),
  restS: z.int().min(REST_RANGE_S.min).max(REST_RANGE_S.max),
  rounds: z.int().min(ROUND_RANGE.min).max(ROUND_RANGE.max),
  /** Null turns the metronome off. */
  bpm: z.int().min(BPM_RANGE.min).max(BPM_RANGE.max).nullable(),
  /** The sound that starts each work phase. */
  cue: z.enum(DRILL_CUES),
  builtIn: z.boolean(),
});

export type DrillPreset = z.infer<typeof drillPresetSchema>;

/** The fields that the user edits. */
export type DrillConfig = Omit<DrillPreset, keyof StoredRecord | 'builtIn'>;
export type DrillConfigErrors = Partial<Record<keyof DrillConfig, string>>;

export const DEFAULT_DRILL_CONFIG: DrillConfig = {
  name: '',
  workS: 20,
  restS: 10,
  rounds: 8,
  bpm: null,
  cue: 'horn',
};

const drillConfigSchema = drillPresetSchema.omit({id: true, updatedAt: true, builtIn: true});

const ERROR_MESSAGES: DrillConfigErrors = {
  name: 'Enter a name for this drill.',
  workS: 'Enter a time from 0:01 to 10:00.',
  restS: 'Enter a time up to 10:00, or turn rest off.',
  rounds: 'Enter a number from 1 to 50.',
  bpm: 'Enter a tempo from 30 to 240.',
};

/** Returns a message for each invalid field. */
export function validateDrillConfig(config: DrillConfig): DrillConfigErrors {
  const issues = drillConfigSchema.safeParse({...config, name: config.name.trim()}).error?.issues ?? [];
  return Object.fromEntries(
    Object.entries(ERROR_MESSAGES).filter(([fieldName]) => issues.some(issue => issue.path[0] === fieldName)),
  );
}

export function getDrillConfig({name, workS, restS, rounds, bpm, cue}: DrillPreset): DrillConfig {
  return {name, workS, restS, rounds, bpm, cue};
}

/** Returns a text such as "20 s work · 10 s rest · 8 rounds". */
export function formatIntervals({workS, restS, rounds}: DrillConfig): string {
  return joinLabels([
    `${workS} s work`,
    restS === 0 ? 'no rest' : `${restS} s rest`,
    formatCount(rounds, 'round'),
  ]);
}
