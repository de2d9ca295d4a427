import { computeShotPatterns, type ShotPatterns } from './shotPatterns';
import { rankShotTypes, type ShotRanking } from './shotRanking';
import {
  computeAccuracy,
  computeShotTypeStats,
  hasShotTags,
  sumShotCounts,
  type ShotTotals,
  type ShotTypeStats,
} from './shotTypeStats';
import type { StatsScope } from './statsScope';
import type { Rate } from './winCount';

export type ShotStats = ShotRanking & {
  taggedMatchCount: number;
  totals: ShotTotals;
  previousAccuracy: Rate;
  /** Every type, in the order of `SHOT_TYPES`. */
  shotTypes: ShotTypeStats[];
  /** The same for the previous period, or `null` if no type has an accuracy there. */
  previousShotTypes: ShotTypeStats[] | null;
  patterns: ShotPatterns;
};

/** Computes the Shots tab. */
export function computeShotStats({ matches, previousMatches }: StatsScope): ShotStats {
  const shotTypes = computeShotTypeStats(matches);
  const previousShotTypes = computeShotTypeStats(previousMatches);
  const hasPreviousAccuracy = previousShotTypes.some((stats) => stats.accuracy.ratio !== null);
  return {
    taggedMatchCount: matches.filter(hasShotTags).length,
    totals: sumShotCounts(shotTypes),
    previousAccuracy: computeAccuracy(previousMatches),
    shotTypes,
    previousShotTypes: hasPreviousAccuracy ? previousShotTypes : null,
    patterns: computeShotPatterns(matches),
    ...rankShotTypes(shotTypes),
  };
}
