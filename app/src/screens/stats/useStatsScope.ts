import { useMemo } from 'react';

import {
  createStatsScope,
  type StatsFilter,
  type StatsScope,
} from '../../domain/statistics/statsScope';
import { useToday } from '../../hooks/useClock';
import { usePlayerHistory } from '../../hooks/usePlayerHistory';

/** `filter` is passed on to detail screens, so that they show the same matches. */
export type FilteredScope = StatsScope & { filter: StatsFilter };

export type ScopeProps = { scope: FilteredScope };

export function useStatsScope({ period, matchType, partnerId }: StatsFilter): FilteredScope {
  const history = usePlayerHistory();
  const today = useToday();

  return useMemo(() => {
    const filter = { period, matchType, partnerId };
    return { ...createStatsScope(history, filter, today), filter };
  }, [history, period, matchType, partnerId, today]);
}
