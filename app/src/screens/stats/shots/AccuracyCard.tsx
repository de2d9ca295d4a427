import type { ReactNode } from 'react';

import { AppText } from '../../../components/AppText';
import { Legend, type LegendEntry } from '../../../components/charts/Legend';
import { RadarChart } from '../../../components/charts/RadarChart';
import { Column, Row } from '../../../components/Layout';
import { ChangeText } from '../../../components/stats/ChangeText';
import { StatCard } from '../../../components/stats/StatCard';
import type { ShotStats } from '../../../domain/statistics/shotStats';
import { MIN_SAMPLE_SIZE } from '../../../domain/statistics/winCount';
import { formatPercent } from '../../../format/numbers';
import { PERIOD_LABELS, PERIOD_LENGTH_LABELS } from '../../../format/periodLabels';
import { SHOT_TYPE_LABELS } from '../../../format/shotLabels';
import { describeChange, formatCoverage, formatOutcomes } from '../../../format/statsLabels';
import { GUTTER, spacing } from '../../../theme/tokens';
import type { ScopeProps } from '../useStatsScope';

const MISSING_AXIS_NOTE = `A shot joins the chart once it has ${MIN_SAMPLE_SIZE} winners or errors.`;

export function AccuracyCard({ scope, stats }: ScopeProps & { stats: ShotStats }): ReactNode {
  const { period } = scope;
  const { totals, shotTypes, previousShotTypes } = stats;
  const axes = shotTypes.map(({ type, accuracy }, index) => ({
    label: SHOT_TYPE_LABELS[type],
    ratio: accuracy.ratio,
    previousRatio: previousShotTypes?.[index]?.accuracy.ratio ?? null,
  }));
  const axisTexts = axes.map(
    ({ label, ratio }) => `${label} ${ratio === null ? 'not measured' : formatPercent(ratio)}`,
  );
  const legend: LegendEntry[] = [{ label: PERIOD_LABELS[period], color: 'accent', swatch: 'line' }];
  if (previousShotTypes && period !== 'allTime') {
    const label = `The ${PERIOD_LENGTH_LABELS[period]} before`;
    legend.push({ label, color: 'secondaryText', swatch: 'dashedLine' });
  }

  return (
    <StatCard
      title="Accuracy by Shot"
      explanation="Accuracy is your winners out of your winners and errors, from 0% at the centre of the chart to 100% at its edge."
      footnote={axes.some(({ ratio }) => ratio === null) ? MISSING_AXIS_NOTE : undefined}
    >
      <Column gap={spacing.xs}>
        <Row gap={GUTTER} accessible>
          <AppText variant="largeTitle" maxFontSizeMultiplier={1.3}>
            {formatPercent(totals.accuracy.ratio)}
          </AppText>
          <Column fill gap={0}>
            <AppText variant="captionStrong">{formatOutcomes(totals)}</AppText>
            <AppText variant="caption" color="secondaryText">
              {formatCoverage(stats.taggedMatchCount, scope.matches.length)}
            </AppText>
          </Column>
        </Row>
        <ChangeText change={describeChange(totals.accuracy, stats.previousAccuracy, period)} />
      </Column>
      <RadarChart axes={axes} summary={`Accuracy by shot: ${axisTexts.join(', ')}`} />
      {legend.length > 1 && <Legend entries={legend} />}
    </StatCard>
  );
}
