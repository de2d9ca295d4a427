import { addDays, lightFormat, parseISO, startOfISOWeek } from 'date-fns';

/** A calendar day as `YYYY-MM-DD`, without a time zone. String order is date order. */
export type LocalDate = string;

/** An ISO 8601 instant in UTC, as `Date.toISOString` writes it. String order is time order. */
export type Instant = string;

/** `Date.getDay` values in display order, from Monday to Sunday. */
export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 0];

/** Returns the calendar day of `date` in the phone's time zone. */
export function toLocalDate(date: Date): LocalDate {
  return lightFormat(date, 'yyyy-MM-dd');
}

/** Returns the start of `localDate` in the phone's time zone. */
export function parseLocalDate(localDate: LocalDate): Date {
  return parseISO(localDate);
}

export function addLocalDays(localDate: LocalDate, dayCount: number): LocalDate {
  return toLocalDate(addDays(parseLocalDate(localDate), dayCount));
}

/** Returns the Monday of the week that contains `localDate`. */
export function getWeekStart(localDate: LocalDate): LocalDate {
  return toLocalDate(startOfISOWeek(parseLocalDate(localDate)));
}
