import type { ReactNode } from 'react';

import { BarChart, type Bar } from '../../../components/charts/BarChart';
import {
  createCountAxis,
  createPercentAxis,
  PERCENT_AXIS,
} from '../../../components/charts/chartAxis';
import type { ChartColumn, ChartProps } from '../../../components/charts/ChartFrame';
import { Legend, type LegendEntry } from '../../../components/charts/Legend';
import { LineChart, type LinePoint } from '../../../components/charts/LineChart';
import { countLost, type Rate } from '../../../domain/statistics/winCount';
import { RESULT_LABELS } from '../../../format/matchLabels';
import type { TrendChartType } from './trendMetric';

const WON: LegendEntry = { label: RESULT_LABELS.win, color: 'accent', swatch: 'bar' };
const LOST: LegendEntry = { label: RESULT_LABELS.loss, color: 'opponent', swatch: 'bar' };
const NO_RESULT: LegendEntry = { label: RESULT_LABELS.none, color: 'fieldBorder', swatch: 'bar' };

type TrendColumn = ChartColumn & { rate: Rate; matchCount: number };

type TrendChartProps = Omit<ChartProps, 'axis'> & { type: TrendChartType; columns: TrendColumn[] };

export function TrendChart({ type, columns, ...chartProps }: TrendChartProps): ReactNode {
  switch (type) {
    case 'line': {
      const points = columns.map(toLinePoint);
      const axis = createPercentAxis(points.flatMap(({ value }) => value ?? []));
      return <LineChart points={points} axis={axis} {...chartProps} />;
    }
    case 'bars':
      return <BarChart bars={columns.map(toPercentBar)} axis={PERCENT_AXIS} {...chartProps} />;
    case 'stackedBars': {
      const axis = createCountAxis(columns.map((column) => column.matchCount));
      const hasNoResult = columns.some(({ rate, matchCount }) => matchCount > rate.totalCount);
      return (
        <>
          <BarChart bars={columns.map(toResultBar)} axis={axis} {...chartProps} />
          <Legend entries={hasNoResult ? [WON, LOST, NO_RESULT] : [WON, LOST]} />
        </>
      );
    }
  }
}

function toLinePoint(column: TrendColumn): LinePoint {
  const { ratio } = column.rate;
  return { ...column, value: ratio === null ? null : ratio * 100 };
}

function toPercentBar(column: TrendColumn): Bar {
  const { value } = toLinePoint(column);
  return { ...column, segments: value === null ? [] : [{ value, color: 'accent' }] };
}

function toResultBar(column: TrendColumn): Bar {
  const segments = [
    { value: column.rate.wonCount, color: WON.color },
    { value: countLost(column.rate), color: LOST.color },
    { value: column.matchCount - column.rate.totalCount, color: NO_RESULT.color },
  ];
  return { ...column, segments: segments.filter(({ value }) => value > 0) };
}
