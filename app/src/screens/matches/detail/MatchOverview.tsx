import type { ReactNode } from 'react';

import { AppText } from '../../../components/AppText';
import { Banner } from '../../../components/Banner';
import { Column, Row } from '../../../components/Layout';
import { MatchSymbol } from '../../../components/match/MatchSymbol';
import { Scoreboard } from '../../../components/match/Scoreboard';
import { getMatchDate } from '../../../domain/matches/lifecycle';
import type { LiveMatch, Match, MatchSets } from '../../../domain/matches/types';
import { getMatchSets } from '../../../domain/scoring/matchSets';
import { replayLog } from '../../../domain/scoring/replayLog';
import { formatMatchScore } from '../../../domain/scoring/scoreText';
import { formatDay, formatDuration } from '../../../format/dates';
import { MATCH_TYPE_LABELS, RESULT_LABELS } from '../../../format/matchLabels';
import { useToday } from '../../../hooks/useClock';
import { useMatchLog } from '../../../hooks/useMatchLog';
import { useTeamNames } from '../../../hooks/useTeamNames';
import { useTimeFormat } from '../../../hooks/useTimeFormat';
import { GUTTER } from '../../../theme/tokens';

const NO_SETS: MatchSets = { sets: [], unfinishedSet: null };

/** The headline and the scoreboard. */
export function MatchOverview({ match }: { match: Match }): ReactNode {
  switch (match.status) {
    case 'planned':
      return <ScoreOverview match={match} matchSets={NO_SETS} label="Planned" />;
    case 'live':
      return <LiveOverview match={match} />;
    case 'completed':
      return <ScoreOverview match={match} matchSets={match} label={RESULT_LABELS[match.result]} />;
    case 'abandoned':
      return (
        <>
          <ScoreOverview match={match} matchSets={match} label="Abandoned" />
          <Banner message="This match does not count in your statistics, streak or badges." />
        </>
      );
  }
}

function LiveOverview({ match }: { match: LiveMatch }): ReactNode {
  const logState = useMatchLog(match.id);
  const matchSets =
    logState.status === 'loaded' ? getMatchSets(replayLog(match.format, logState.log)) : NO_SETS;

  return <ScoreOverview match={match} matchSets={matchSets} label="Live" />;
}

type ScoreOverviewProps = { match: Match; matchSets: MatchSets; label: string };

function ScoreOverview({ match, matchSets, label }: ScoreOverviewProps): ReactNode {
  const names = useTeamNames(match);
  const caption = useMatchCaption(match);

  return (
    <>
      <Row gap={GUTTER}>
        <MatchSymbol match={match} size={44} />
        <Column fill gap={0}>
          <AppText role="heading" variant="title" maxFontSizeMultiplier={1.2}>
            {`${label} ${formatMatchScore(matchSets)}`.trim()}
          </AppText>
          <AppText variant="caption" color="secondaryText">
            {caption}
          </AppText>
        </Column>
      </Row>
      <Scoreboard names={names} sets={matchSets.sets} unfinishedSet={matchSets.unfinishedSet} />
    </>
  );
}

function useMatchCaption(match: Match): string {
  const today = useToday();
  const { formatTime } = useTimeFormat();
  const day = formatDay(getMatchDate(match), today);
  const type = MATCH_TYPE_LABELS[match.type];

  if (match.status !== 'completed') {
    return `${day} · ${formatTime(new Date(match.startAt))} · ${type}`;
  }
  const durationMs = match.summary?.durationMs;
  return durationMs ? `${day} · ${type} · ${formatDuration(durationMs)}` : `${day} · ${type}`;
}
