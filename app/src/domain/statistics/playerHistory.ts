import type { CompletedMatch, Match } from '../matches/types';
import type { Mate } from '../players/types';
import type { MatchSummary } from './matchSummary';

const DEFAULT_LEVEL = 3;

/** The input of every statistic. */
export type PlayerHistory = {
  /** Completed matches, oldest first. */
  matches: CompletedMatch[];
  matesById: Map<string, Mate>;
  /** The player's level until the first estimate. */
  initialLevel: number;
};

export function createPlayerHistory(
  matches: readonly Match[],
  mates: readonly Mate[],
  selfLevel: number | null,
): PlayerHistory {
  return {
    matches: matches.filter((match) => match.status === 'completed').sort(compareByStart),
    matesById: new Map(mates.map((mate) => [mate.id, mate])),
    initialLevel: selfLevel ?? DEFAULT_LEVEL,
  };
}

/** Returns the summaries of the matches that were scored live. */
export function listSummaries(matches: CompletedMatch[]): MatchSummary[] {
  return matches.map((match) => match.summary).filter((summary) => summary !== null);
}

/** Returns each opponent's level as saved at completion, else the mate's current one. */
export function getOpponentLevels(
  { opponentIds, opponentLevels }: CompletedMatch,
  { matesById }: PlayerHistory,
): CompletedMatch['opponentLevels'] {
  return [
    opponentLevels[0] ?? matesById.get(opponentIds[0])?.level ?? null,
    opponentLevels[1] ?? matesById.get(opponentIds[1])?.level ?? null,
  ];
}

function compareByStart(first: CompletedMatch, second: CompletedMatch): number {
  if (first.startAt !== second.startAt) return first.startAt < second.startAt ? -1 : 1;
  return first.id < second.id ? -1 : 1;
}
