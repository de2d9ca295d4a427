import { differenceInCalendarDays, format, lightFormat } from 'date-fns';
import { millisecondsInMinute } from 'date-fns/constants';

import { parseLocalDate, type LocalDate } from '../domain/calendar/localDate';

const RELATIVE_DAY_NAMES: Partial<Record<number, string>> = {
  [-1]: 'Yesterday',
  0: 'Today',
  1: 'Tomorrow',
};

/** `7 Jan`, with the year when it is not the year of `today`. */
export function formatShortDate(date: LocalDate, today: LocalDate): string {
  const isCurrentYear = date.slice(0, 4) === today.slice(0, 4);
  return format(parseLocalDate(date), isCurrentYear ? 'd MMM' : 'd MMM yyyy');
}

/** `Thu 7 Jan`, with the year when it is not the year of `today`. */
export function formatDay(date: LocalDate, today: LocalDate): string {
  return `${format(parseLocalDate(date), 'EEE')} ${formatShortDate(date, today)}`;
}

/** `Yesterday`, `Today` or `Tomorrow`, else as `formatDay`. */
export function formatRelativeDay(date: LocalDate, today: LocalDate): string {
  const dayOffset = differenceInCalendarDays(parseLocalDate(date), parseLocalDate(today));
  return RELATIVE_DAY_NAMES[dayOffset] ?? formatDay(date, today);
}

/** Formats an `HH:mm` wall-clock time as `18:30` or `6:30 PM`, without converting time zones. */
export function formatClockTime(clockTime: string, uses24HourClock: boolean): string {
  if (uses24HourClock) return clockTime;
  const hour = Number(clockTime.slice(0, 2));
  return `${hour % 12 || 12}:${clockTime.slice(3)} ${hour < 12 ? 'AM' : 'PM'}`;
}

/** Formats the time of `date` in the phone's time zone. */
export function formatTime(date: Date, uses24HourClock: boolean): string {
  return formatClockTime(lightFormat(date, 'HH:mm'), uses24HourClock);
}

/** `45 min`, `2 h` or `1 h 24 min`. */
export function formatDuration(durationMs: number): string {
  const totalMinutes = Math.round(durationMs / millisecondsInMinute);
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) return `${minutes} min`;
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}
