import type { ReactNode } from 'react';

import { Banner } from '../../../components/Banner';
import { LoadingState } from '../../../components/LoadingState';
import { TipCard } from '../../../components/TipCard';
import type { CompletedMatch } from '../../../domain/matches/types';
import type { MatchSummary } from '../../../domain/statistics/matchSummary';
import { hasPoints } from '../../../domain/statistics/pointStats';
import { useMatchFlow } from '../../../hooks/useMatchFlow';
import { GamesCard } from './GamesCard';
import { MatchShotsCard } from './MatchShotsCard';
import { MomentumCard } from './MomentumCard';
import { TeamComparisonCard } from './TeamComparisonCard';

const UNREADABLE_LOG_MESSAGE =
  'The points of this match could not be read, so its momentum and games are not shown. Its figures still count.';

export function MatchAnalysis({ match }: { match: CompletedMatch }): ReactNode {
  const { summary } = match;
  if (summary && hasPoints(match)) {
    return <PointAnalysis match={match} summary={summary} />;
  }
  return (
    <>
      <TeamComparisonCard match={match} />
      <TipCard
        icon="pulse-outline"
        title="Result only"
        message="This match has set scores but no points. Score the next one live to see its momentum, breaks and shots."
      />
    </>
  );
}

type PointAnalysisProps = { match: CompletedMatch; summary: MatchSummary };

function PointAnalysis({ match, summary }: PointAnalysisProps): ReactNode {
  const flowState = useMatchFlow(match);
  if (flowState.status === 'loading') return <LoadingState label="Loading the points" />;
  const flow = flowState.status === 'loaded' ? flowState.flow : null;

  return (
    <>
      {flowState.status === 'missing' && <Banner message={UNREADABLE_LOG_MESSAGE} />}
      {flowState.status === 'failed' && (
        <Banner
          tone="danger"
          message={UNREADABLE_LOG_MESSAGE}
          action={{ label: 'Try Again', onPress: flowState.retry }}
        />
      )}
      {flow && <MomentumCard flow={flow} longestPointRun={summary.longestPointRun} />}
      <TeamComparisonCard match={match} />
      {flow && <GamesCard sets={flow.sets} />}
      <MatchShotsCard match={match} />
    </>
  );
}
