import {z} from 'zod';

import type {Range} from '../range';
import {recordSchema} from '../record';
import {MINUTE_MS, SECOND_MS} from '../time/duration';

export const MATCH_MODES = ['xball', 'multi', 'duel', 'biggame', 'pvp'] as const;
export type MatchMode = (typeof MATCH_MODES)[number];

export const RULE_SETS = ['divisional', 'pro'] as const;
export type RuleSet = (typeof RULE_SETS)[number];

export const DURATION_RANGE_MS: Range = {min: 5 * SECOND_MS, max: 90 * MINUTE_MS};
export const COUNT_RANGE: Range = {min: 1, max: 99};
export const TIMEOUT_COUNT_RANGE: Range = {min: 0, max: 9};

function createIntegerSchema({min, max}: Range, message = `Enter a number from ${min} to ${max}.`): z.ZodInt {
  return z.int(message).min(min, message).max(max, message);
}

const durationSchema = createIntegerSchema(DURATION_RANGE_MS, 'Enter a time from 0:05 to 90:00.');
const countSchema = createIntegerSchema(COUNT_RANGE);

/** A null value means "Off". */
export const matchConfigSchema = z.object({
  /** Length of the game, or of one point in a mode that resets the clock for each point. */
  gameMs: durationSchema,
  pointBreakMs: durationSchema.nullable(),
  halftimeMs: durationSchema.nullable(),
  raceTo: countSchema.nullable(),
  /** Number of points or rounds in a mode that resets the clock for each point. */
  roundCount: countSchema,
  countdownS: z.literal(10),
  mercyLead: countSchema.nullable(),
  /** Timeouts per team and match. */
  timeoutCount: createIntegerSchema(TIMEOUT_COUNT_RANGE),
  hasOvertime: z.boolean(),
  /** In split deck, the minimum time from the end of one match's point to the other match's horn. */
  changeoverMs: durationSchema,
});

export type MatchConfig = z.infer<typeof matchConfigSchema>;

/** The user's own defaults for one mode and rule set. */
export const ruleSetPresetSchema = recordSchema.extend({
  mode: z.enum(MATCH_MODES),
  ruleSet: z.enum(RULE_SETS),
  defaults: matchConfigSchema,
});

export type RuleSetPreset = z.infer<typeof ruleSetPresetSchema>;

export type PresetKey = Pick<RuleSetPreset, 'mode' | 'ruleSet'>;

/** The id is the same on every phone, so that an import merges presets instead of duplicating them. */
export function getPresetId({mode, ruleSet}: PresetKey): string {
  return `${mode}-${ruleSet}`;
}

/** A named X-Ball configuration. */
export const leagueFormatSchema = recordSchema.extend({name: z.string().min(1), config: matchConfigSchema});

export type LeagueFormat = z.infer<typeof leagueFormatSchema>;
