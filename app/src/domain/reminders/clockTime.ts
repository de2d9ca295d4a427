import { lightFormat, parseISO } from 'date-fns';
import { minutesInHour } from 'date-fns/constants';

import type { LocalDate } from '../calendar/localDate';

/** Returns the time of `date` in the phone's time zone, as `HH:mm`. */
export function toClockTime(date: Date): string {
  return lightFormat(date, 'HH:mm');
}

/** A `clockTime` that a clock change skips on `date` moves forward by the length of the gap. */
export function parseLocalDateTime(date: LocalDate, clockTime: string): Date {
  return parseISO(`${date}T${clockTime}`);
}

export function toMinuteOfDay(clockTime: string): number {
  return Number(clockTime.slice(0, 2)) * minutesInHour + Number(clockTime.slice(3));
}

export function formatMinuteOfDay(minuteOfDay: number): string {
  return [Math.floor(minuteOfDay / minutesInHour), minuteOfDay % minutesInHour]
    .map((value) => String(value).padStart(2, '0'))
    .join(':');
}
