import { useMemo, type ReactNode } from 'react';

import { computeOverviewStats } from '../../../domain/statistics/overviewStats';
import type { ScopeProps } from '../useStatsScope';
import { InsightsCard } from './InsightsCard';
import { RecordsCard } from './RecordsCard';
import { StatTiles, type TileTab } from './StatTiles';
import { TrendsCard } from './TrendsCard';
import { WinBreakdownCard } from './WinBreakdownCard';
import { WinRateCard } from './WinRateCard';

type OverviewTabProps = ScopeProps & { onOpenTab: (tab: TileTab) => void };

export function OverviewTab({ scope, onOpenTab }: OverviewTabProps): ReactNode {
  const stats = useMemo(() => computeOverviewStats(scope), [scope]);

  return (
    <>
      <WinRateCard scope={scope} stats={stats} />
      <StatTiles scope={scope} stats={stats} onOpenTab={onOpenTab} />
      <TrendsCard scope={scope} trend={stats.trend} />
      <InsightsCard scope={scope} insights={stats.insights} onOpenTab={onOpenTab} />
      <WinBreakdownCard breakdown={stats.winBreakdown} />
      <RecordsCard scope={scope} records={stats.records} />
    </>
  );
}
