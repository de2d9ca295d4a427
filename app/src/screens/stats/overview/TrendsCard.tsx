import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { ChipGroup } from '../../../components/Chip';
import { StatCard } from '../../../components/stats/StatCard';
import type { PeriodTotals } from '../../../domain/statistics/overviewStats';
import type { Trend } from '../../../domain/statistics/trendBuckets';
import { spacing } from '../../../theme/tokens';
import type { TrendMetric } from '../trend/trendMetric';
import { TrendPanel } from '../trend/TrendPanel';
import type { ScopeProps } from '../useStatsScope';

const METRIC_NAMES = ['winRate', 'accuracy', 'matches', 'games'] as const;
type MetricName = (typeof METRIC_NAMES)[number];

const METRICS: Record<MetricName, TrendMetric<PeriodTotals>> = {
  winRate: {
    label: 'Win rate',
    chartType: 'bars',
    unit: 'match',
    getRate: (totals) => totals.winRate,
  },
  accuracy: {
    label: 'Accuracy',
    chartType: 'line',
    unit: 'shot',
    getRate: (totals) => totals.accuracy,
  },
  matches: {
    label: 'Matches',
    chartType: 'stackedBars',
    unit: 'match',
    getRate: (totals) => totals.winRate,
  },
  games: { label: 'Games', chartType: 'line', unit: 'game', getRate: (totals) => totals.gamesWon },
};

const METRIC_OPTIONS = METRIC_NAMES.map((value) => ({ value, label: METRICS[value].label }));

export function TrendsCard({
  scope,
  trend,
}: ScopeProps & { trend: Trend<PeriodTotals> }): ReactNode {
  const [metricName, setMetricName] = useState<MetricName>('winRate');

  return (
    <StatCard
      title="Trends"
      explanation="Your win rate, accuracy, matches and share of games won over time: tap a week or month to read it, then tap its figure to see the matches."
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
          options={METRIC_OPTIONS}
          value={metricName}
          onChange={setMetricName}
        />
      </ScrollView>
      <TrendPanel key={scope.period} scope={scope} trend={trend} metric={METRICS[metricName]} />
    </StatCard>
  );
}

const styles = StyleSheet.create({
  chips: { flexGrow: 0, marginHorizontal: -spacing.md, marginVertical: -spacing.xs },
  chipContent: { paddingHorizontal: spacing.md },
});
