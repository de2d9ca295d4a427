import { orderBy, uniqBy } from 'es-toolkit';

import type { ShotType } from '../scoring/types';
import { listComparisons, type Comparison } from './insightComparisons';
import type { WinCount } from './matchSummary';
import { findWeakestShot } from './shotRanking';
import { computeShotTypeStats } from './shotTypeStats';
import type { StatsScope } from './statsScope';
import { computeRatioDifference, computeZScore } from './zScore';

const MIN_Z_SCORE = 2.8;
/** Over years of points, a difference that is too small to matter also passes the z-test. */
const MIN_RATIO_DIFFERENCE = 0.03;
const MAX_INSIGHT_COUNT = 3;

/** `zScore` is positive if `sample` is above `baseline`. */
type Difference = Comparison & { zScore: number };

export type Insight = Difference | { kind: 'weakestShot'; shotType: ShotType; accuracy: WinCount };

/** Returns up to three significant differences, strongest first, or else the weakest shot. */
export function findInsights(scope: StatsScope): Insight[] {
  const differences = findDifferences(scope);
  if (differences.length > 0) return uniqBy(differences, getTopic).slice(0, MAX_INSIGHT_COUNT);

  const weakest = findWeakestShot(computeShotTypeStats(scope.matches));
  if (!weakest) return [];
  return [{ kind: 'weakestShot', shotType: weakest.type, accuracy: weakest.accuracy }];
}

function findDifferences(scope: StatsScope): Difference[] {
  const differences = listComparisons(scope)
    .map((comparison) => ({
      ...comparison,
      zScore: computeZScore(comparison.sample, comparison.baseline),
    }))
    .filter(isSignificant);
  return orderBy(differences, [({ zScore }) => Math.abs(zScore), 'zScore'], ['desc', 'desc']);
}

function isSignificant({ zScore, sample, baseline }: Difference): boolean {
  return (
    Math.abs(zScore) >= MIN_Z_SCORE &&
    Math.abs(computeRatioDifference(sample, baseline)) >= MIN_RATIO_DIFFERENCE
  );
}

/** Partners are one topic: a partner above the others implies that the others are below. */
function getTopic(comparison: Comparison): string {
  return comparison.kind === 'shotChange' ? comparison.shotType : comparison.kind;
}
