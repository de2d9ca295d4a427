import { eachMonthOfInterval, eachWeekOfInterval } from 'date-fns';
import { groupBy } from 'es-toolkit';

import { parseLocalDate, toLocalDate, type LocalDate } from '../calendar/localDate';
import type { CompletedMatch } from '../matches/types';
import { listMatchIds } from './results';
import type { StatsScope } from './statsScope';

export type TrendInterval = 'week' | 'month';

export type TrendBucket = {
  /** The Monday of the week, or the first day of the month. */
  startDate: LocalDate;
  /** True for the week or month that contains today, which reads "so far". */
  isInProgress: boolean;
  /** Empty for a week or month without play. */
  matchIds: string[];
};

/** Consecutive weeks and months up to today, oldest first. */
export type Trend<Values> = Record<TrendInterval, (TrendBucket & Values)[]>;

/** Applies `measure` to the matches of each week and each month of `scope`. */
export function computeTrend<Values>(
  scope: StatsScope,
  measure: (matches: CompletedMatch[]) => Values,
): Trend<Values> {
  const { matches, today } = scope;
  const dates = [
    scope.startDate ?? today,
    ...matches.map((match) => match.playedDate),
    today,
  ].sort();
  const range = {
    start: parseLocalDate(dates[0] ?? today),
    end: parseLocalDate(dates.at(-1) ?? today),
  };

  function measureBuckets(startDates: LocalDate[]): (TrendBucket & Values)[] {
    const matchesByIndex = groupBy(matches, (match) =>
      findBucketIndex(startDates, match.playedDate),
    );
    const todayIndex = findBucketIndex(startDates, today);
    return startDates.map((startDate, index) => {
      const bucketMatches = matchesByIndex[index] ?? [];
      return {
        startDate,
        isInProgress: index === todayIndex,
        matchIds: listMatchIds(bucketMatches),
        ...measure(bucketMatches),
      };
    });
  }

  return {
    week: measureBuckets(eachWeekOfInterval(range, { weekStartsOn: 1 }).map(toLocalDate)),
    month: measureBuckets(eachMonthOfInterval(range).map(toLocalDate)),
  };
}

/** Binary search for the last of `startDates` that is not after `date`; it parses no date. */
function findBucketIndex(startDates: LocalDate[], date: LocalDate): number {
  let low = 0;
  let high = startDates.length - 1;
  while (low < high) {
    const middle = Math.ceil((low + high) / 2);
    const middleDate = startDates[middle];
    if (middleDate !== undefined && middleDate <= date) low = middle;
    else high = middle - 1;
  }
  return low;
}
