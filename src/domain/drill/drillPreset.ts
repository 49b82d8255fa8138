import {z} from 'zod';

import {recordSchema} from '../record';

export const drillPresetSchema = recordSchema.extend({
  name: z.string().min(1),
  workS: z.int().min(1).max(600),
  restS: z.int().min(0).max(600),
  rounds: z.int().min(1).max(50),
  /** Null turns the metronome off. */
  bpm: z.int().min(30).max(240).nullable(),
  cue: z.enum(['horn', 'whistle', 'bell', 'buzzer']),
  builtIn: z.boolean(),
});

export type DrillPreset = z.infer<typeof drillPresetSchema>;
