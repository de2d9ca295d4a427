import type { ReactNode } from 'react';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Icon } from '../../../components/Icon';
import { Row } from '../../../components/Layout';
import { ChangeText } from '../../../components/stats/ChangeText';
import { HeadlineCard } from '../../../components/stats/HeadlineCard';
import { LatestResults } from '../../../components/stats/LatestResults';
import type { OverviewStats } from '../../../domain/statistics/overviewStats';
import { listMatchIds } from '../../../domain/statistics/results';
import { describeChange, formatWonAndLost } from '../../../format/statsLabels';
import { useTabNavigation } from '../../../navigation/types';
import { GUTTER, spacing } from '../../../theme/tokens';
import type { ScopeProps } from '../useStatsScope';

export function WinRateCard({ scope, stats }: ScopeProps & { stats: OverviewStats }): ReactNode {
  const navigation = useTabNavigation();
  const { winRate } = stats.totals;
  const hasStreak = stats.currentWinStreak > 0;

  function openMatches(): void {
    navigation.navigate('StatsMatches', {
      title: 'Matches',
      matchIds: listMatchIds(scope.matches),
    });
  }

  // Negative margins let the link's touch target overlap the card's padding.
  const footer = (
    <Row gap={6} style={{ marginTop: -GUTTER, marginBottom: -spacing.md }}>
      <Icon name="flame" size={16} color={hasStreak ? 'gold' : 'secondaryText'} />
      <AppText variant="caption" color={hasStreak ? 'text' : 'secondaryText'} style={{ flex: 1 }}>
        {hasStreak ? `Win streak: ${stats.currentWinStreak}` : 'No win streak'}
      </AppText>
      <Button variant="link" label="See Matches" onPress={openMatches} />
    </Row>
  );

  return (
    <HeadlineCard
      title="Win Rate"
      explanation="The share of your matches with a result that you won, above your latest results with the newest on the right."
      rate={winRate}
      unit="match"
      headline={formatWonAndLost(winRate)}
      footer={footer}
    >
      <ChangeText change={describeChange(winRate, stats.previousTotals.winRate, scope.period)} />
      <LatestResults results={stats.latestResults} />
    </HeadlineCard>
  );
}
