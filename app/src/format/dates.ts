import { differenceInCalendarDays, format } from 'date-fns';
import { millisecondsInMinute } from 'date-fns/constants';

import { toClockTime } from '../domain/calendar/clockTime';
import { parseLocalDate, WEEKDAYS, type LocalDate } from '../domain/calendar/localDate';

const WEEKDAY_NAMES = ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'];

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

/** `Thursday 7 January`. */
export function formatLongDay(date: LocalDate): string {
  return format(parseLocalDate(date), 'EEEE d MMMM');
}

/** `January 2027`. */
export function formatMonth(date: LocalDate): string {
  return format(parseLocalDate(date), 'MMMM yyyy');
}

export function formatWeekdayInitial(date: LocalDate): string {
  return format(parseLocalDate(date), 'EEEEE');
}

/** Both 0 and 7 are Sunday. */
export function formatWeekday(weekday: number): string {
  return WEEKDAY_NAMES[weekday % WEEKDAY_NAMES.length] ?? '';
}

export const WEEKDAY_OPTIONS = WEEKDAYS.map((value) => ({ value, label: formatWeekday(value) }));

/** Formats an `HH:mm` wall-clock time as `18:30` or `6:30 PM`, without converting time zones. */
export function formatClockTime(clockTime: string, uses24HourClock: boolean): string {
  if (uses24HourClock) return clockTime;
  const hour = Number(clockTime.slice(0, 2));
  return `${hour % 12 || 12}:${clockTime.slice(3)} ${hour < 12 ? 'AM' : 'PM'}`;
}

/** Formats the time of `date` in the phone's time zone. */
export function formatTime(date: Date, uses24HourClock: boolean): string {
  return formatClockTime(toClockTime(date), uses24HourClock);
}

/** `45 min`, `2 h` or `1 h 24 min`. */
export function formatDuration(durationMs: number): string {
  const totalMinutes = Math.round(durationMs / millisecondsInMinute);
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) return `${minutes} min`;
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}
