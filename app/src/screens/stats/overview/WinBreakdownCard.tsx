import type { ReactNode } from 'react';

import { Divider } from '../../../components/Divider';
import { RateBar, RateColumn, RateComparison } from '../../../components/stats/RateFigures';
import { StatCard } from '../../../components/stats/StatCard';
import type { WinBreakdown } from '../../../domain/statistics/winBreakdown';

export function WinBreakdownCard({ breakdown }: { breakdown: WinBreakdown }): ReactNode {
  return (
    <StatCard
      title="How You Win"
      explanation="How often you win by the type of match, by how the first set went, and when it comes down to a third set or a tie-break."
    >
      <RateComparison>
        <RateColumn label="Friendly" rate={breakdown.friendly} unit="match" />
        <RateColumn label="Competitive" rate={breakdown.competitive} unit="match" />
      </RateComparison>
      <Divider />
      <RateComparison>
        <RateColumn
          label="After winning set 1"
          rate={breakdown.afterWinningFirstSet}
          unit="match"
        />
        <RateColumn label="After losing set 1" rate={breakdown.afterLosingFirstSet} unit="match" />
      </RateComparison>
      <Divider />
      <RateComparison>
        <RateColumn label="Deciding sets" rate={breakdown.decidingSets} unit="set" />
        <RateColumn label="Tie-breaks" rate={breakdown.tieBreaks} unit="tieBreak" />
      </RateComparison>
      <Divider />
      <RateBar label="All sets" rate={breakdown.sets} unit="set" />
    </StatCard>
  );
}
