import { orderBy, uniqBy } from 'es-toolkit';

import { listComparisons, type Comparison, type InsightSubject } from './insightComparisons';
import type { WinCount } from './matchSummary';
import { SHOT_ADVICE } from './shotAdvice';
import { rankShotTypes, sortByAccuracy } from './shotRanking';
import { computeShotTypeStats } from './shotTypeStats';
import type { StatsScope } from './statsScope';
import { computeZScore } from './zScore';

const MIN_Z_SCORE = 2.8;
const MAX_INSIGHT_COUNT = 3;
const COUNT_FORMAT = new Intl.NumberFormat('en-GB');

export type Insight = InsightSubject & { isPositive: boolean; title: string; text: string };

/**
 * Returns up to three significant differences, strongest first. Without any, returns the weakest
 * shot with its drill, or nothing if no shot type has an accuracy.
 */
export function findInsights(scope: StatsScope): Insight[] {
  const differences = listComparisons(scope)
    .map((comparison) => ({
      comparison,
      zScore: computeZScore(comparison.sample, comparison.baseline),
    }))
    .filter(({ zScore }) => Math.abs(zScore) >= MIN_Z_SCORE);
  if (differences.length === 0) return describeWeakestShot(scope);

  const insights = orderBy(
    differences,
    [({ zScore }) => Math.abs(zScore), 'zScore'],
    ['desc', 'desc'],
  ).map(({ comparison, zScore }) => describeDifference(comparison, zScore > 0));
  return uniqBy(insights, getTopic).slice(0, MAX_INSIGHT_COUNT);
}

/** Partners are one topic: a partner above the others implies that the others are below. */
function getTopic(insight: Insight): string {
  return insight.kind === 'shotChange' ? insight.shotType : insight.kind;
}

function describeDifference(comparison: Comparison, isHigher: boolean): Insight {
  const sampleText = `${formatProportion(comparison.sample)} ${comparison.sampleLabel}`;
  const baselineText = `${formatProportion(comparison.baseline)} ${comparison.baselineLabel}`;
  return {
    ...comparison.subject,
    isPositive: isHigher,
    title: isHigher ? comparison.titleIfHigher : comparison.titleIfLower,
    text: `${sampleText}, ${isHigher ? 'up' : 'down'} from ${baselineText}.`,
  };
}

function describeWeakestShot({ matches }: StatsScope): Insight[] {
  const shotTypes = computeShotTypeStats(matches);
  const weakest = rankShotTypes(shotTypes).weaknesses[0] ?? sortByAccuracy(shotTypes, 'asc')[0];
  if (!weakest) return [];
  return [
    {
      kind: 'weakestShot',
      shotType: weakest.type,
      isPositive: false,
      title: `Work on your ${weakest.type}`,
      text: `Its accuracy is ${formatProportion(weakest.accuracy)}. ${SHOT_ADVICE[weakest.type].drill}`,
    },
  ];
}

function formatProportion({ wonCount, totalCount }: WinCount): string {
  const percent = Math.round((100 * wonCount) / totalCount);
  return `${percent}% (${COUNT_FORMAT.format(wonCount)} of ${COUNT_FORMAT.format(totalCount)})`;
}
