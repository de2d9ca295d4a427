import { toLocalDate, type Instant } from '../calendar/localDate';
import type { Mate } from '../players/types';
import { getMatchSets } from '../scoring/matchSets';
import { replayLog } from '../scoring/replayLog';
import type { MatchLog } from '../scoring/types';
import { summarizeMatch } from '../statistics/summarizeMatch';
import type {
  AbandonedMatch,
  CompletedMatch,
  LiveMatch,
  Match,
  MatchDetails,
  MatchResult,
  PlannedMatch,
} from './types';

type MatchOutcome = Pick<CompletedMatch, 'sets' | 'unfinishedSet' | 'result' | 'summary'>;

function getMatchDetails(match: Match): MatchDetails {
  const { id, bookingId, startAt, format, type, partnerId, opponentIds, createdAt } = match;
  return { id, bookingId, startAt, format, type, partnerId, opponentIds, createdAt };
}

export function startMatch(match: PlannedMatch, now: Date): LiveMatch {
  return { ...match, status: 'live', startAt: now.toISOString() };
}

export function revertToPlanned(match: LiveMatch, startAt: Instant): PlannedMatch {
  return { ...match, status: 'planned', startAt };
}

export function reopenMatch(match: Match): LiveMatch {
  return { ...getMatchDetails(match), status: 'live' };
}

export function completeMatch(
  match: Match,
  outcome: MatchOutcome,
  mates: readonly Mate[],
): CompletedMatch {
  const getLevel = (mateId: string): number | null =>
    mates.find((mate) => mate.id === mateId)?.level ?? null;

  return {
    ...getMatchDetails(match),
    ...outcome,
    status: 'completed',
    playedDate: toLocalDate(new Date(match.startAt)),
    opponentLevels: [getLevel(match.opponentIds[0]), getLevel(match.opponentIds[1])],
  };
}

export function completeScoredMatch(
  match: Match,
  log: MatchLog,
  result: MatchResult,
  mates: readonly Mate[],
): CompletedMatch {
  const matchSets = getMatchSets(replayLog(match.format, log));
  const summary = summarizeMatch(match.format, log);
  return completeMatch(match, { ...matchSets, result, summary }, mates);
}

export function abandonMatch(match: Match, log: MatchLog): AbandonedMatch {
  const matchSets = getMatchSets(replayLog(match.format, log));
  return { ...getMatchDetails(match), ...matchSets, status: 'abandoned' };
}
