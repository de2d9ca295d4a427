import type { CompletedMatch } from '../matches/types';
import { SET_INDEXES } from '../scoring/score';
import type { PointCounts } from './matchSummary';
import { listSummaries } from './playerHistory';
import type { StatsScope } from './statsScope';
import { computeTrend, type Trend } from './trendBuckets';
import { sumRate, type Rate } from './winCount';

export type PointStats = Record<keyof PointCounts, Rate> & {
  /** Always three entries. */
  pointsBySet: Rate[];
  matchCount: number;
  /** The matches that the point figures cover. */
  scoredMatchCount: number;
  /** The matches that the serve, return and break point figures cover. */
  serveMatchCount: number;
};

export type PointRates = Pick<PointStats, 'points' | 'servePoints' | 'returnPoints'>;

export function hasPoints({ summary }: CompletedMatch): boolean {
  return summary !== null && summary.points.totalCount > 0;
}

/** Computes the Points tab. */
export function computePointStats({ matches }: Pick<StatsScope, 'matches'>): PointStats {
  const summaries = listSummaries(matches.filter(hasPoints));
  const rateCount = (key: keyof PointCounts): Rate => sumRate(summaries, (summary) => summary[key]);
  return {
    points: rateCount('points'),
    servePoints: rateCount('servePoints'),
    returnPoints: rateCount('returnPoints'),
    serviceGames: rateCount('serviceGames'),
    returnGames: rateCount('returnGames'),
    deuceGames: rateCount('deuceGames'),
    goldenPoints: rateCount('goldenPoints'),
    starPoints: rateCount('starPoints'),
    breakPointsEarned: rateCount('breakPointsEarned'),
    breakPointsFaced: rateCount('breakPointsFaced'),
    setPointsEarned: rateCount('setPointsEarned'),
    setPointsFaced: rateCount('setPointsFaced'),
    matchPointsEarned: rateCount('matchPointsEarned'),
    matchPointsFaced: rateCount('matchPointsFaced'),
    pointsBySet: SET_INDEXES.map((index) =>
      sumRate(summaries, (summary) => summary.pointsBySet[index]),
    ),
    matchCount: matches.length,
    scoredMatchCount: summaries.length,
    serveMatchCount: summaries.filter(
      ({ servePoints, returnPoints }) => servePoints.totalCount + returnPoints.totalCount > 0,
    ).length,
  };
}

/** Its buckets hold only the matches that have points. */
export function computePointTrend(scope: StatsScope): Trend<PointRates> {
  return computeTrend({ ...scope, matches: scope.matches.filter(hasPoints) }, (matches) => ({
    points: sumRate(matches, ({ summary }) => summary?.points),
    servePoints: sumRate(matches, ({ summary }) => summary?.servePoints),
    returnPoints: sumRate(matches, ({ summary }) => summary?.returnPoints),
  }));
}
