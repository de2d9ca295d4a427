import type { ReactNode } from 'react';

import { EmptyState } from '../../../components/EmptyState';
import type { Period } from '../../../domain/statistics/period';
import type { ScopeProps } from '../useStatsScope';
import { isFilterActive, NO_MATCH_FILTER, type MatchFilter } from './matchFilter';

type EmptyScopeProps = ScopeProps & {
  onChangePeriod: (period: Period) => void;
  onChangeFilter: (filter: MatchFilter) => void;
};

/** Shown when the player has matches, but the period and the filter select none. */
export function EmptyScope({ scope, onChangePeriod, onChangeFilter }: EmptyScopeProps): ReactNode {
  if (isFilterActive(scope.filter)) {
    return (
      <EmptyState
        icon="options-outline"
        title="No matches fit this filter"
        message="Clear the filter to see every match in this period."
        action={{ label: 'Clear Filter', onPress: () => onChangeFilter(NO_MATCH_FILTER) }}
      />
    );
  }
  return (
    <EmptyState
      icon="calendar-outline"
      title="No matches in this period"
      message="Your earlier matches are still here. Choose a longer period to see them."
      action={{ label: 'Show All Time', onPress: () => onChangePeriod('allTime') }}
    />
  );
}
