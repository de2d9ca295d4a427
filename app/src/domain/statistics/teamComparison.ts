import type { MatchSets } from '../matches/types';
import { countGames } from '../scoring/matchSets';
import { countSetsWon } from '../scoring/score';
import type { Team } from '../scoring/types';
import type { MatchSummary, WinCount } from './matchSummary';
import { countLost } from './winCount';

/** `us` and `them` each hold that team's own successes and attempts. */
export type TeamComparisonRow = Record<Team, WinCount> & {
  label: string;
  /** True if both teams contested the same cases, so that the totals need not be shown. */
  hasSharedTotal: boolean;
};

/** Returns the us-and-them bars of a match, without the rows that have no case. */
export function compareTeams(summary: MatchSummary): TeamComparisonRow[] {
  return [
    createRow('Points won', summary.points),
    createRow('Points won on serve', summary.servePoints, summary.returnPoints),
    createRow('Service games held', summary.serviceGames, summary.returnGames),
    createRow('Break points won', summary.breakPointsEarned, summary.breakPointsFaced),
    // With golden point these two rows would be equal.
    summary.goldenPoints.totalCount > 0
      ? createRow('Golden points', summary.goldenPoints)
      : createRow('Games won from deuce', summary.deuceGames),
    createRow('Star points', summary.starPoints),
  ].filter((row) => row.us.totalCount + row.them.totalCount > 0);
}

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

/** Both counts are from our side: the opponents won those of `theirAttempts` that we lost. */
function createRow(
  label: string,
  ourAttempts: WinCount,
  theirAttempts = ourAttempts,
): TeamComparisonRow {
  return {
    label,
    us: ourAttempts,
    them: { wonCount: countLost(theirAttempts), totalCount: theirAttempts.totalCount },
    hasSharedTotal: theirAttempts === ourAttempts,
  };
}
