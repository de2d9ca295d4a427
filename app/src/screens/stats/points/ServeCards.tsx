import type { ReactNode } from 'react';

import { Divider } from '../../../components/Divider';
import {
  RateBar,
  RateColumn,
  RateComparison,
  RateRing,
} from '../../../components/stats/RateFigures';
import { StatCard } from '../../../components/stats/StatCard';
import type { PointStats } from '../../../domain/statistics/pointStats';
import { formatCoverage } from '../../../format/statsLabels';

/** The figures that need to know which pair served. */
export function ServeCards({ stats }: { stats: PointStats }): ReactNode {
  const coverage = `${formatCoverage(stats.serveMatchCount, stats.matchCount)}, scored live with a first server.`;

  return (
    <>
      <StatCard
        title="Serve and Return"
        explanation="The points and games your pair wins when serving and when receiving, with tie-breaks left out of the games."
        footnote={coverage}
      >
        <RateComparison>
          <RateColumn label="Points on serve" rate={stats.servePoints} unit="point" />
          <RateColumn label="Points on return" rate={stats.returnPoints} unit="point" />
        </RateComparison>
        <Divider />
        <RateBar label="Service games held" rate={stats.serviceGames} unit="game" />
        <RateBar label="Return games broken" rate={stats.returnGames} unit="game" />
      </StatCard>
      <StatCard
        title="Break Points"
        explanation="Points on which the receivers could win the game, golden and star points included: you convert yours and save theirs."
        footnote={coverage}
      >
        <RateComparison>
          <RateRing label="Converted" rate={stats.breakPointsEarned} unit="breakPoint" />
          <RateRing label="Saved" rate={stats.breakPointsFaced} unit="breakPoint" />
        </RateComparison>
      </StatCard>
    </>
  );
}
