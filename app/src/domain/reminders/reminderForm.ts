import { localTimeSchema } from '@tanteo/contract';
import { z } from 'zod';

import { parseLocalDateTime } from '../calendar/clockTime';
import { addLocalDays, parseLocalDate, toLocalDate, type Instant } from '../calendar/localDate';
import { getClockTime, getNextOccurrence } from './schedule';
import { REMINDER_KINDS, REMINDER_REPEATS, type ReminderKind, type ReminderTiming } from './types';

export const LEAD_TIMES_MIN = [0, 15, 30, 60, 120, 1440];

const DEFAULT_VALUES = { kind: 'match', repeat: 'none', leadMin: 60 } as const;
const DEFAULT_CLOCK_TIME = '18:00';

export const reminderFormSchema = z.object({
  kind: z.enum(REMINDER_KINDS),
  repeat: z.enum(REMINDER_REPEATS),
  /** A weekly reminder uses only its weekday, and a daily one ignores it. */
  date: z.iso.date('Choose a date'),
  clockTime: localTimeSchema,
  leadMin: z.int(),
});

export type ReminderFormValues = z.infer<typeof reminderFormSchema>;

/** `startAt` is the start of the linked match or booking, if there is one. */
export function createReminderFormValues(
  startAt: Instant | undefined,
  now: Date,
): ReminderFormValues {
  if (startAt) return toReminderFormValues({ ...DEFAULT_VALUES, fireAt: startAt }, now);
  const tomorrow = addLocalDays(toLocalDate(now), 1);
  return { ...DEFAULT_VALUES, date: tomorrow, clockTime: DEFAULT_CLOCK_TIME };
}

export function toReminderFormValues(
  reminder: ReminderTiming & { kind: ReminderKind },
  now: Date,
): ReminderFormValues {
  const { kind, repeat, leadMin } = reminder;
  const date = toLocalDate(getNextOccurrence(reminder, now));
  return { kind, repeat, leadMin, date, clockTime: getClockTime(reminder) };
}

export function toReminderTiming({
  repeat,
  date,
  clockTime,
  leadMin,
}: ReminderFormValues): ReminderTiming {
  switch (repeat) {
    case 'none':
      return { repeat, fireAt: parseLocalDateTime(date, clockTime).toISOString(), leadMin };
    case 'daily':
      return { repeat, clockTime, leadMin };
    case 'weekly':
      return { repeat, weekday: parseLocalDate(date).getDay(), clockTime, leadMin };
  }
}
