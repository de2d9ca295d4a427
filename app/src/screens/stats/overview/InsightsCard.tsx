import type { ReactNode } from 'react';

import { IconCircle } from '../../../components/IconCircle';
import { ListRow } from '../../../components/ListRow';
import { StatCard, StatRows } from '../../../components/stats/StatCard';
import type { Insight } from '../../../domain/statistics/insights';
import { describeInsight } from '../../../format/insightLabels';
import { useTabNavigation } from '../../../navigation/types';
import type { ScopeProps } from '../useStatsScope';
import type { TileTab } from './StatTiles';

type InsightsCardProps = ScopeProps & { insights: Insight[]; onOpenTab: (tab: TileTab) => void };

export function InsightsCard({ scope, insights, onOpenTab }: InsightsCardProps): ReactNode {
  const navigation = useTabNavigation();
  const { filter } = scope;

  function openSubject(insight: Insight): void {
    switch (insight.kind) {
      case 'shotChange':
      case 'weakestShot':
        return navigation.navigate('ShotDetail', { shotType: insight.shotType, filter });
      case 'partner':
        return navigation.navigate('MateDetail', { mateId: insight.mate.id, filter });
      case 'laterSetPoints':
        return onOpenTab('points');
      case 'laterSetAccuracy':
      case 'pressureAccuracy':
        return onOpenTab('shots');
    }
  }

  return (
    <StatCard
      title="Insights"
      explanation="Differences in your own numbers that are too large to be luck, worked out on your phone."
    >
      <StatRows>
        {insights.map((insight) => {
          const { title, text } = describeInsight(insight);
          return (
            <ListRow
              key={title}
              leading={<InsightIcon insight={insight} />}
              title={title}
              subtitle={text}
              onPress={() => openSubject(insight)}
            />
          );
        })}
        {insights.length === 0 && (
          <ListRow
            icon="bulb-outline"
            title="Nothing stands out yet"
            subtitle="Score matches live and tag your shots, and the patterns in your game will appear here."
          />
        )}
      </StatRows>
    </StatCard>
  );
}

function InsightIcon({ insight }: { insight: Insight }): ReactNode {
  if (insight.kind === 'weakestShot') return <IconCircle name="bulb-outline" />;
  if (insight.zScore > 0) return <IconCircle name="trending-up" />;
  return <IconCircle name="trending-down" color="danger" />;
}
