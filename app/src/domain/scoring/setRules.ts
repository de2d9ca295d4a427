import { GAMES_TO_WIN, getLeader, MIN_WINNING_LEAD, TIE_BREAK_POINTS_TO_WIN } from './score';
import { formatCounts } from './scoreText';
import type { SetScore, TeamCounts } from './types';

const MAX_GAMES = GAMES_TO_WIN + 1;

/** Tells whether a team has at least `target` and leads by two. */
export function isWonByTwo({ us, them }: TeamCounts, target: number): boolean {
  return Math.max(us, them) >= target && Math.abs(us - them) >= MIN_WINNING_LEAD;
}

export function isFullSetFinished(games: TeamCounts): boolean {
  return isWonByTwo(games, GAMES_TO_WIN) || Math.max(games.us, games.them) === MAX_GAMES;
}

/** Returns why no full set, finished or not, can have this score, or `null` if one can. */
export function findFullSetError(set: SetScore): string | null {
  const trailingGames = Math.min(set.us, set.them);
  if (trailingGames < GAMES_TO_WIN) return findExcessScoreError(set, GAMES_TO_WIN, 'set');
  if (trailingGames >= MAX_GAMES || Math.max(set.us, set.them) > MAX_GAMES) {
    return 'At 6–6 a tie-break decides the set, so it ends 7–6 or 6–7.';
  }
  return set.tieBreak ? findTieBreakError(set, set.tieBreak) : null;
}

/** Returns a message if play to `target`, won by two, would have stopped before `counts`. */
export function findExcessScoreError(
  counts: TeamCounts,
  target: number,
  subject: 'set' | 'tie-break' | 'super tie-break',
): string | null {
  const maxCount = Math.max(target, Math.min(counts.us, counts.them) + MIN_WINNING_LEAD);
  if (Math.max(counts.us, counts.them) <= maxCount) return null;
  const finalCounts = { us: Math.min(counts.us, maxCount), them: Math.min(counts.them, maxCount) };
  return `This ${subject} would have ended at ${formatCounts(finalCounts)}.`;
}

function findTieBreakError(games: TeamCounts, points: TeamCounts): string | null {
  const setWinner = getLeader(games);
  if (!isWonByTwo(points, TIE_BREAK_POINTS_TO_WIN)) {
    return setWinner ? 'A tie-break goes to 7 points and is won by 2.' : null;
  }
  if (!setWinner) return 'This tie-break is over, so the set is 7–6 or 6–7.';
  if (setWinner !== getLeader(points)) return 'The team that wins the tie-break wins the set.';
  return findExcessScoreError(points, TIE_BREAK_POINTS_TO_WIN, 'tie-break');
}
