import type { MatchResult, MatchSets } from '../matches/types';
import { countSetsWon, getLeader, type Score } from './score';
import type { SetScore, TeamCounts } from './types';

/** Returns the sets to store for a match that stops at `score`. */
export function getMatchSets(score: Score): MatchSets {
  return { sets: score.sets, unfinishedSet: getUnfinishedSet(score) };
}

/** Returns the result that follows from who leads in `finishedSets`. */
export function getResultFromSets(finishedSets: SetScore[]): MatchResult {
  const leader = getLeader(countSetsWon(finishedSets));
  if (!leader) return 'none';
  return leader === 'us' ? 'win' : 'loss';
}

/** Counts each team's games, the unfinished set included. A super tie-break is one game. */
export function countGames({ sets, unfinishedSet }: MatchSets): TeamCounts {
  const games = { us: unfinishedSet?.us ?? 0, them: unfinishedSet?.them ?? 0 };
  for (const set of sets) {
    games.us += set.us;
    games.them += set.them;
  }
  return games;
}

/** Returns the finished sets, followed by the unfinished one if there is one. */
export function listPlayedSets({ sets, unfinishedSet }: MatchSets): SetScore[] {
  return unfinishedSet ? [...sets, unfinishedSet] : sets;
}

export function isSuperTieBreakSet(set: SetScore): boolean {
  return set.tieBreak !== undefined && set.us + set.them <= 1;
}

function getUnfinishedSet({ games, points, isTieBreak }: Score): SetScore | null {
  if (isTieBreak && points.us + points.them > 0) return { ...games, tieBreak: points };
  return games.us + games.them > 0 ? games : null;
}
