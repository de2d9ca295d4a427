import { z } from 'zod';

import { HANDS, type Mate, type Profile } from '../../domain/players/types';
import { ACCENT_NAMES, THEME_MODES, type Settings } from '../../domain/settings/types';
import { PERIODS } from '../../domain/statistics/period';
import { instantSchema, levelSchema, recordIdSchema } from './fieldSchemas';

export const profileSchema: z.ZodType<Profile> = z.object({
  id: recordIdSchema,
  displayName: z.string(),
  hand: z.enum(HANDS),
  selfLevel: levelSchema,
  createdAt: instantSchema,
});

export const settingsSchema: z.ZodType<Settings> = z.object({
  id: recordIdSchema,
  themeMode: z.enum(THEME_MODES),
  accentName: z.enum(ACCENT_NAMES),
  statsPeriod: z.enum(PERIODS),
  isShotRowVisible: z.boolean(),
});

export const mateSchema: z.ZodType<Mate> = z.object({
  id: recordIdSchema,
  name: z.string(),
  level: levelSchema,
  note: z.string(),
  isDeleted: z.boolean(),
});
