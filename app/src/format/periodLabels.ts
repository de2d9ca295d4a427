import type { BoundedPeriod, Period } from '../domain/statistics/period';

export const PERIOD_LABELS: Record<Period, string> = {
  last30Days: 'Last 30 days',
  last3Months: 'Last 3 months',
  lastYear: 'Last 12 months',
  allTime: 'All time',
};

/** For sentences such as "the 3 months before". */
export const PERIOD_LENGTH_LABELS: Record<BoundedPeriod, string> = {
  last30Days: '30 days',
  last3Months: '3 months',
  lastYear: '12 months',
};
