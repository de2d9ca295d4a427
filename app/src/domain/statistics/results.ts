import { takeRightWhile } from 'es-toolkit';

import type { CompletedMatch, MatchResult } from '../matches/types';
import { countGames } from '../scoring/matchSets';
import type { WinCount } from './matchSummary';
import { createWinCount, recordCase, sumWinCounts, toRate, type Rate } from './winCount';

const LATEST_RESULT_COUNT = 7;

export type LatestResult = { matchId: string; result: MatchResult };

/** A rate with the matches behind it. */
export type MatchRate = Rate & { matchIds: string[] };

/** Counts wins among the matches that have a result. */
export function countWins(matches: CompletedMatch[]): WinCount {
  const wins = createWinCount();
  for (const { result } of matches) {
    if (result !== 'none') recordCase(wins, result === 'win');
  }
  return wins;
}

/** Returns an overall win rate, which unlike a breakdown has a value from the first result. */
export function computeWinRate(matches: CompletedMatch[]): Rate {
  return toRate(countWins(matches), 1);
}

/** Returns the win rate of one group in a breakdown. */
export function computeGroupWinRate(matches: CompletedMatch[]): MatchRate {
  return { ...toRate(countWins(matches)), matchIds: listMatchIds(matches) };
}

export function listMatchIds(matches: CompletedMatch[]): string[] {
  return matches.map((match) => match.id);
}

export function countGamesWon(matches: CompletedMatch[]): WinCount {
  return sumWinCounts(matches, (match) => {
    const games = countGames(match);
    return { wonCount: games.us, totalCount: games.us + games.them };
  });
}

/** Returns the latest wins and losses, oldest first. */
export function listLatestResults(matches: CompletedMatch[]): LatestResult[] {
  return matches
    .filter((match) => match.result !== 'none')
    .slice(-LATEST_RESULT_COUNT)
    .map(({ id, result }) => ({ matchId: id, result }));
}

export function countCurrentWinStreak(matches: CompletedMatch[]): number {
  return countWins(takeRightWhile(matches, (match) => match.result !== 'loss')).wonCount;
}
