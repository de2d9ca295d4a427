import {
  buildPastReminder,
  buildReminder,
  buildReminderSeries,
  buildRepeatingReminder,
} from '../../../test/builders/reminders';
import { exceedsActiveLimit, groupReminders } from './reminderLists';

const NOW = new Date('2027-01-07T12:00-08:00');
const PAST_REMINDER = buildPastReminder();
const NEW_REMINDER = buildReminder({ id: 'new' });

test('groupReminders lists upcoming reminders soonest first and past ones newest first', () => {
  const older = buildReminder({ id: 'older', fireAt: '2026-12-01T18:00:00.000Z' });
  const daily = buildRepeatingReminder({ repeat: 'daily', clockTime: '08:00', leadMin: 0 });

  expect(groupReminders([older, NEW_REMINDER, PAST_REMINDER, daily], NOW)).toEqual({
    upcomingReminders: [daily, NEW_REMINDER],
    pastReminders: [PAST_REMINDER, older],
  });
});

test.each([
  ['a 60th', 59, NEW_REMINDER, false],
  ['a 61st', 60, NEW_REMINDER, true],
  ['an edit of an active reminder', 61, buildReminder({ id: 'reminder-1' }), false],
  ['a past reminder that stays past', 60, PAST_REMINDER, false],
  ['a past reminder moved to the future', 60, buildReminder({ id: PAST_REMINDER.id }), true],
])('exceedsActiveLimit for %s, with %i active', (_, activeCount, reminder, expected) => {
  const storedReminders = [...buildReminderSeries(activeCount), PAST_REMINDER];

  expect(exceedsActiveLimit(storedReminders, reminder, NOW)).toBe(expected);
});
