import { localTimeSchema } from '@tanteo/contract';
import { minutesInDay } from 'date-fns/constants';
import { z } from 'zod';

import { REMINDER_KINDS, type Reminder } from '../../domain/reminders/types';
import { instantSchema, recordIdSchema } from './fieldSchemas';

const detailsSchema = z.object({
  id: recordIdSchema,
  kind: z.enum(REMINDER_KINDS),
  leadMin: z.int().min(0).max(minutesInDay),
  bookingId: recordIdSchema.nullable(),
  matchId: recordIdSchema.nullable(),
});

export const reminderSchema: z.ZodType<Reminder> = z.discriminatedUnion('repeat', [
  detailsSchema.extend({ repeat: z.literal('none'), fireAt: instantSchema }),
  detailsSchema.extend({ repeat: z.literal('daily'), clockTime: localTimeSchema }),
  detailsSchema.extend({
    repeat: z.literal('weekly'),
    weekday: z.int().min(0).max(6),
    clockTime: localTimeSchema,
  }),
]);
