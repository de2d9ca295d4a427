import type { MatchSets } from '../matches/types';
import { isSuperTieBreakSet, listPlayedSets } from './matchSets';
import { getLeader, type Score } from './score';
import type { SetScore, Team, TeamCounts } from './types';

const POINT_LABELS = ['0', '15', '30', '40'];

/** Returns 0, 15, 30, 40 or AD in a game, and the number of points in a tie-break. */
export function getPointLabel({ points, isTieBreak }: Score, team: Team): string {
  if (isTieBreak) return String(points[team]);
  return POINT_LABELS[points[team]] ?? (getLeader(points) === team ? 'AD' : '40');
}

/** Formats a set as `6–3`, `7–6(5)` or `[10–8]`, and an interrupted tie-break as `6–6(3–2)`. */
export function formatSetScore(set: SetScore): string {
  const { tieBreak } = set;
  if (!tieBreak) return formatCounts(set);
  if (isSuperTieBreakSet(set)) return `[${formatCounts(tieBreak)}]`;
  if (set.us === set.them) return `${formatCounts(set)}(${formatCounts(tieBreak)})`;
  return `${formatCounts(set)}(${Math.min(tieBreak.us, tieBreak.them)})`;
}

/** Formats all sets, as `7–6(5) 4–3`. The text is empty before the first game ends. */
export function formatMatchScore(matchSets: MatchSets): string {
  return listPlayedSets(matchSets).map(formatSetScore).join(' ');
}

export function formatCounts({ us, them }: TeamCounts): string {
  return `${us}–${them}`;
}
