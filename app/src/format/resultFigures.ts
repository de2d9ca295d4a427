import { millisecondsInMinute } from 'date-fns/constants';

import type { CompletedMatch } from '../domain/matches/types';
import { countGames } from '../domain/scoring/matchSets';
import { countSetsWon } from '../domain/scoring/score';
import { formatCounts } from '../domain/scoring/scoreText';
import { formatCount } from './numbers';

/** The row of figures under the score on Match Summary and the result image. */
export function listResultFigures(match: CompletedMatch): { label: string; value: string }[] {
  const sets = { label: 'Sets', value: formatCounts(countSetsWon(match.sets)) };
  const games = { label: 'Games', value: formatCounts(countGames(match)) };
  if (!match.summary?.durationMs) return [sets, games];

  const { points, durationMs } = match.summary;
  return [
    games,
    { label: 'Points won', value: formatCount(points.wonCount) },
    { label: 'Minutes', value: formatCount(Math.round(durationMs / millisecondsInMinute)) },
  ];
}
