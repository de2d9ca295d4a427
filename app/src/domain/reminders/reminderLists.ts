import { partition, sortBy } from 'es-toolkit';

import { getNextOccurrence, getTriggerTime } from './schedule';
import type { Reminder, ReminderTiming } from './types';

/** iOS keeps 64 pending notifications an app and drops the rest. */
export const MAX_ACTIVE_REMINDERS = 60;

type ReminderGroups = { upcomingReminders: Reminder[]; pastReminders: Reminder[] };

/** A reminder is active while it has a notification to come. */
export function isActive(timing: ReminderTiming, now: Date): boolean {
  return getTriggerTime(timing, now) > now;
}

function sortByTime(
  reminders: readonly Reminder[],
  getTime: (reminder: Reminder) => Date,
): Reminder[] {
  const entries = reminders.map((reminder) => ({ reminder, timeMs: getTime(reminder).getTime() }));
  return sortBy(entries, ['timeMs']).map(({ reminder }) => reminder);
}

/** Upcoming reminders are soonest first, and past ones newest first. */
export function groupReminders(reminders: readonly Reminder[], now: Date): ReminderGroups {
  const getEventTime = (reminder: Reminder): Date => getNextOccurrence(reminder, now);
  const [upcomingReminders, pastReminders] = partition(
    sortByTime(reminders, getEventTime),
    (reminder) => getEventTime(reminder) > now,
  );
  return { upcomingReminders, pastReminders: pastReminders.reverse() };
}

/** Returns the active reminders that notify soonest. An import can leave more than the limit. */
export function selectRemindersToSchedule(reminders: readonly Reminder[], now: Date): Reminder[] {
  const activeReminders = reminders.filter((reminder) => isActive(reminder, now));
  const sortedReminders = sortByTime(activeReminders, (reminder) => getTriggerTime(reminder, now));
  return sortedReminders.slice(0, MAX_ACTIVE_REMINDERS);
}

/** Whether saving `reminder` would add an active reminder beyond the limit. */
export function exceedsActiveLimit(
  storedReminders: readonly Reminder[],
  reminder: Reminder,
  now: Date,
): boolean {
  const activeIds = storedReminders.filter((stored) => isActive(stored, now)).map(({ id }) => id);
  const becomesActive = isActive(reminder, now) && !activeIds.includes(reminder.id);
  return becomesActive && activeIds.length >= MAX_ACTIVE_REMINDERS;
}
