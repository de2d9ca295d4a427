import { inRange } from 'es-toolkit';

import type { LocalDate } from '../../../domain/calendar/localDate';
import type { TrendBucket, TrendInterval } from '../../../domain/statistics/trendBuckets';

/** Three months touch up to 14 weeks, and twelve months touch 13 calendar months. */
export const WINDOW_SIZES: Record<TrendInterval, number> = { week: 14, month: 13 };

/** The first visible bucket and the selected one, by date because a filter shifts the indexes. */
export type TrendPosition = { startDate?: LocalDate; selectedDate?: LocalDate };

type TrendWindow = { startIndex: number; selectedIndex: number };

/** Resolves `position` to indexes of `buckets`. The window moves only if it lacks the selection. */
export function getTrendWindow<Bucket extends TrendBucket>(
  buckets: Bucket[],
  size: number,
  position: TrendPosition,
  hasValue: (bucket: Bucket) => boolean,
): TrendWindow {
  const startIndex = buckets.findIndex((bucket) => bucket.startDate === position.startDate);
  const index = buckets.findIndex((bucket) => bucket.startDate === position.selectedDate);
  const selectedIndex = index >= 0 ? index : findDefaultIndex(buckets, hasValue);
  if (startIndex >= 0 && inRange(selectedIndex, startIndex, startIndex + size)) {
    return { startIndex, selectedIndex };
  }
  const laterPageCount = Math.floor((buckets.length - 1 - selectedIndex) / size);
  return { startIndex: Math.max(0, buckets.length - (laterPageCount + 1) * size), selectedIndex };
}

/** Returns the index of the latest bucket with a value, else with a match, else of the last. */
function findDefaultIndex<Bucket extends TrendBucket>(
  buckets: Bucket[],
  hasValue: (bucket: Bucket) => boolean,
): number {
  const bucket =
    buckets.filter(hasValue).at(-1) ?? buckets.filter(({ matchIds }) => matchIds.length > 0).at(-1);
  return bucket ? buckets.indexOf(bucket) : buckets.length - 1;
}
