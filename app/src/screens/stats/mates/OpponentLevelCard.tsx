import type { ReactNode } from 'react';

import { Button } from '../../../components/Button';
import { RateBar } from '../../../components/stats/RateFigures';
import { StatCard } from '../../../components/stats/StatCard';
import type { OpponentLevelRates } from '../../../domain/statistics/opponentLevel';
import { useTabNavigation } from '../../../navigation/types';
import { useMatchRateLink } from '../useMatchRateLink';

export function OpponentLevelCard({ rates }: { rates: OpponentLevelRates }): ReactNode {
  const navigation = useTabNavigation();
  const linkRate = useMatchRateLink();
  const { stronger, similar, weaker } = rates;

  return (
    <StatCard
      title="By Opponent Level"
      explanation="Your win rate against pairs whose average level was above, within 0.5 of, or below your own going into the match."
      accessory={
        <Button variant="link" label="Set Levels" onPress={() => navigation.navigate('Mates')} />
      }
      footnote="Counts the matches in which both opponents have a level."
    >
      <RateBar label="Stronger than you" unit="match" {...linkRate(stronger, 'Stronger Pairs')} />
      <RateBar label="Around your level" unit="match" {...linkRate(similar, 'Similar Pairs')} />
      <RateBar label="Weaker than you" unit="match" {...linkRate(weaker, 'Weaker Pairs')} />
    </StatCard>
  );
}
