import { SHOT_TYPES, type ShotType } from '../scoring/types';
import type { MatchSummary, WinCount } from './matchSummary';
import { listPartnerRows } from './mateStats';
import { PERIOD_LENGTH_LABELS, splitByPeriod } from './period';
import { listSummaries } from './playerHistory';
import { countWins } from './results';
import { sumShotsOfType } from './shotTypeStats';
import type { StatsScope } from './statsScope';
import { subtractWinCount, sumWinCounts } from './winCount';

/** Each comparison is another chance of a false positive, so their number is bounded. */
const MAX_COMPARED_PARTNER_COUNT = 4;

export type InsightSubject =
  | { kind: 'shotChange' | 'weakestShot'; shotType: ShotType }
  | { kind: 'partner'; mateId: string }
  | { kind: 'laterSetPoints' | 'laterSetAccuracy' | 'pressureAccuracy' };

/** Two proportions that become an insight if they differ by more than chance. */
export type Comparison = {
  subject: InsightSubject;
  sample: WinCount;
  baseline: WinCount;
  titleIfHigher: string;
  titleIfLower: string;
  /** The words that follow each proportion in the sentence. */
  sampleLabel: string;
  baselineLabel: string;
};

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
  // All time has no previous period, so recent form stands in for it.
  const period = scope.period === 'allTime' ? 'last3Months' : scope.period;
  const { matches, previousMatches } =
    scope.period === 'allTime' ? splitByPeriod(scope.matches, period, scope.today) : scope;
  const summaries = listSummaries(matches);
  const previousSummaries = listSummaries(previousMatches);
  return SHOT_TYPES.map((shotType) => ({
    subject: { kind: 'shotChange', shotType },
    sample: sumShotsOfType(summaries, shotType).accuracy,
    baseline: sumShotsOfType(previousSummaries, shotType).accuracy,
    titleIfHigher: `Your ${shotType} is improving`,
    titleIfLower: `Your ${shotType} is slipping`,
    sampleLabel: `in the last ${PERIOD_LENGTH_LABELS[period]}`,
    baselineLabel: `in the ${PERIOD_LENGTH_LABELS[period]} before`,
  }));
}

function compareLaterSetPoints(summaries: MatchSummary[]): Comparison {
  const allSets = sumWinCounts(summaries, (summary) => summary.points);
  const firstSet = sumWinCounts(summaries, (summary) => summary.pointsBySet[0]);
  return {
    subject: { kind: 'laterSetPoints' },
    sample: subtractWinCount(allSets, firstSet),
    baseline: firstSet,
    titleIfHigher: 'You grow into your matches',
    titleIfLower: 'You fade after the first set',
    sampleLabel: 'of points won in later sets',
    baselineLabel: 'in the first set',
  };
}

function compareLaterSetAccuracy(summaries: MatchSummary[]): Comparison {
  const allSets = sumWinCounts(summaries, (summary) => summary.accuracy);
  const firstSet = sumWinCounts(summaries, (summary) => summary.accuracyBySet[0]);
  return {
    subject: { kind: 'laterSetAccuracy' },
    sample: subtractWinCount(allSets, firstSet),
    baseline: firstSet,
    titleIfHigher: 'Your shots sharpen after the first set',
    titleIfLower: 'Errors creep in after the first set',
    sampleLabel: 'accuracy in later sets',
    baselineLabel: 'in the first set',
  };
}

function comparePressureAccuracy(summaries: MatchSummary[]): Comparison {
  const allPoints = sumWinCounts(summaries, (summary) => summary.accuracy);
  const pressurePoints = sumWinCounts(summaries, (summary) => summary.pressureAccuracy);
  return {
    subject: { kind: 'pressureAccuracy' },
    sample: pressurePoints,
    baseline: subtractWinCount(allPoints, pressurePoints),
    titleIfHigher: 'You rise to the big points',
    titleIfLower: 'Your accuracy drops under pressure',
    sampleLabel: 'accuracy on pressure points',
    baselineLabel: 'on the rest',
  };
}

function comparePartners(scope: StatsScope): Comparison[] {
  const allPartners = countWins(scope.matches.filter((match) => match.partnerId !== null));
  return listPartnerRows(scope)
    .slice(0, MAX_COMPARED_PARTNER_COUNT)
    .map(({ mate, winRate }) => ({
      subject: { kind: 'partner', mateId: mate.id },
      sample: winRate,
      baseline: subtractWinCount(allPartners, winRate),
      titleIfHigher: `You win more with ${mate.name}`,
      titleIfLower: `Wins come harder with ${mate.name}`,
      sampleLabel: 'of matches won together',
      baselineLabel: 'with other partners',
    }));
}
