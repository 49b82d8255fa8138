import {z} from 'zod';

import {recordSchema} from '../record';

export const settingsSchema = recordSchema.extend({
  id: z.literal('settings'),
  themeId: z.int().min(1).max(30),
  dynamicBg: z.boolean(),
  darkMode: z.boolean(),
  cueVolume: z.number().min(0).max(1),
  lengthUnit: z.enum(['feet', 'metres']),
});

export type Settings = z.infer<typeof settingsSchema>;
export type LengthUnit = Settings['lengthUnit'];

export const DEFAULT_SETTINGS: Settings = {
  id: 'settings',
  updatedAt: 0,
  themeId: 1,
  dynamicBg: true,
  darkMode: true,
  cueVolume: 1,
  lengthUnit: 'feet',
};
