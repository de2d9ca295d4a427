import type { ReactNode } from 'react';

import { Divider } from '../../../components/Divider';
import { RateBar } from '../../../components/stats/RateFigures';
import { StatCard } from '../../../components/stats/StatCard';
import type { PointStats } from '../../../domain/statistics/pointStats';

export function PressureCards({ stats }: { stats: PointStats }): ReactNode {
  return (
    <>
      <StatCard
        title="Deuce and Deciding Points"
        explanation="The games you win once they reach 40–40, and the golden and star points that settle a game in one rally."
      >
        <RateBar label="Games won from deuce" rate={stats.deuceGames} unit="game" />
        <RateBar label="Golden points won" rate={stats.goldenPoints} unit="goldenPoint" />
        <RateBar label="Star points won" rate={stats.starPoints} unit="starPoint" />
      </StatCard>
      <StatCard
        title="Set and Match Points"
        explanation="How often you take a chance to close out a set or match, and how often you survive one of theirs."
      >
        <RateBar label="Set points converted" rate={stats.setPointsEarned} unit="setPoint" />
        <RateBar label="Set points saved" rate={stats.setPointsFaced} unit="setPoint" />
        <Divider />
        <RateBar label="Match points converted" rate={stats.matchPointsEarned} unit="matchPoint" />
        <RateBar label="Match points saved" rate={stats.matchPointsFaced} unit="matchPoint" />
      </StatCard>
    </>
  );
}
