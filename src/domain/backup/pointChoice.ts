import type {z} from 'zod';

import {idSchema, recordSchema} from '../record';

/** The stored answer to a conflict between two points of one number. `id` is the id of the discarded point. */
export const pointChoiceSchema = recordSchema.extend({eventId: idSchema, keptPointId: idSchema});

export type PointChoice = z.infer<typeof pointChoiceSchema>;
