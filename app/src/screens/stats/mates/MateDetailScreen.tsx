import { useMemo, type ReactNode } from 'react';

import { AppText } from '../../../components/AppText';
import { Avatar } from '../../../components/Avatar';
import { Card } from '../../../components/Card';
import { CardHeader } from '../../../components/CardHeader';
import { EmptyState } from '../../../components/EmptyState';
import { Column } from '../../../components/Layout';
import { MatchCard } from '../../../components/match/MatchCard';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { VirtualList } from '../../../components/ScrollArea';
import { SectionHeading } from '../../../components/SectionHeading';
import { HeadlineCard } from '../../../components/stats/HeadlineCard';
import { LatestResults } from '../../../components/stats/LatestResults';
import { computeMateDetail, type MateResults } from '../../../domain/statistics/mateStats';
import { DEFAULT_STATS_FILTER } from '../../../domain/statistics/statsScope';
import { formatLevel, formatSigned } from '../../../format/numbers';
import { formatCases, formatWonAndLost } from '../../../format/statsLabels';
import { useMateName } from '../../../hooks/useTeamNames';
import type { TabScreenProps } from '../../../navigation/types';
import { useRecord } from '../../../stores/StoresContext';
import { GUTTER, spacing } from '../../../theme/tokens';
import { FilterSummary } from '../filter/FilterSummary';
import { useStatsScope } from '../useStatsScope';

export function MateDetailScreen({ navigation, route }: TabScreenProps<'MateDetail'>): ReactNode {
  const { mateId, filter = DEFAULT_STATS_FILTER } = route.params;
  const scope = useStatsScope(filter);
  const { asPartner, asOpponent, matches } = useMemo(
    () => computeMateDetail(scope, mateId),
    [scope, mateId],
  );

  const listHeader = (
    <Column gap={GUTTER}>
      <MateIdentity mateId={mateId} />
      <FilterSummary filter={filter} />
      {matches.length > 0 && (
        <>
          <ResultsCard
            title="Together"
            explanation="Your results in the matches that you played as a pair."
            results={asPartner}
          />
          <ResultsCard
            title="Against"
            explanation="Your results in the matches with this mate on the other side of the net."
            results={asOpponent}
          />
          <SectionHeading title={formatCases(matches.length, 'match')} />
        </>
      )}
    </Column>
  );

  return (
    <Screen header={<ScreenHeader title="Mate" />} isScrollable={false}>
      <VirtualList
        data={matches}
        renderItem={({ item }) => <MatchCard match={item} />}
        ListHeaderComponent={listHeader}
        ListEmptyComponent={
          <EmptyState
            icon="people-outline"
            title="No matches yet"
            message="Play with or against this mate to see your results here."
            action={{ label: 'New Match', onPress: () => navigation.navigate('MatchEditor') }}
          />
        }
      />
    </Screen>
  );
}

function MateIdentity({ mateId }: { mateId: string }): ReactNode {
  const name = useMateName(mateId);
  const { level = null, note = '' } = useRecord('mate', mateId) ?? {};

  return (
    <Column align="center" gap={spacing.xs}>
      <Avatar name={name} size={64} />
      <AppText role="heading" variant="title" align="center">
        {name}
      </AppText>
      {level !== null && (
        <AppText variant="captionStrong" color="accent">
          Level {formatLevel(level)}
        </AppText>
      )}
      {note !== '' && (
        <AppText variant="caption" color="secondaryText" align="center">
          {note}
        </AppText>
      )}
    </Column>
  );
}

type ResultsCardProps = { title: string; explanation: string; results: MateResults };

function ResultsCard({ results, ...texts }: ResultsCardProps): ReactNode {
  if (results.matchCount === 0) {
    return (
      <Card>
        <CardHeader {...texts}>
          <AppText variant="caption" color="secondaryText">
            No matches
          </AppText>
        </CardHeader>
      </Card>
    );
  }
  return (
    <HeadlineCard
      {...texts}
      rate={results.winRate}
      unit="match"
      headline={formatWonAndLost(results.winRate)}
    >
      <AppText variant="caption" color="secondaryText">
        Game difference {formatSigned(results.gameDifference)}
      </AppText>
      <LatestResults results={results.latestResults} />
    </HeadlineCard>
  );
}
