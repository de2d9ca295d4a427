import type { CompletedMatch } from '../matches/types';
import { listSummaries, type PlayerHistory } from './playerHistory';
import {
  computeAccuracy,
  computeShotTypeStats,
  hasShotTags,
  sumShotCounts,
  sumShotsOfType,
  type ShotTotals,
  type ShotTypeStats,
} from './shotTypeStats';
import { countLost, type Rate } from './winCount';

type ShotAverage = {
  matchCount: number;
  winnersPerMatch: number;
  errorsPerMatch: number;
  accuracy: Rate;
};

export type MatchShots = {
  totals: ShotTotals;
  /** Over the player's other tagged matches, or `null` if there are none. */
  average: ShotAverage | null;
  /** Only the types that were tagged in this match. */
  shotTypes: (ShotTypeStats & { averageAccuracy: Rate })[];
};

/** Returns the shots of `match` beside the player's average, or `null` if it has no tags. */
export function computeMatchShots(
  history: PlayerHistory,
  match: CompletedMatch,
): MatchShots | null {
  if (!hasShotTags(match)) return null;
  const otherMatches = history.matches.filter(
    (other) => other.id !== match.id && hasShotTags(other),
  );
  const otherSummaries = listSummaries(otherMatches);
  const shotTypes = computeShotTypeStats([match]).filter((stats) => stats.shotCount > 0);
  return {
    totals: sumShotCounts(shotTypes),
    average: computeShotAverage(otherMatches),
    shotTypes: shotTypes.map((stats) => ({
      ...stats,
      averageAccuracy: sumShotsOfType(otherSummaries, stats.type).accuracy,
    })),
  };
}

function computeShotAverage(taggedMatches: CompletedMatch[]): ShotAverage | null {
  const matchCount = taggedMatches.length;
  if (matchCount === 0) return null;
  const accuracy = computeAccuracy(taggedMatches);
  return {
    matchCount,
    winnersPerMatch: accuracy.wonCount / matchCount,
    errorsPerMatch: countLost(accuracy) / matchCount,
    accuracy,
  };
}
