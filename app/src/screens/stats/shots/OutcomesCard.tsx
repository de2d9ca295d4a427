import { orderBy } from 'es-toolkit';
import type { ReactNode } from 'react';

import { Legend, type LegendEntry } from '../../../components/charts/Legend';
import { StatCard, StatRows } from '../../../components/stats/StatCard';
import type { ShotType } from '../../../domain/scoring/types';
import type { ShotTypeStats } from '../../../domain/statistics/shotTypeStats';
import { MISSING_ACCURACY_NOTE } from '../../../format/statsLabels';
import { OutcomeRow } from './OutcomeRow';

const LEGEND: LegendEntry[] = [
  { label: 'Errors', color: 'danger', swatch: 'bar' },
  { label: 'Winners', color: 'accent', swatch: 'bar' },
];

type OutcomesCardProps = { shotTypes: ShotTypeStats[]; onOpenShot: (type: ShotType) => void };

export function OutcomesCard({ shotTypes, onOpenShot }: OutcomesCardProps): ReactNode {
  const rows = orderBy(shotTypes, [({ accuracy }) => accuracy.ratio ?? -1, 'shotCount'], ['desc']);
  const maxCount = Math.max(1, ...rows.flatMap((row) => [row.winnerCount, row.errorCount]));
  const hasMissingAccuracy = rows.some(({ accuracy }) => accuracy.ratio === null);

  return (
    <StatCard
      title="Errors and Winners"
      explanation="Each shot’s errors to the left and winners to the right, followed by the accuracy they add up to."
      footnote={hasMissingAccuracy ? MISSING_ACCURACY_NOTE : undefined}
    >
      <StatRows>
        {rows.map((row) => (
          <OutcomeRow
            key={row.type}
            stats={row}
            maxCount={maxCount}
            onPress={() => onOpenShot(row.type)}
          />
        ))}
      </StatRows>
      <Legend entries={LEGEND} />
    </StatCard>
  );
}
