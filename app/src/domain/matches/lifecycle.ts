import { toLocalDate, type LocalDate } from '../calendar/localDate';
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

/** Returns the day of `startAt` in the phone's current time zone. */
export function getStartDate({ startAt }: MatchDetails): LocalDate {
  return toLocalDate(new Date(startAt));
}

/** Returns the day under which a match is listed. */
export function getMatchDate(match: Match): LocalDate {
  return match.status === 'completed' ? match.playedDate : getStartDate(match);
}

export function getMateLevel(mates: readonly Mate[], mateId: string): number | null {
  return mates.find((mate) => mate.id === mateId)?.level ?? null;
}

export function startMatch(match: PlannedMatch, now: Date): LiveMatch {
  return { ...match, status: 'live', startAt: now.toISOString(), plannedStartAt: match.startAt };
}

export function revertToPlanned(match: LiveMatch): PlannedMatch {
  const startAt = match.plannedStartAt ?? match.startAt;
  return { ...getMatchDetails(match), status: 'planned', startAt };
}

export function reopenMatch(match: Match): LiveMatch {
  return { ...getMatchDetails(match), status: 'live' };
}

export function completeMatch(
  match: Match,
  outcome: MatchOutcome,
  mates: readonly Mate[],
): CompletedMatch {
  const [firstOpponentId, secondOpponentId] = match.opponentIds;

  return {
    ...getMatchDetails(match),
    ...outcome,
    status: 'completed',
    playedDate: getStartDate(match),
    opponentLevels: [getMateLevel(mates, firstOpponentId), getMateLevel(mates, secondOpponentId)],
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
