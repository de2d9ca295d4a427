import { orderBy } from 'es-toolkit';
import { useMemo, type ReactNode } from 'react';

import { AppText } from '../../../components/AppText';
import { Divider } from '../../../components/Divider';
import { FigureRow } from '../../../components/FigureRow';
import { StatCard } from '../../../components/stats/StatCard';
import { TipCard } from '../../../components/TipCard';
import type { CompletedMatch } from '../../../domain/matches/types';
import { computeMatchShots, type MatchShots } from '../../../domain/statistics/matchShots';
import { formatCount, formatPercent } from '../../../format/numbers';
import { formatOutcomes, MISSING_ACCURACY_NOTE } from '../../../format/statsLabels';
import { usePlayerHistory } from '../../../hooks/usePlayerHistory';
import { MatchShotRow } from './MatchShotRow';

export function MatchShotsCard({ match }: { match: CompletedMatch }): ReactNode {
  const history = usePlayerHistory();
  const shots = useMemo(() => computeMatchShots(history, match), [history, match]);

  if (!shots) {
    return (
      <TipCard
        icon="pricetag-outline"
        title="No shots tagged"
        message="Tag your winners and errors while you score to see which shots decide your matches."
      />
    );
  }

  const { totals, average, shotTypes } = shots;
  const hasSmallSample = shotTypes.some((stats) => stats.accuracy.ratio === null);

  return (
    <StatCard
      title="Your Shots"
      explanation="Accuracy is your winners out of your winners and errors, and the mark on each bar is your average in your other matches."
      footnote={hasSmallSample ? MISSING_ACCURACY_NOTE : undefined}
    >
      <FigureRow
        figures={[
          { label: 'Winners', value: formatCount(totals.winnerCount) },
          { label: 'Errors', value: formatCount(totals.errorCount) },
          { label: 'Accuracy', value: formatPercent(totals.accuracy.ratio) },
        ]}
      />
      {average && (
        <AppText variant="caption" color="secondaryText" align="center">
          Your average: {describeAverage(average)}
        </AppText>
      )}
      <Divider />
      {orderBy(shotTypes, [(stats) => stats.accuracy.totalCount], ['desc']).map((stats) => (
        <MatchShotRow key={stats.type} stats={stats} />
      ))}
    </StatCard>
  );
}

function describeAverage({
  winnersPerMatch,
  errorsPerMatch,
  accuracy,
}: NonNullable<MatchShots['average']>): string {
  const outcomes = formatOutcomes({
    winnerCount: Math.round(winnersPerMatch),
    errorCount: Math.round(errorsPerMatch),
  });
  return accuracy.ratio === null ? outcomes : `${outcomes}, ${formatPercent(accuracy.ratio)}`;
}
