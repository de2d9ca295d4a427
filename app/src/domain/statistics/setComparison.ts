import type { MatchSets } from '../matches/types';
import { countGames } from '../scoring/matchSets';
import { countSetsWon } from '../scoring/score';
import type { TeamComparisonRow } from './teamComparison';

/** Returns the us-and-them bars of a match that has set scores but no points. */
export function compareSetScores(matchSets: MatchSets): TeamComparisonRow[] {
  return [
    { label: 'Sets won', ...countSetsWon(matchSets.sets) },
    { label: 'Games won', ...countGames(matchSets) },
  ].map(({ label, us, them }) => ({
    label,
    us: { wonCount: us, totalCount: us + them },
    them: { wonCount: them, totalCount: us + them },
    hasSharedTotal: true,
  }));
}
