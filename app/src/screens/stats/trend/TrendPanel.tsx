import { invariant } from 'es-toolkit';
import { useState, type ReactNode } from 'react';

import { ColumnStepper } from '../../../components/charts/ColumnStepper';
import type { Option } from '../../../components/option';
import { SegmentedControl } from '../../../components/SegmentedControl';
import type { Trend, TrendInterval } from '../../../domain/statistics/trendBuckets';
import { MISSING_VALUE } from '../../../format/numbers';
import { formatBucketLabel, formatBucketName } from '../../../format/trendLabels';
import { useTabNavigation } from '../../../navigation/types';
import type { ScopeProps } from '../useStatsScope';
import { TrendChart } from './TrendChart';
import { TrendHeadline } from './TrendHeadline';
import { describeBucket, type TrendMetric } from './trendMetric';
import { getTrendWindow, WINDOW_SIZES, type TrendPosition } from './trendWindow';

const INTERVAL_OPTIONS: Option<TrendInterval>[] = [
  { value: 'week', label: 'Week' },
  { value: 'month', label: 'Month' },
];

type TrendPanelProps<Values> = ScopeProps & { trend: Trend<Values>; metric: TrendMetric<Values> };

/** A chart by week or month, under a headline that follows the selected column. */
export function TrendPanel<Values>({ scope, trend, metric }: TrendPanelProps<Values>): ReactNode {
  const navigation = useTabNavigation();
  const [interval, setTrendInterval] = useState<TrendInterval>(
    trend.week.length > WINDOW_SIZES.week ? 'month' : 'week',
  );
  const [position, setPosition] = useState<TrendPosition>({});
  const buckets = trend[interval];
  const windowSize = WINDOW_SIZES[interval];
  const { startIndex, selectedIndex } = getTrendWindow(
    buckets,
    windowSize,
    position,
    (bucket) => metric.getRate(bucket).ratio !== null,
  );

  const columns = buckets.slice(startIndex, startIndex + windowSize).map((bucket) => {
    const name = formatBucketName(bucket, interval, scope);
    const reading = describeBucket(bucket, metric);
    return {
      name,
      reading,
      matchIds: bucket.matchIds,
      matchCount: bucket.matchIds.length,
      rate: metric.getRate(bucket),
      label: formatBucketLabel(bucket.startDate, interval),
      accessibilityLabel: `${name}: ${reading.value}, ${reading.detail}`,
    };
  });
  const selectedColumn = columns[selectedIndex - startIndex];
  invariant(selectedColumn, 'A trend always has a bucket for today');
  const { name, reading, matchIds } = selectedColumn;
  const values = columns.map((column) => column.reading.value.replace(MISSING_VALUE, 'no value'));

  function openMatches(): void {
    navigation.navigate('StatsMatches', { title: name, matchIds });
  }

  function selectBucket(index: number): void {
    setPosition({
      startDate: buckets[startIndex]?.startDate,
      selectedDate: buckets[index]?.startDate,
    });
  }

  function changeInterval(nextInterval: TrendInterval): void {
    setTrendInterval(nextInterval);
    setPosition({});
  }

  return (
    <>
      <TrendHeadline
        name={name}
        {...reading}
        onOpenMatches={matchIds.length > 0 ? openMatches : undefined}
      />
      <TrendChart
        type={metric.chartType}
        columns={columns}
        summary={`${metric.label} by ${interval}, oldest first: ${values.join(', ')}`}
        selection={{
          index: selectedIndex - startIndex,
          onSelect: (columnIndex) => selectBucket(startIndex + columnIndex),
        }}
      />
      <ColumnStepper
        columnName={interval}
        columnCount={buckets.length}
        selection={{ index: selectedIndex, onSelect: selectBucket }}
      >
        <SegmentedControl
          label="Interval"
          options={INTERVAL_OPTIONS}
          value={interval}
          onChange={changeInterval}
        />
      </ColumnStepper>
    </>
  );
}
