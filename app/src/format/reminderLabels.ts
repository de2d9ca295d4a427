import { millisecondsInMinute, minutesInDay } from 'date-fns/constants';

import { toLocalDate, type LocalDate } from '../domain/calendar/localDate';
import {
  getClockTime,
  getNotificationSchedule,
  isNotifiedDayBefore,
} from '../domain/reminders/schedule';
import type {
  Reminder,
  ReminderKind,
  ReminderRepeat,
  ReminderTiming,
  RepeatingSchedule,
} from '../domain/reminders/types';
import { formatDuration, formatRelativeDay, formatWeekday } from './dates';

type ClockTimeFormatter = (clockTime: string) => string;

export const REMINDER_KIND_LABELS: Record<ReminderKind, string> = {
  match: 'Match',
  tournament: 'Tournament',
  training: 'Training',
  recovery: 'Recovery',
};

export const REMINDER_REPEAT_LABELS: Record<ReminderRepeat, string> = {
  none: 'Once',
  daily: 'Daily',
  weekly: 'Weekly',
};

/** `At the start`, `30 min before` or `1 day before`. */
export function formatLeadTime(leadMin: number): string {
  if (leadMin === 0) return 'At the start';
  if (leadMin === minutesInDay) return '1 day before';
  return `${formatDuration(leadMin * millisecondsInMinute)} before`;
}

/** `Every day` or `Every Tue`. */
export function formatRepeat(schedule: RepeatingSchedule): string {
  return `Every ${schedule.repeat === 'daily' ? 'day' : formatWeekday(schedule.weekday)}`;
}

/** `Tomorrow at 09:30` or `Every Tue at 18:00`. */
export function formatNotificationTime(
  timing: ReminderTiming,
  today: LocalDate,
  formatClockTime: ClockTimeFormatter,
): string {
  const schedule = getNotificationSchedule(timing);
  const dayText =
    schedule.repeat === 'none'
      ? formatRelativeDay(toLocalDate(new Date(schedule.fireAt)), today)
      : formatRepeat(schedule);
  return `${dayText} at ${formatClockTime(getClockTime(schedule))}`;
}

/** `Match at 10:30` or `Tournament tomorrow at 09:00`. */
export function formatNotificationTitle(
  reminder: Reminder,
  formatClockTime: ClockTimeFormatter,
): string {
  const kindLabel = REMINDER_KIND_LABELS[reminder.kind];
  const subject = isNotifiedDayBefore(reminder) ? `${kindLabel} tomorrow` : kindLabel;
  return `${subject} at ${formatClockTime(getClockTime(reminder))}`;
}
