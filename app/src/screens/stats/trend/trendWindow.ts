import { clamp } from 'es-toolkit';

import type { LocalDate } from '../../../domain/calendar/localDate';
import type { TrendBucket, TrendInterval } from '../../../domain/statistics/trendBuckets';

/** Three months touch up to 14 weeks, and twelve months touch 13 calendar months. */
export const WINDOW_SIZES: Record<TrendInterval, number> = { week: 14, month: 13 };

/** Page 0 is the newest. An absent field follows the latest bucket with a match. */
export type TrendPosition = { pageIndex?: number; selectedDate?: LocalDate };

type TrendWindow<Bucket> = {
  buckets: Bucket[];
  selectedIndex: number;
  pageIndex: number;
  pageCount: number;
};

/** Returns the page of `allBuckets` at `position`. The oldest page overlaps the next to stay full. */
export function getTrendWindow<Bucket extends TrendBucket>(
  allBuckets: Bucket[],
  size: number,
  position: TrendPosition,
): TrendWindow<Bucket> {
  const pageCount = Math.ceil(allBuckets.length / size);
  const defaultPageIndex = Math.floor(
    (allBuckets.length - 1 - findDefaultIndex(allBuckets)) / size,
  );
  const pageIndex = clamp(position.pageIndex ?? defaultPageIndex, 0, pageCount - 1);
  const startIndex = Math.max(0, allBuckets.length - (pageIndex + 1) * size);
  const buckets = allBuckets.slice(startIndex, startIndex + size);
  const index = buckets.findIndex((bucket) => bucket.startDate === position.selectedDate);
  return {
    buckets,
    selectedIndex: index >= 0 ? index : findDefaultIndex(buckets),
    pageIndex,
    pageCount,
  };
}

function findDefaultIndex(buckets: TrendBucket[]): number {
  const index = buckets.map((bucket) => bucket.matchIds.length > 0).lastIndexOf(true);
  return index >= 0 ? index : buckets.length - 1;
}
