import { subMinutes } from 'date-fns';
import { daysInWeek, minutesInDay } from 'date-fns/constants';

import {
  formatMinuteOfDay,
  parseLocalDateTime,
  toClockTime,
  toMinuteOfDay,
} from '../calendar/clockTime';
import { addLocalDays, parseLocalDate, toLocalDate, type LocalDate } from '../calendar/localDate';
import type { ReminderTiming, RepeatingSchedule, Schedule } from './types';

const REPEAT_INTERVAL_DAYS: Record<RepeatingSchedule['repeat'], number> = {
  daily: 1,
  weekly: daysInWeek,
};

export function getClockTime(schedule: Schedule): string {
  return schedule.repeat === 'none' ? toClockTime(new Date(schedule.fireAt)) : schedule.clockTime;
}

/** Returns the first day on or after `startDate` that falls on `weekday`. */
export function findWeekday(startDate: LocalDate, weekday: number): LocalDate {
  const dayCount = (weekday - parseLocalDate(startDate).getDay() + daysInWeek) % daysInWeek;
  return addLocalDays(startDate, dayCount);
}

/** Returns the first occurrence after `now`, or the only one, even if it is past. */
export function getNextOccurrence(schedule: Schedule, now: Date): Date {
  if (schedule.repeat === 'none') return new Date(schedule.fireAt);

  const today = toLocalDate(now);
  const firstDate = schedule.repeat === 'weekly' ? findWeekday(today, schedule.weekday) : today;
  const firstOccurrence = parseLocalDateTime(firstDate, schedule.clockTime);
  if (firstOccurrence > now) return firstOccurrence;

  const secondDate = addLocalDays(firstDate, REPEAT_INTERVAL_DAYS[schedule.repeat]);
  return parseLocalDateTime(secondDate, schedule.clockTime);
}

/**
 * Subtracts the lead time. A repeating schedule uses wall-clock arithmetic, so that the result does
 * not depend on whether the next occurrence is near a clock change.
 */
export function getNotificationSchedule(timing: ReminderTiming): Schedule {
  if (timing.repeat === 'none') {
    return { repeat: 'none', fireAt: subMinutes(timing.fireAt, timing.leadMin).toISOString() };
  }
  const dayOffset = isNotifiedDayBefore(timing) ? 1 : 0;
  const clockTime = formatMinuteOfDay(
    toMinuteOfDay(timing.clockTime) + dayOffset * minutesInDay - timing.leadMin,
  );
  if (timing.repeat === 'daily') return { repeat: 'daily', clockTime };

  const weekday = (timing.weekday - dayOffset + daysInWeek) % daysInWeek;
  return { repeat: 'weekly', weekday, clockTime };
}

export function isNotifiedDayBefore(timing: ReminderTiming): boolean {
  return timing.leadMin > toMinuteOfDay(getClockTime(timing));
}

/**
 * Returns the `fireAt` for the notifier, which reads a repeating trigger's hour from it. An
 * occurrence in a clock-change gap has a shifted hour, so the one after it is used.
 */
export function getTriggerTime(timing: ReminderTiming, now: Date): Date {
  const schedule = getNotificationSchedule(timing);
  const occurrence = getNextOccurrence(schedule, now);
  const isInGap = toClockTime(occurrence) !== getClockTime(schedule);
  return isInGap ? getNextOccurrence(schedule, occurrence) : occurrence;
}
