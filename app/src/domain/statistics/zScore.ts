import type { WinCount } from './matchSummary';

/** Below this sample size, the normal approximation behind the test does not hold. */
const MIN_TEST_SAMPLE_SIZE = 10;

/**
 * Returns the pooled two-proportion z statistic, which is positive if `sample` has the higher
 * proportion. It is 0 if either sample is too small or all cases have the same outcome.
 */
export function computeZScore(sample: WinCount, baseline: WinCount): number {
  if (Math.min(sample.totalCount, baseline.totalCount) < MIN_TEST_SAMPLE_SIZE) return 0;
  const pooled = (sample.wonCount + baseline.wonCount) / (sample.totalCount + baseline.totalCount);
  const variance = pooled * (1 - pooled) * (1 / sample.totalCount + 1 / baseline.totalCount);
  if (variance === 0) return 0;
  return computeRatioDifference(sample, baseline) / Math.sqrt(variance);
}

export function computeRatioDifference(sample: WinCount, baseline: WinCount): number {
  return sample.wonCount / sample.totalCount - baseline.wonCount / baseline.totalCount;
}
