import { differenceInCalendarDays, sub } from 'date-fns';

import { addLocalDays, parseLocalDate, toLocalDate, type LocalDate } from '../calendar/localDate';
import type { CompletedMatch } from '../matches/types';

export const PERIODS = ['last30Days', 'last3Months', 'lastYear', 'allTime'] as const;
export type Period = (typeof PERIODS)[number];
export type BoundedPeriod = Exclude<Period, 'allTime'>;

const PERIOD_DURATIONS = {
  last30Days: { days: 30 },
  last3Months: { months: 3 },
  lastYear: { years: 1 },
};

export type PeriodMatches = {
  startDate: LocalDate;
  matches: CompletedMatch[];
  /** The matches of the same number of days before `startDate`. */
  previousMatches: CompletedMatch[];
};

/** Returns the first day of a period that ends with `today`. */
export function getPeriodStart(period: BoundedPeriod, today: LocalDate): LocalDate {
  return addLocalDays(toLocalDate(sub(parseLocalDate(today), PERIOD_DURATIONS[period])), 1);
}

/** A period has no upper bound: after travel to the west, a match can be dated after `today`. */
export function splitByPeriod(
  matches: CompletedMatch[],
  period: BoundedPeriod,
  today: LocalDate,
): PeriodMatches {
  const startDate = getPeriodStart(period, today);
  const dayCount = differenceInCalendarDays(parseLocalDate(today), parseLocalDate(startDate)) + 1;
  const previousStartDate = addLocalDays(startDate, -dayCount);
  return {
    startDate,
    matches: matches.filter(({ playedDate }) => playedDate >= startDate),
    previousMatches: matches.filter(
      ({ playedDate }) => playedDate >= previousStartDate && playedDate < startDate,
    ),
  };
}
