import { useMemo, type ReactNode } from 'react';

import { AppText } from '../../../components/AppText';
import { EmptyState } from '../../../components/EmptyState';
import { SectionHeading } from '../../../components/SectionHeading';
import { ChangeText } from '../../../components/stats/ChangeText';
import { HeadlineCard } from '../../../components/stats/HeadlineCard';
import { RatesBySet } from '../../../components/stats/RateFigures';
import { StatCard } from '../../../components/stats/StatCard';
import { computePointStats } from '../../../domain/statistics/pointStats';
import { describeChange, formatCoverage, formatWinCount } from '../../../format/statsLabels';
import { useTabNavigation } from '../../../navigation/types';
import type { ScopeProps } from '../useStatsScope';
import { PointTrendsCard } from './PointTrendsCard';
import { PressureCards } from './PressureCards';
import { ServeCards } from './ServeCards';

export function PointsTab({ scope }: ScopeProps): ReactNode {
  const navigation = useTabNavigation();
  const stats = useMemo(() => computePointStats(scope), [scope]);
  const previousStats = useMemo(
    () => computePointStats({ matches: scope.previousMatches }),
    [scope],
  );

  if (stats.scoredMatchCount === 0) {
    return (
      <EmptyState
        icon="tennisball-outline"
        title="No matches scored live"
        message="A result alone has no points in it. Score a match point by point to see your serve, return and break points."
        action={{ label: 'New Match', onPress: () => navigation.navigate('MatchEditor') }}
      />
    );
  }
  return (
    <>
      <HeadlineCard
        title="Points Won"
        explanation="The share of all points that your pair won, in the matches that you scored live."
        rate={stats.points}
        unit="point"
        headline={formatWinCount(stats.points)}
      >
        <ChangeText change={describeChange(stats.points, previousStats.points, scope.period)} />
        <AppText variant="caption" color="secondaryText">
          {formatCoverage(stats.scoredMatchCount, stats.matchCount)}
        </AppText>
      </HeadlineCard>
      <PointTrendsCard scope={scope} />
      <ServeCards stats={stats} />
      <StatCard
        title="Points by Set"
        explanation="The share of points that your pair won in each set, which shows whether you start or finish stronger."
      >
        <RatesBySet rates={stats.pointsBySet} unit="point" />
      </StatCard>
      <SectionHeading title="The Big Points" />
      <PressureCards stats={stats} />
    </>
  );
}
