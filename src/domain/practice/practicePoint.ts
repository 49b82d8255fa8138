import {z} from 'zod';

import {durationMsSchema, recordSchema, timestampSchema} from '../record';

export const practicePointSchema = recordSchema.extend({
  sessionDate: z.iso.date(),
  durationMs: durationMsSchema,
  outcome: z.enum(['won', 'lost', 'neutral']),
  notes: z.string().max(200),
  /** One entry per player slot; an empty string is a slot without a tag. */
  breakoutTags: z.array(z.string()).length(5),
  createdAt: timestampSchema,
});

export type PracticePoint = z.infer<typeof practicePointSchema>;
