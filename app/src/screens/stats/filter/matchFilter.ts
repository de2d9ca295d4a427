import type { StatsFilter } from '../../../domain/statistics/statsScope';

/** The part of the filter that the sheet edits. Unlike the period, it is not stored. */
export type MatchFilter = Omit<StatsFilter, 'period'>;

export const NO_MATCH_FILTER: MatchFilter = { matchType: null, partnerId: null };

export function isFilterActive({ matchType, partnerId }: MatchFilter): boolean {
  return matchType !== null || partnerId !== null;
}
