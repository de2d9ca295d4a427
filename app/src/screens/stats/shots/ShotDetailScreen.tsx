import { useMemo, type ReactNode } from 'react';

import { FigureRow } from '../../../components/FigureRow';
import { Column } from '../../../components/Layout';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { VirtualList } from '../../../components/ScrollArea';
import { SectionHeading } from '../../../components/SectionHeading';
import { ChangeText } from '../../../components/stats/ChangeText';
import { HeadlineCard } from '../../../components/stats/HeadlineCard';
import { StatCard } from '../../../components/stats/StatCard';
import { TipCard } from '../../../components/TipCard';
import { computeShotDetail } from '../../../domain/statistics/shotDetail';
import { DEFAULT_STATS_FILTER } from '../../../domain/statistics/statsScope';
import type { Rate } from '../../../domain/statistics/winCount';
import { SHOT_TYPE_LABELS } from '../../../format/shotLabels';
import { formatCount } from '../../../format/numbers';
import { describeChange, formatCases, formatWinCount } from '../../../format/statsLabels';
import type { TabScreenProps } from '../../../navigation/types';
import { GUTTER } from '../../../theme/tokens';
import { FilterSummary } from '../filter/FilterSummary';
import type { TrendMetric } from '../trend/trendMetric';
import { TrendPanel } from '../trend/TrendPanel';
import { useStatsScope } from '../useStatsScope';
import { ShotMatchCard } from './ShotMatchCard';

const ACCURACY_METRIC: TrendMetric<{ accuracy: Rate }> = {
  label: 'Accuracy',
  chartType: 'line',
  unit: 'shot',
  getRate: ({ accuracy }) => accuracy,
  emptyText: 'No tagged shots',
};

export function ShotDetailScreen({ route }: TabScreenProps<'ShotDetail'>): ReactNode {
  const { shotType, filter = DEFAULT_STATS_FILTER } = route.params;
  const scope = useStatsScope(filter);
  const { totals, previousAccuracy, trend, matches, advice } = useMemo(
    () => computeShotDetail(scope, shotType),
    [scope, shotType],
  );
  const figures = [
    { label: 'Winners', value: formatCount(totals.winnerCount) },
    { label: 'Errors', value: formatCount(totals.errorCount) },
    { label: 'In play', value: formatCount(totals.inPlayCount) },
  ];

  const listHeader = (
    <Column gap={GUTTER}>
      <FilterSummary filter={filter} />
      <HeadlineCard
        title="Accuracy"
        explanation="Your winners out of your winners and errors with this shot; shots that stayed in play do not count."
        rate={totals.accuracy}
        unit="shot"
        headline={totals.accuracy.totalCount > 0 ? formatWinCount(totals.accuracy) : 'Not measured'}
        footer={<FigureRow figures={figures} />}
      >
        <ChangeText change={describeChange(totals.accuracy, previousAccuracy, scope.period)} />
      </HeadlineCard>
      {matches.length > 0 && (
        <StatCard
          title="Accuracy Trend"
          explanation="This shot’s accuracy over time, with a gap wherever you tagged too few to measure it."
        >
          <TrendPanel scope={scope} trend={trend} metric={ACCURACY_METRIC} />
        </StatCard>
      )}
      <SectionHeading title="How to Train It" />
      <TipCard title="Technique" message={advice.tip} />
      <TipCard icon="barbell-outline" title={`Drill: ${advice.drillName}`} message={advice.drill} />
      {matches.length > 0 && (
        <SectionHeading title={`Tagged in ${formatCases(matches.length, 'match')}`} />
      )}
    </Column>
  );

  return (
    <Screen header={<ScreenHeader title={SHOT_TYPE_LABELS[shotType]} />} isScrollable={false}>
      <VirtualList
        data={matches}
        keyExtractor={({ match }) => match.id}
        ListHeaderComponent={listHeader}
        renderItem={({ item }) => <ShotMatchCard {...item} today={scope.today} />}
      />
    </Screen>
  );
}
