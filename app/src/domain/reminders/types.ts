import type { Instant } from '../calendar/localDate';

export const REMINDER_KINDS = ['match', 'tournament', 'training', 'recovery'] as const;
export type ReminderKind = (typeof REMINDER_KINDS)[number];

export const REMINDER_REPEATS = ['none', 'daily', 'weekly'] as const;
export type ReminderRepeat = (typeof REMINDER_REPEATS)[number];

/** `clockTime` is `HH:mm` in whichever time zone the phone is. `weekday` 0 is Sunday. */
export type RepeatingSchedule =
  { repeat: 'daily'; clockTime: string } | { repeat: 'weekly'; weekday: number; clockTime: string };

export type Schedule = { repeat: 'none'; fireAt: Instant } | RepeatingSchedule;

/** The schedule is that of the event. The notification comes `leadMin` minutes earlier. */
export type ReminderTiming = Schedule & { leadMin: number };

export type ReminderLink = { bookingId: string | null; matchId: string | null };

/** `id` is also the id of the reminder's notification. */
export type Reminder = { id: string; kind: ReminderKind } & ReminderTiming & ReminderLink;
