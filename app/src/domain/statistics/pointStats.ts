import type { CompletedMatch } from '../matches/types';
import { SET_INDEXES } from '../scoring/score';
import type { MatchSummary, PointCounts } from './matchSummary';
import { listSummaries } from './playerHistory';
import type { StatsScope } from './statsScope';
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

/** Returns the summaries that have at least one point. */
export function listScoredSummaries(matches: CompletedMatch[]): MatchSummary[] {
  return listSummaries(matches).filter((summary) => summary.points.totalCount > 0);
}

/** Computes the Points tab. */
export function computePointStats({ matches }: Pick<StatsScope, 'matches'>): PointStats {
  const summaries = listScoredSummaries(matches);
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
