import { format } from 'date-fns';

import { parseLocalDate, type LocalDate } from '../domain/calendar/localDate';
import type { StatsScope } from '../domain/statistics/statsScope';
import type { TrendBucket, TrendInterval } from '../domain/statistics/trendBuckets';
import { formatMonth, formatShortDate } from './dates';

const AXIS_LABEL_PATTERNS: Record<TrendInterval, string> = { week: 'd MMM', month: 'MMM ’yy' };

/** `28 Dec` or `Dec ’26`. */
export function formatBucketLabel(startDate: LocalDate, interval: TrendInterval): string {
  return format(parseLocalDate(startDate), AXIS_LABEL_PATTERNS[interval]);
}

/** `Week of 28 Dec`, `December 2026` or `This week so far`. A bucket cut by the period says so. */
export function formatBucketName(
  bucket: Pick<TrendBucket, 'startDate' | 'isInProgress'>,
  interval: TrendInterval,
  { startDate, today }: Pick<StatsScope, 'startDate' | 'today'>,
): string {
  const fullName =
    interval === 'week'
      ? `Week of ${formatShortDate(bucket.startDate, today)}`
      : formatMonth(bucket.startDate);
  const name = bucket.isInProgress ? `This ${interval} so far` : fullName;
  if (startDate === null || startDate <= bucket.startDate) return name;
  return `${name}, from ${formatShortDate(startDate, bucket.startDate)}`;
}
