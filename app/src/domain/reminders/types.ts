import type { Instant } from '../calendar/localDate';

export const REMINDER_KINDS = ['match', 'tournament', 'training', 'recovery'] as const;
export type ReminderKind = (typeof REMINDER_KINDS)[number];

export const REMINDER_REPEATS = ['none', 'daily', 'weekly'] as const;
export type ReminderRepeat = (typeof REMINDER_REPEATS)[number];

/** `id` is also the id of the reminder's notification. */
export type Reminder = {
  id: string;
  kind: ReminderKind;
  fireAt: Instant;
  repeat: ReminderRepeat;
  leadMin: number;
  bookingId: string | null;
  matchId: string | null;
};
