import { z } from 'zod';

import type { LocalDate } from '../calendar/localDate';

const MAX_NOTE_LENGTH = 500;

export const noteSchema = z
  .string()
  .trim()
  .max(MAX_NOTE_LENGTH, `Use at most ${MAX_NOTE_LENGTH} characters`);

/** Accepts `today` and every earlier day. */
export function createPastDateSchema(today: LocalDate): z.ZodType<LocalDate, LocalDate> {
  return z.iso
    .date('Choose a date')
    .refine((date) => date <= today, 'Choose today or an earlier day');
}
