import type { ReactNode } from 'react';

import { Divider } from '../../../components/Divider';
import { RateBar, RateColumn, RateComparison } from '../../../components/stats/RateFigures';
import { StatCard } from '../../../components/stats/StatCard';
import type { WinBreakdown } from '../../../domain/statistics/winBreakdown';
import { useMatchRateLink } from '../useMatchRateLink';

export function WinBreakdownCard({ breakdown }: { breakdown: WinBreakdown }): ReactNode {
  const linkRate = useMatchRateLink();

  return (
    <StatCard
      title="How You Win"
      explanation="How often you win by the type of match, by how the first set went, and when it comes down to a third set or a tie-break."
    >
      <RateComparison>
        <RateColumn
          label="Friendly"
          {...linkRate(breakdown.friendly, 'Friendly Matches')}
          unit="match"
        />
        <RateColumn
          label="Competitive"
          {...linkRate(breakdown.competitive, 'Competitive Matches')}
          unit="match"
        />
      </RateComparison>
      <Divider />
      <RateComparison>
        <RateColumn
          label="After winning set 1"
          {...linkRate(breakdown.afterWinningFirstSet, 'After Winning Set 1')}
          unit="match"
        />
        <RateColumn
          label="After losing set 1"
          {...linkRate(breakdown.afterLosingFirstSet, 'After Losing Set 1')}
          unit="match"
        />
      </RateComparison>
      <Divider />
      <RateComparison>
        <RateColumn
          label="Deciding sets"
          {...linkRate(breakdown.decidingSets, 'Three-Set Matches')}
          unit="set"
        />
        <RateColumn
          label="Tie-breaks"
          {...linkRate(breakdown.tieBreaks, 'Tie-Break Matches')}
          unit="tieBreak"
        />
      </RateComparison>
      <Divider />
      <RateBar label="All sets" rate={breakdown.sets} unit="set" />
    </StatCard>
  );
}
