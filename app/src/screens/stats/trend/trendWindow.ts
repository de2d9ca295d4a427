import { inRange } from 'es-toolkit';

import type { LocalDate } from '../../../domain/calendar/localDate';
import type { TrendBucket, TrendInterval } from '../../../domain/statistics/trendBuckets';

/** Three months touch up to 14 weeks, and twelve months touch 13 calendar months. */
export const WINDOW_SIZES: Record<TrendInterval, number> = { week: 14, month: 13 };

/** The first visible bucket and the selected one, by date because a filter shifts the indexes. */
export type TrendPosition = { startDate?: LocalDate; selectedDate?: LocalDate };

type TrendWindow = { startIndex: number; selectedIndex: number };

/**
 * Resolves `position` to indexes of `buckets`. The selection defaults to the latest bucket with a
 * match, and the window moves only if it does not contain the selection.
 */
export function getTrendWindow(
  buckets: TrendBucket[],
  size: number,
  position: TrendPosition,
): TrendWindow {
  const startIndex = buckets.findIndex((bucket) => bucket.startDate === position.startDate);
  const index = buckets.findIndex((bucket) => bucket.startDate === position.selectedDate);
  const selectedIndex = index >= 0 ? index : findDefaultIndex(buckets);
  if (startIndex >= 0 && inRange(selectedIndex, startIndex, startIndex + size)) {
    return { startIndex, selectedIndex };
  }
  const laterPageCount = Math.floor((buckets.length - 1 - selectedIndex) / size);
  return { startIndex: Math.max(0, buckets.length - (laterPageCount + 1) * size), selectedIndex };
}

function findDefaultIndex(buckets: TrendBucket[]): number {
  const index = buckets.map((bucket) => bucket.matchIds.length > 0).lastIndexOf(true);
  return index >= 0 ? index : buckets.length - 1;
}
