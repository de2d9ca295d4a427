import type { LocalDate } from '../calendar/localDate';
import type { CompletedMatch, MatchType } from '../matches/types';
import { splitByPeriod, type Period } from './period';
import type { PlayerHistory } from './playerHistory';

/** A `null` field accepts every match. */
export type StatsFilter = { period: Period; matchType: MatchType | null; partnerId: string | null };

export const DEFAULT_STATS_FILTER: StatsFilter = {
  period: 'allTime',
  matchType: null,
  partnerId: null,
};

/** The matches that a filter selects, shared by the four Stats tabs. */
export type StatsScope = {
  history: PlayerHistory;
  period: Period;
  today: LocalDate;
  /** `null` for all time. */
  startDate: LocalDate | null;
  /** Oldest first. */
  matches: CompletedMatch[];
  /** Empty for all time, so that every comparison with it has no value. */
  previousMatches: CompletedMatch[];
};

export function createStatsScope(
  history: PlayerHistory,
  { period, matchType, partnerId }: StatsFilter,
  today: LocalDate,
): StatsScope {
  const matches = history.matches.filter(
    (match) =>
      (matchType === null || match.type === matchType) &&
      (partnerId === null || match.partnerId === partnerId),
  );
  if (period === 'allTime') {
    return { history, period, today, startDate: null, matches, previousMatches: [] };
  }
  return { history, period, today, ...splitByPeriod(matches, period, today) };
}
