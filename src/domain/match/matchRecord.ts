import {z} from 'zod';

import {durationMsSchema, recordSchema, timestampSchema} from '../record';
import {MATCH_MODES, matchConfigSchema, RULE_SETS} from './matchConfig';

export const TEAM_SIDES = ['A', 'B'] as const;
export type TeamSide = (typeof TEAM_SIDES)[number];

const pointResultSchema = z.object({
  /** Null when nobody scored. */
  winner: z.enum(TEAM_SIDES).nullable(),
  period: z.enum(['regulation', 'overtime', 'oneOnOne']),
  /** Live time of the point. */
  durationMs: durationMsSchema,
  /** The game clock when the point ended. */
  gameRemainingMs: durationMsSchema,
});

export type PointResult = z.infer<typeof pointResultSchema>;
export type MatchPeriod = PointResult['period'];

export const matchRecordSchema = recordSchema.extend({
  mode: z.enum(MATCH_MODES),
  ruleSet: z.enum(RULE_SETS),
  /** Null unless the match used a league format. */
  formatName: z.string().nullable(),
  config: matchConfigSchema,
  teamA: z.string(),
  teamB: z.string(),
  scoreA: z.int().min(0),
  scoreB: z.int().min(0),
  flagHoldAMs: durationMsSchema,
  flagHoldBMs: durationMsSchema,
  /** Number of points or rounds played. */
  rounds: z.int().min(0),
  points: z.array(pointResultSchema),
  /** Null for a draw. */
  winner: z.enum(TEAM_SIDES).nullable(),
  endReason: z.enum(['raceTo', 'mercy', 'timeExpired', 'roundsPlayed', 'suddenDeath', 'endedEarly']),
  startedAt: timestampSchema,
  /** Time from Start to the end of the match, breaks and pauses included. */
  durationMs: durationMsSchema,
});

export type MatchRecord = z.infer<typeof matchRecordSchema>;
export type EndReason = MatchRecord['endReason'];
