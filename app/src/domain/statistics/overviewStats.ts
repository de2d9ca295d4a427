import type { CompletedMatch } from '../matches/types';
import { computeSkillHistory } from '../skill/skillHistory';
import { getSkillLevel, type SkillLevel } from '../skill/skillLevel';
import { findInsights, type Insight } from './insights';
import { hasPoints } from './pointStats';
import { computeRecords, type PersonalRecords } from './records';
import {
  computeWinRate,
  countCurrentWinStreak,
  countGamesWon,
  listLatestResults,
  type LatestResult,
} from './results';
import { computeAccuracy } from './shotTypeStats';
import type { StatsScope } from './statsScope';
import { computeTrend, type Trend } from './trendBuckets';
import { computeWinBreakdown, type WinBreakdown } from './winBreakdown';
import { sumRate, toRate, type Rate } from './winCount';

/** The headline figures of a period, a week or a month. */
export type PeriodTotals = {
  /** Includes matches without a result. */
  matchCount: number;
  winRate: Rate;
  accuracy: Rate;
  gamesWon: Rate;
  pointsWon: Rate;
};

export type OverviewStats = {
  totals: PeriodTotals;
  /** Every ratio is `null` for all time. */
  previousTotals: PeriodTotals;
  /** The matches that `totals.pointsWon` covers. */
  scoredMatchCount: number;
  latestResults: LatestResult[];
  currentWinStreak: number;
  /** From all matches whatever the filter. Its change is over the period. */
  skill: SkillLevel;
  trend: Trend<PeriodTotals>;
  insights: Insight[];
  winBreakdown: WinBreakdown;
  records: PersonalRecords;
};

/** Computes the Overview tab. */
export function computeOverviewStats(scope: StatsScope): OverviewStats {
  const { matches, history } = scope;
  return {
    totals: computePeriodTotals(matches),
    previousTotals: computePeriodTotals(scope.previousMatches),
    scoredMatchCount: matches.filter(hasPoints).length,
    latestResults: listLatestResults(matches),
    currentWinStreak: countCurrentWinStreak(matches),
    skill: getSkillLevel(computeSkillHistory(history), history.matches.length, scope.startDate),
    trend: computeTrend(scope, computePeriodTotals),
    insights: findInsights(scope),
    winBreakdown: computeWinBreakdown(matches),
    records: computeRecords(matches),
  };
}

function computePeriodTotals(matches: CompletedMatch[]): PeriodTotals {
  return {
    matchCount: matches.length,
    winRate: computeWinRate(matches),
    accuracy: computeAccuracy(matches),
    gamesWon: toRate(countGamesWon(matches)),
    pointsWon: sumRate(matches, (match) => match.summary?.points),
  };
}
