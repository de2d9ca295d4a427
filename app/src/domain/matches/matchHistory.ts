import { groupBy, orderBy, partition } from 'es-toolkit';

import type { LocalDate } from '../calendar/localDate';
import { getPeriodStart, type Period } from '../statistics/period';
import { getMatchDate } from './lifecycle';
import { MATCH_RESULTS, type Match } from './types';

export const RESULT_FILTERS = ['all', ...MATCH_RESULTS] as const;

export type HistoryFilter = { result: (typeof RESULT_FILTERS)[number]; period: Period };

export type MatchGroups = {
  /** The live match, then the planned ones, soonest first. Empty under a result filter. */
  upcomingMatches: Match[];
  /** Planned matches whose day has passed, newest first. Empty under a result filter. */
  overdueMatches: Match[];
  /** Completed and abandoned matches by month, newest first. */
  months: { monthStart: LocalDate; matches: Match[] }[];
};

export function groupMatches(
  matches: readonly Match[],
  { result, period }: HistoryFilter,
  today: LocalDate,
): MatchGroups {
  const hasResult = (match: Match): boolean =>
    result === 'all' || (match.status === 'completed' && match.result === result);
  const [openMatches, pastMatches] = partition(
    matches.filter(hasResult),
    ({ status }) => status === 'live' || status === 'planned',
  );
  const [overdueMatches, upcomingMatches] = partition(
    openMatches,
    (match) => match.status === 'planned' && getMatchDate(match) < today,
  );

  const periodStart = period === 'allTime' ? '' : getPeriodStart(period, today);
  const datedMatches = pastMatches
    .map((match) => ({ match, date: getMatchDate(match), startAt: match.startAt }))
    .filter(({ date }) => date >= periodStart);
  const matchesByMonth = groupBy(
    orderBy(datedMatches, ['date', 'startAt'], ['desc', 'desc']),
    ({ date }) => `${date.slice(0, 'YYYY-MM'.length)}-01`,
  );

  return {
    upcomingMatches: orderBy(
      upcomingMatches,
      [({ status }) => status === 'live', 'startAt'],
      ['desc', 'asc'],
    ),
    overdueMatches: orderBy(overdueMatches, ['startAt'], ['desc']),
    months: Object.entries(matchesByMonth).map(([monthStart, entries]) => ({
      monthStart,
      matches: entries.map(({ match }) => match),
    })),
  };
}
