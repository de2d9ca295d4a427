import { lightFormat, parseISO } from 'date-fns';
import { minutesInDay, minutesInHour } from 'date-fns/constants';

import type { LocalDate } from './localDate';

/** Returns the time of `date` in the phone's time zone, as `HH:mm`. */
export function toClockTime(date: Date): string {
  return lightFormat(date, 'HH:mm');
}

/** A `clockTime` that a clock change skips on `date` moves forward by the length of the gap. */
export function parseLocalDateTime(date: LocalDate, clockTime: string): Date {
  return parseISO(`${date}T${clockTime}`);
}

/** Returns `clockTime` on a day without a clock change, where a time picker accepts every time. */
export function toTimePickerValue(clockTime: string): Date {
  return parseLocalDateTime('2026-01-14', clockTime);
}

export function toMinuteOfDay(clockTime: string): number {
  return Number(clockTime.slice(0, 2)) * minutesInHour + Number(clockTime.slice(3));
}

/** Returns `HH:mm` for a count of minutes from midnight, which may reach into the next day. */
export function formatMinuteOfDay(minuteCount: number): string {
  const minuteOfDay = minuteCount % minutesInDay;
  return [Math.floor(minuteOfDay / minutesInHour), minuteOfDay % minutesInHour]
    .map((value) => String(value).padStart(2, '0'))
    .join(':');
}
