import { z } from 'zod';

import type { LocalDate } from '../calendar/localDate';
import { createPastDateSchema } from '../forms/fieldSchemas';
import { LOGGED_SESSION_KINDS, type LoggedSession } from './types';

export type SessionFormValues = Pick<LoggedSession, 'kind' | 'date'>;

export function createSessionFormSchema(
  sessions: readonly LoggedSession[],
  today: LocalDate,
): z.ZodType<SessionFormValues, SessionFormValues> {
  const isLogged = ({ kind, date }: SessionFormValues): boolean =>
    sessions.some((session) => session.kind === kind && session.date === date);

  return z
    .object({
      kind: z.enum(LOGGED_SESSION_KINDS),
      date: createPastDateSchema(today),
    })
    .refine((values) => !isLogged(values), {
      path: ['kind'],
      error: 'Already logged for that day. Choose another type or day',
    });
}
