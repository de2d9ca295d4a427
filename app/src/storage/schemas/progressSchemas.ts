import { z } from 'zod';

import type { JournalEntry } from '../../domain/journal/types';
import {
  BADGE_CODES,
  LOGGED_SESSION_KINDS,
  type EarnedBadge,
  type LoggedSession,
} from '../../domain/progress/types';
import { instantSchema, localDateSchema, recordIdSchema } from './fieldSchemas';

export const loggedSessionSchema: z.ZodType<LoggedSession> = z.object({
  id: recordIdSchema,
  kind: z.enum(LOGGED_SESSION_KINDS),
  date: localDateSchema,
});

export const earnedBadgeSchema: z.ZodType<EarnedBadge> = z.object({
  id: z.enum(BADGE_CODES),
  earnedDate: localDateSchema,
  isAnnounced: z.boolean(),
});

export const journalEntrySchema: z.ZodType<JournalEntry> = z.object({
  id: recordIdSchema,
  matchId: recordIdSchema.nullable(),
  title: z.string(),
  notes: z.string(),
  tactics: z.string(),
  keyMoments: z.string(),
  tags: z.array(z.string()),
  createdDate: localDateSchema,
  updatedAt: instantSchema,
});
