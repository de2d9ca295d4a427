import { z } from 'zod';

import { REMINDER_KINDS, REMINDER_REPEATS, type Reminder } from '../../domain/reminders/types';
import { instantSchema, recordIdSchema } from './fieldSchemas';

export const reminderSchema: z.ZodType<Reminder> = z.object({
  id: recordIdSchema,
  kind: z.enum(REMINDER_KINDS),
  fireAt: instantSchema,
  repeat: z.enum(REMINDER_REPEATS),
  leadMin: z.int().nonnegative(),
  bookingId: recordIdSchema.nullable(),
  matchId: recordIdSchema.nullable(),
});
