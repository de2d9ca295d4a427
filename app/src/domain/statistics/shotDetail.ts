import type { CompletedMatch } from '../matches/types';
import type { ShotType } from '../scoring/types';
import { listSummaries } from './playerHistory';
import { SHOT_ADVICE, type ShotAdvice } from './shotAdvice';
import { sumShotsOfType, type ShotTotals } from './shotTypeStats';
import type { StatsScope } from './statsScope';
import { computeTrend, type Trend } from './trendBuckets';
import type { Rate } from './winCount';

export type ShotDetail = {
  totals: ShotTotals;
  previousAccuracy: Rate;
  trend: Trend<{ accuracy: Rate }>;
  /** The matches in which the shot was tagged, newest first. */
  matches: { match: CompletedMatch; totals: ShotTotals }[];
  advice: ShotAdvice;
};

export function computeShotDetail(scope: StatsScope, type: ShotType): ShotDetail {
  const sumShots = (matches: CompletedMatch[]): ShotTotals =>
    sumShotsOfType(listSummaries(matches), type);
  const taggedMatches = scope.matches.filter((match) =>
    match.summary?.shotsByType.some((counts) => counts.type === type),
  );
  return {
    totals: sumShots(taggedMatches),
    previousAccuracy: sumShots(scope.previousMatches).accuracy,
    trend: computeTrend({ ...scope, matches: taggedMatches }, (matches) => ({
      accuracy: sumShots(matches).accuracy,
    })),
    matches: taggedMatches.map((match) => ({ match, totals: sumShots([match]) })).reverse(),
    advice: SHOT_ADVICE[type],
  };
}
