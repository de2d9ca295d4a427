import type { ReactNode } from 'react';

import { AppText } from '../../../components/AppText';
import { MetricBar } from '../../../components/MetricBar';
import { StatCard } from '../../../components/stats/StatCard';
import type { ShotPatterns } from '../../../domain/statistics/shotPatterns';
import { MIN_SAMPLE_SIZE } from '../../../domain/statistics/winCount';
import { formatPercent } from '../../../format/numbers';
import { SHOT_TYPE_LABELS } from '../../../format/shotLabels';
import { formatOutcomes } from '../../../format/statsLabels';

const MISSING_ACCURACY_NOTE = `Accuracy needs ${MIN_SAMPLE_SIZE} points with a combination.`;

export function ShotPairsCard({ pairs }: Pick<ShotPatterns, 'pairs'>): ReactNode {
  const rows = pairs.map((pair) => ({
    label: `${SHOT_TYPE_LABELS[pair.setupType]}, then ${pair.finishType}`,
    caption: formatOutcomes(pair),
    ratio: pair.accuracy.ratio,
  }));

  return (
    <StatCard
      title="Combinations"
      explanation="The shots you most often play one after the other in a point, and how often the second is a winner."
      footnote={rows.some(({ ratio }) => ratio === null) ? MISSING_ACCURACY_NOTE : undefined}
    >
      {rows.map((row) => (
        <MetricBar key={row.label} {...row} value={formatPercent(row.ratio)} />
      ))}
      {rows.length === 0 && (
        <AppText variant="caption" color="secondaryText">
          Tag a shot in play and then the winner or error that ends the point to see which
          combinations work.
        </AppText>
      )}
    </StatCard>
  );
}
