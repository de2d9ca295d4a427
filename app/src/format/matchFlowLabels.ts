import { formatCounts } from '../domain/scoring/scoreText';
import type { Team } from '../domain/scoring/types';
import type { MatchFlow, PlayedGame } from '../domain/statistics/matchFlow';
import { formatQuantity } from './numbers';

export function describeLargestLead({ momentum }: MatchFlow, team: Team): string {
  const pointCount = team === 'us' ? Math.max(...momentum) : -Math.min(...momentum);
  return pointCount > 0 ? `up to ${pointCount} ahead` : 'never ahead';
}

/** The text alternative of the momentum chart. */
export function describeMomentum(flow: MatchFlow): string {
  return [
    `Momentum over ${formatQuantity(flow.momentum.length - 1, 'point')}.`,
    `You were ${describeLargestLead(flow, 'us')}.`,
    `They were ${describeLargestLead(flow, 'them')}.`,
  ].join(' ');
}

/** `Hold`, `Break`, or `null` in a tie-break and when the server is unknown. */
export function getServeOutcomeLabel({ servingTeam, isBreak }: PlayedGame): string | null {
  if (servingTeam === null) return null;
  return isBreak ? 'Break' : 'Hold';
}

/** The text alternative of one game, such as `4–3, you broke serve`. */
export function describeGame(game: PlayedGame): string {
  const subject = game.winner === 'us' ? 'you' : 'they';
  return `${formatCounts(game.games)}, ${subject} ${describeGameWin(game)}`;
}

function describeGameWin({ tieBreak, servingTeam, isBreak }: PlayedGame): string {
  if (tieBreak) return `won the tie-break ${formatCounts(tieBreak)}`;
  if (servingTeam === null) return 'won the game';
  return isBreak ? 'broke serve' : 'held serve';
}
