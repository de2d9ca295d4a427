import { addDays } from 'date-fns';

import type { Reminder, RepeatingSchedule } from '../../src/domain/reminders/types';

type SingleReminder = Extract<Reminder, { repeat: 'none' }>;

/** Saturday 9 January 2027, 10:30 in the tests' time zone. */
const REMINDER_START = '2027-01-09T18:30:00.000Z';

const DETAILS = { id: 'reminder-1', bookingId: null, matchId: null };

/** Builds a single match reminder that notifies an hour before `REMINDER_START`. */
export function buildReminder(overrides: Partial<SingleReminder> = {}): SingleReminder {
  return {
    ...DETAILS,
    kind: 'match',
    repeat: 'none',
    fireAt: REMINDER_START,
    leadMin: 60,
    ...overrides,
  };
}

export function buildPastReminder(): SingleReminder {
  return buildReminder({ id: 'past-reminder', fireAt: '2027-01-02T18:30:00.000Z' });
}

export function buildRepeatingReminder(timing: RepeatingSchedule & { leadMin: number }): Reminder {
  return { ...DETAILS, kind: 'training', ...timing };
}

/** Builds `reminder-1`, `reminder-2` and so on, one a day from `REMINDER_START`. */
export function buildReminderSeries(count: number): Reminder[] {
  return Array.from({ length: count }, (_, index) =>
    buildReminder({
      id: `reminder-${index + 1}`,
      fireAt: addDays(REMINDER_START, index).toISOString(),
    }),
  );
}
