import { orderBy } from 'es-toolkit';

import type { CompletedMatch } from '../matches/types';
import type { Mate } from '../players/types';
import { computeOpponentLevelRates, type OpponentLevelRates } from './opponentLevel';
import { countGamesWon, countWins, listLatestResults, type LatestResult } from './results';
import type { StatsScope } from './statsScope';
import { countLost, toRate, type Rate } from './winCount';

export type MateResults = {
  /** Includes matches without a result. */
  matchCount: number;
  winRate: Rate;
  /** Our games minus theirs. */
  gameDifference: number;
  latestResults: LatestResult[];
};

export type MateRow = MateResults & { mate: Mate };

export type MateStats = {
  /** Most matches first, as are `opponents`. */
  partners: MateRow[];
  opponents: MateRow[];
  byOpponentLevel: OpponentLevelRates;
};

export type MateDetail = {
  asPartner: MateResults;
  asOpponent: MateResults;
  /** With and against, newest first. */
  matches: CompletedMatch[];
};

/** Computes the Mates tab. */
export function computeMateStats(scope: StatsScope): MateStats {
  return {
    partners: listPartnerRows(scope),
    opponents: listMateRows(scope, (match) => match.opponentIds),
    byOpponentLevel: computeOpponentLevelRates(scope),
  };
}

export function computeMateDetail({ matches }: StatsScope, mateId: string): MateDetail {
  const isPartner = (match: CompletedMatch): boolean => match.partnerId === mateId;
  const isOpponent = (match: CompletedMatch): boolean => match.opponentIds.includes(mateId);
  return {
    asPartner: computeMateResults(matches.filter(isPartner)),
    asOpponent: computeMateResults(matches.filter(isOpponent)),
    matches: matches.filter((match) => isPartner(match) || isOpponent(match)).reverse(),
  };
}

export function listPartnerRows(scope: StatsScope): MateRow[] {
  return listMateRows(scope, ({ partnerId }) => (partnerId === null ? [] : [partnerId]));
}

function listMateRows(
  { matches, history }: StatsScope,
  getMateIds: (match: CompletedMatch) => string[],
): MateRow[] {
  const matchesByMateId = new Map<string, CompletedMatch[]>();
  for (const match of matches) {
    for (const mateId of getMateIds(match)) {
      const mateMatches = matchesByMateId.get(mateId);
      if (mateMatches) mateMatches.push(match);
      else matchesByMateId.set(mateId, [match]);
    }
  }
  const rows = [...matchesByMateId].flatMap(([mateId, mateMatches]) => {
    const mate = history.matesById.get(mateId);
    return mate ? [{ mate, ...computeMateResults(mateMatches) }] : [];
  });
  return orderBy(rows, ['matchCount', 'gameDifference'], ['desc', 'desc']);
}

function computeMateResults(matches: CompletedMatch[]): MateResults {
  const games = countGamesWon(matches);
  return {
    matchCount: matches.length,
    winRate: toRate(countWins(matches)),
    gameDifference: games.wonCount - countLost(games),
    latestResults: listLatestResults(matches),
  };
}
