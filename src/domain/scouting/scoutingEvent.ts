import {z} from 'zod';

import {fieldLayoutSchema} from '../field/fieldLayout';
import {idSchema, recordSchema, timestampSchema} from '../record';

export const scoutingEventSchema = recordSchema.extend({
  name: z.string().min(1),
  date: z.iso.date(),
  /** The event's own copy of the template's layout. */
  layout: fieldLayoutSchema,
  /** The template may have been edited or deleted since. */
  sourceTemplateId: idSchema,
});

export const teamSchema = recordSchema.extend({eventId: idSchema, name: z.string().min(1)});

export const gameSchema = recordSchema.extend({
  eventId: idSchema,
  teamId: idSchema,
  label: z.string(),
  createdAt: timestampSchema,
});

export type ScoutingEvent = z.infer<typeof scoutingEventSchema>;
export type Team = z.infer<typeof teamSchema>;
export type Game = z.infer<typeof gameSchema>;
