import type { Mate } from '../players/types';
import { SHOT_TYPES, type ShotType } from '../scoring/types';
import type { MatchSummary, WinCount } from './matchSummary';
import { listPartnerRows } from './mateStats';
import { splitByPeriod, type BoundedPeriod } from './period';
import { listSummaries } from './playerHistory';
import { countWins } from './results';
import { sumShotsOfType } from './shotTypeStats';
import type { StatsScope } from './statsScope';
import { subtractWinCount, sumWinCounts } from './winCount';

/** Each comparison is another chance of a false positive, so their number is bounded. */
const MAX_COMPARED_PARTNER_COUNT = 4;

type ComparisonSubject =
  | { kind: 'shotChange'; shotType: ShotType; period: BoundedPeriod }
  | { kind: 'partner'; mate: Mate }
  | { kind: 'laterSetPoints' | 'laterSetAccuracy' | 'pressureAccuracy' };

/** Two proportions that become an insight if they differ by more than chance. */
export type Comparison = ComparisonSubject & { sample: WinCount; baseline: WinCount };

export function listComparisons(scope: StatsScope): Comparison[] {
  const summaries = listSummaries(scope.matches);
  return [
    ...compareShotsOverTime(scope),
    compareLaterSetPoints(summaries),
    compareLaterSetAccuracy(summaries),
    comparePressureAccuracy(summaries),
    ...comparePartners(scope),
  ];
}

function compareShotsOverTime(scope: StatsScope): Comparison[] {
  // All time has no previous period, so its last 3 months are compared instead.
  const period = scope.period === 'allTime' ? 'last3Months' : scope.period;
  const { matches, previousMatches } =
    scope.period === 'allTime' ? splitByPeriod(scope.matches, period, scope.today) : scope;
  const summaries = listSummaries(matches);
  const previousSummaries = listSummaries(previousMatches);
  return SHOT_TYPES.map((shotType) => ({
    kind: 'shotChange',
    shotType,
    period,
    sample: sumShotsOfType(summaries, shotType).accuracy,
    baseline: sumShotsOfType(previousSummaries, shotType).accuracy,
  }));
}

function compareLaterSetPoints(summaries: MatchSummary[]): Comparison {
  const allSets = sumWinCounts(summaries, (summary) => summary.points);
  const firstSet = sumWinCounts(summaries, (summary) => summary.pointsBySet[0]);
  return {
    kind: 'laterSetPoints',
    sample: subtractWinCount(allSets, firstSet),
    baseline: firstSet,
  };
}

function compareLaterSetAccuracy(summaries: MatchSummary[]): Comparison {
  const allSets = sumWinCounts(summaries, (summary) => summary.accuracy);
  const firstSet = sumWinCounts(summaries, (summary) => summary.accuracyBySet[0]);
  return {
    kind: 'laterSetAccuracy',
    sample: subtractWinCount(allSets, firstSet),
    baseline: firstSet,
  };
}

function comparePressureAccuracy(summaries: MatchSummary[]): Comparison {
  const allPoints = sumWinCounts(summaries, (summary) => summary.accuracy);
  const pressurePoints = sumWinCounts(summaries, (summary) => summary.pressureAccuracy);
  return {
    kind: 'pressureAccuracy',
    sample: pressurePoints,
    baseline: subtractWinCount(allPoints, pressurePoints),
  };
}

function comparePartners(scope: StatsScope): Comparison[] {
  const allPartners = countWins(scope.matches.filter((match) => match.partnerId !== null));
  return listPartnerRows(scope)
    .slice(0, MAX_COMPARED_PARTNER_COUNT)
    .map(({ mate, winRate }) => ({
      kind: 'partner',
      mate,
      sample: winRate,
      baseline: subtractWinCount(allPartners, winRate),
    }));
}
