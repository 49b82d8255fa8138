import {z} from 'zod';

import {durationMsSchema, recordSchema, timestampSchema} from '../record';

export const OUTCOMES = ['won', 'lost', 'neutral'] as const;
export type Outcome = (typeof OUTCOMES)[number];

export const MAX_NOTES_LENGTH = 200;
const PLAYER_SLOT_COUNT = 5;

export const practicePointSchema = recordSchema.extend({
  sessionDate: z.iso.date(),
  durationMs: durationMsSchema,
  outcome: z.enum(OUTCOMES),
  notes: z.string().max(MAX_NOTES_LENGTH),
  /** One entry per player slot; an empty string is a slot without a tag. */
  breakoutTags: z.array(z.string()).length(PLAYER_SLOT_COUNT),
  createdAt: timestampSchema,
});

export type PracticePoint = z.infer<typeof practicePointSchema>;

/** The fields that the user enters. */
export type PointEntry = Pick<PracticePoint, 'outcome' | 'notes' | 'breakoutTags'>;

/** An entry in progress. `outcome` is null until the user chooses one. */
export type PointDraft = Omit<PointEntry, 'outcome'> & {outcome: Outcome | null};

export const EMPTY_POINT_DRAFT: PointDraft = {
  outcome: null,
  notes: '',
  breakoutTags: Array.from({length: PLAYER_SLOT_COUNT}, () => ''),
};

/** Trims the texts of `draft`. Returns null when it has no outcome. */
export function parsePointDraft({outcome, notes, breakoutTags}: PointDraft): PointEntry | null {
  return outcome && {outcome, notes: notes.trim(), breakoutTags: breakoutTags.map(tag => tag.trim())};
}
