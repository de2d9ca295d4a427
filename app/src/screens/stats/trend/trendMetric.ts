import type { TrendBucket } from '../../../domain/statistics/trendBuckets';
import type { Rate } from '../../../domain/statistics/winCount';
import { formatCount, formatPercent, MISSING_VALUE } from '../../../format/numbers';
import { describeRate, formatWonAndLost, type CaseUnit } from '../../../format/statsLabels';

/** `stackedBars` draws the counts of a win rate; the other two draw a percentage. */
export type TrendChartType = 'bars' | 'stackedBars' | 'line';

export type TrendMetric<Values> = {
  label: string;
  chartType: TrendChartType;
  unit: CaseUnit;
  getRate: (values: Values) => Rate;
  /** Replaces "No matches" for a bucket without any. */
  emptyText?: string;
};

/** The first metric is selected initially. */
export type TrendMetrics<Values> = [TrendMetric<Values>, ...TrendMetric<Values>[]];

export type BucketReading = { value: string; detail: string };

export function describeBucket<Values>(
  bucket: TrendBucket & Values,
  { chartType, unit, getRate, emptyText = 'No matches' }: TrendMetric<Values>,
): BucketReading {
  const matchCount = bucket.matchIds.length;
  const rate = getRate(bucket);
  if (matchCount === 0) return { value: MISSING_VALUE, detail: emptyText };
  if (chartType !== 'stackedBars') {
    return { value: formatPercent(rate.ratio), detail: describeRate(rate, unit) };
  }
  const noResultCount = matchCount - rate.totalCount;
  const noResultText = noResultCount > 0 ? ` · ${noResultCount} no result` : '';
  return { value: formatCount(matchCount), detail: formatWonAndLost(rate) + noResultText };
}
