import { useMemo, type ReactNode } from 'react';

import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { FigureRow } from '../../components/FigureRow';
import { MatchCard } from '../../components/match/MatchCard';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { VirtualList } from '../../components/ScrollArea';
import type { CompletedMatch } from '../../domain/matches/types';
import { computeWinRate } from '../../domain/statistics/results';
import { countLost } from '../../domain/statistics/winCount';
import { formatCount, formatPercent } from '../../format/numbers';
import { usePlayerHistory } from '../../hooks/usePlayerHistory';
import type { TabScreenProps } from '../../navigation/types';

/** The matches behind a figure, newest first. */
export function StatsMatchesScreen({
  navigation,
  route,
}: TabScreenProps<'StatsMatches'>): ReactNode {
  const { title, matchIds } = route.params;
  const history = usePlayerHistory();
  const matches = useMemo(() => {
    const includedIds = new Set(matchIds);
    return history.matches.filter((match) => includedIds.has(match.id)).reverse();
  }, [history, matchIds]);

  return (
    <Screen header={<ScreenHeader title={title} />} isScrollable={false}>
      <VirtualList
        data={matches}
        renderItem={({ item }) => <MatchCard match={item} />}
        ListHeaderComponent={matches.length > 0 ? <ResultTotals matches={matches} /> : null}
        ListEmptyComponent={
          <EmptyState
            icon="tennisball-outline"
            title="No matches left here"
            message="The matches behind this figure were deleted."
            action={{ label: 'Go Back', onPress: () => navigation.goBack() }}
          />
        }
      />
    </Screen>
  );
}

function ResultTotals({ matches }: { matches: CompletedMatch[] }): ReactNode {
  const winRate = computeWinRate(matches);

  return (
    <Card>
      <FigureRow
        figures={[
          { label: 'Won', value: formatCount(winRate.wonCount) },
          { label: 'Lost', value: formatCount(countLost(winRate)) },
          { label: 'Win rate', value: formatPercent(winRate.ratio) },
        ]}
      />
    </Card>
  );
}
