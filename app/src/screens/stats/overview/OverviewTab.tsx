import { useMemo, type ReactNode } from 'react';

import { computeOverviewStats, type PeriodTotals } from '../../../domain/statistics/overviewStats';
import type { TrendMetrics } from '../trend/trendMetric';
import { TrendsCard } from '../trend/TrendsCard';
import type { ScopeProps } from '../useStatsScope';
import { InsightsCard } from './InsightsCard';
import { RecordsCard } from './RecordsCard';
import { StatTiles, type TileTab } from './StatTiles';
import { WinBreakdownCard } from './WinBreakdownCard';
import { WinRateCard } from './WinRateCard';

const TREND_METRICS: TrendMetrics<PeriodTotals> = [
  { label: 'Win rate', chartType: 'bars', unit: 'match', getRate: ({ winRate }) => winRate },
  { label: 'Accuracy', chartType: 'line', unit: 'shot', getRate: ({ accuracy }) => accuracy },
  { label: 'Matches', chartType: 'stackedBars', unit: 'match', getRate: ({ winRate }) => winRate },
  { label: 'Games', chartType: 'line', unit: 'game', getRate: ({ gamesWon }) => gamesWon },
];

type OverviewTabProps = ScopeProps & { onOpenTab: (tab: TileTab) => void };

export function OverviewTab({ scope, onOpenTab }: OverviewTabProps): ReactNode {
  const stats = useMemo(() => computeOverviewStats(scope), [scope]);

  return (
    <>
      <WinRateCard scope={scope} stats={stats} />
      <StatTiles scope={scope} stats={stats} onOpenTab={onOpenTab} />
      <TrendsCard
        scope={scope}
        trend={stats.trend}
        metrics={TREND_METRICS}
        subject="Your win rate, accuracy, matches and share of games won"
      />
      <InsightsCard scope={scope} insights={stats.insights} onOpenTab={onOpenTab} />
      <WinBreakdownCard breakdown={stats.winBreakdown} />
      <RecordsCard scope={scope} records={stats.records} />
    </>
  );
}
