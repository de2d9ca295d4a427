import { addMonths, eachWeekOfInterval, endOfMonth } from 'date-fns';
import { daysInWeek } from 'date-fns/constants';
import { range } from 'es-toolkit';

import {
  addLocalDays,
  getWeekStart,
  parseLocalDate,
  toLocalDate,
  type LocalDate,
} from '../calendar/localDate';

export function getMonthStart(date: LocalDate): LocalDate {
  return `${date.slice(0, 7)}-01`;
}

export function addLocalMonths(date: LocalDate, monthCount: number): LocalDate {
  return toLocalDate(addMonths(parseLocalDate(date), monthCount));
}

/** Returns Monday to Sunday of the week that contains `date`. */
export function listWeekDates(date: LocalDate): LocalDate[] {
  const weekStart = getWeekStart(date);
  return range(daysInWeek).map((dayOffset) => addLocalDays(weekStart, dayOffset));
}

/** Returns the whole weeks that cover the month, with their days of the neighbouring months. */
export function listMonthWeeks(monthStart: LocalDate): LocalDate[][] {
  const start = parseLocalDate(monthStart);
  const mondays = eachWeekOfInterval({ start, end: endOfMonth(start) }, { weekStartsOn: 1 });
  return mondays.map((monday) => listWeekDates(toLocalDate(monday)));
}
