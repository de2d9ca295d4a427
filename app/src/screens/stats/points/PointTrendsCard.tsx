import { useMemo, type ReactNode } from 'react';

import { computePointTrend, type PointRates } from '../../../domain/statistics/pointStats';
import type { TrendMetrics } from '../trend/trendMetric';
import { TrendsCard } from '../trend/TrendsCard';
import type { ScopeProps } from '../useStatsScope';

const BASE_METRIC = { chartType: 'line', emptyText: 'No matches scored live' } as const;

const TREND_METRICS: TrendMetrics<PointRates> = [
  { ...BASE_METRIC, label: 'All points', unit: 'point', getRate: (rates) => rates.points },
  { ...BASE_METRIC, label: 'Serve', unit: 'servePoint', getRate: (rates) => rates.servePoints },
  { ...BASE_METRIC, label: 'Return', unit: 'returnPoint', getRate: (rates) => rates.returnPoints },
];

export function PointTrendsCard({ scope }: ScopeProps): ReactNode {
  const trend = useMemo(() => computePointTrend(scope), [scope]);

  return (
    <TrendsCard
      scope={scope}
      trend={trend}
      metrics={TREND_METRICS}
      subject="The share of points that your pair won"
    />
  );
}
