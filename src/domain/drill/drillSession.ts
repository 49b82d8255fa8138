import {z} from 'zod';

import {durationMsSchema, idSchema, recordSchema, timestampSchema} from '../record';

export const MAX_RATING = 5;

export const drillSessionSchema = recordSchema.extend({
  /** The preset may have been deleted since. */
  presetId: idSchema,
  presetName: z.string(),
  completedRounds: z.int().min(0),
  totalMs: durationMsSchema,
  rating: z.int().min(1).max(MAX_RATING),
  note: z.string(),
  createdAt: timestampSchema,
});

export type DrillSession = z.infer<typeof drillSessionSchema>;
