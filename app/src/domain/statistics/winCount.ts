import type { WinCount } from './matchSummary';

/** The cases that a percentage in a breakdown needs. */
export const MIN_SAMPLE_SIZE = 5;

export type Rate = WinCount & {
  /** From 0 to 1, or `null` while the sample is too small. */
  ratio: number | null;
  /** The cases still needed before `ratio` has a value. */
  missingCount: number;
};

export function toRate({ wonCount, totalCount }: WinCount, minSampleSize = MIN_SAMPLE_SIZE): Rate {
  const missingCount = Math.max(0, minSampleSize - totalCount);
  return {
    wonCount,
    totalCount,
    ratio: missingCount > 0 ? null : wonCount / totalCount,
    missingCount,
  };
}

export function createWinCount(): WinCount {
  return { wonCount: 0, totalCount: 0 };
}

/** Adds one case to `count`, in place. */
export function recordCase(count: WinCount, isWon: boolean): void {
  count.totalCount += 1;
  if (isWon) count.wonCount += 1;
}

/** Sums the count that `getCount` returns for each item, skipping items that have none. */
export function sumWinCounts<Item>(
  items: readonly Item[],
  getCount: (item: Item) => WinCount | undefined,
): WinCount {
  let wonCount = 0;
  let totalCount = 0;
  for (const item of items) {
    const count = getCount(item);
    if (!count) continue;
    wonCount += count.wonCount;
    totalCount += count.totalCount;
  }
  return { wonCount, totalCount };
}

export function sumRate<Item>(
  items: readonly Item[],
  getCount: (item: Item) => WinCount | undefined,
): Rate {
  return toRate(sumWinCounts(items, getCount));
}

export function countLost({ wonCount, totalCount }: WinCount): number {
  return totalCount - wonCount;
}

export function subtractWinCount(whole: WinCount, part: WinCount): WinCount {
  return {
    wonCount: whole.wonCount - part.wonCount,
    totalCount: whole.totalCount - part.totalCount,
  };
}
