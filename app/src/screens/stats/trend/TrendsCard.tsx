import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { ChipGroup } from '../../../components/Chip';
import { StatCard } from '../../../components/stats/StatCard';
import type { Trend } from '../../../domain/statistics/trendBuckets';
import { spacing } from '../../../theme/tokens';
import type { ScopeProps } from '../useStatsScope';
import type { TrendMetrics } from './trendMetric';
import { TrendPanel } from './TrendPanel';

type TrendsCardProps<Values> = ScopeProps & {
  trend: Trend<Values>;
  metrics: TrendMetrics<Values>;
  /** What the metrics measure. It starts the card's explanation. */
  subject: string;
};

export function TrendsCard<Values>({
  scope,
  trend,
  metrics,
  subject,
}: TrendsCardProps<Values>): ReactNode {
  const [selectedLabel, setSelectedLabel] = useState<string | null>(null);
  const metric = metrics.find(({ label }) => label === selectedLabel) ?? metrics[0];
  const options = metrics.map(({ label }) => ({ value: label, label }));

  return (
    <StatCard
      title="Trends"
      explanation={`${subject} over time: tap a week or month to read it, then tap its figure to see the matches.`}
    >
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        alwaysBounceHorizontal={false}
        style={styles.chips}
        contentContainerStyle={styles.chipContent}
      >
        <ChipGroup
          label="Trend"
          options={options}
          value={metric.label}
          onChange={setSelectedLabel}
        />
      </ScrollView>
      <TrendPanel key={scope.period} scope={scope} trend={trend} metric={metric} />
    </StatCard>
  );
}

const styles = StyleSheet.create({
  chips: { flexGrow: 0, marginHorizontal: -spacing.md, marginVertical: -spacing.xs },
  chipContent: { paddingHorizontal: spacing.md },
});
