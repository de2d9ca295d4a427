import { useMemo, useState, type ReactElement, type ReactNode } from 'react';

import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { MatchCard } from '../../components/match/MatchCard';
import { createOptions } from '../../components/option';
import { Screen } from '../../components/Screen';
import { LargeHeader } from '../../components/ScreenHeader';
import { VirtualList } from '../../components/ScrollArea';
import { SectionHeading } from '../../components/SectionHeading';
import { SegmentedControl } from '../../components/SegmentedControl';
import { PeriodButton } from '../../components/stats/PeriodButton';
import {
  groupMatches,
  RESULT_FILTERS,
  type HistoryFilter,
  type MatchGroups,
} from '../../domain/matches/matchHistory';
import type { Match } from '../../domain/matches/types';
import { formatMonth } from '../../format/dates';
import { RESULT_LABELS } from '../../format/matchLabels';
import { useToday } from '../../hooks/useClock';
import { useMatchHistory } from '../../hooks/useMatchHistory';
import { useTabNavigation } from '../../navigation/types';

const NO_FILTER: HistoryFilter = { result: 'all', period: 'allTime' };
const RESULT_OPTIONS = createOptions(RESULT_FILTERS, { ...RESULT_LABELS, all: 'All' });

/** A string is a heading. */
type HistoryRow = Match | string;

export function HistoryScreen(): ReactNode {
  const navigation = useTabNavigation();
  const matches = useMatchHistory();
  const today = useToday();
  const [filter, setFilter] = useState(NO_FILTER);
  const rows = useMemo(
    () => toRows(groupMatches(matches, filter, today)),
    [matches, filter, today],
  );
  const newMatchAction = { label: 'New Match', onPress: () => navigation.navigate('MatchEditor') };

  if (matches.length === 0) {
    return (
      <Screen header={<LargeHeader title="Matches" />}>
        <EmptyState
          icon="tennisball-outline"
          title="No Matches Yet"
          message="Score a match point by point on court, or enter its result afterwards."
          action={newMatchAction}
        />
      </Screen>
    );
  }

  return (
    <Screen
      isScrollable={false}
      header={
        <LargeHeader title="Matches">
          <PeriodButton
            period={filter.period}
            onChange={(period) => setFilter({ ...filter, period })}
          />
          <IconButton icon="add-circle" size={32} color="accent" {...newMatchAction} />
        </LargeHeader>
      }
    >
      <VirtualList
        data={rows}
        keyExtractor={(row) => (typeof row === 'string' ? row : row.id)}
        renderItem={renderRow}
        ListHeaderComponent={
          <SegmentedControl
            label="Result"
            options={RESULT_OPTIONS}
            value={filter.result}
            onChange={(result) => setFilter({ ...filter, result })}
          />
        }
        ListEmptyComponent={
          <EmptyState
            icon="funnel-outline"
            title="No Matches Found"
            message="None of your matches fits this result and period."
            action={{ label: 'Show All Matches', onPress: () => setFilter(NO_FILTER) }}
            actionVariant="secondary"
          />
        }
      />
    </Screen>
  );
}

function toRows({ upcomingMatches, overdueMatches, months }: MatchGroups): HistoryRow[] {
  const sections = [
    { title: 'Upcoming', matches: upcomingMatches },
    { title: 'Awaiting Result', matches: overdueMatches },
    ...months.map(({ monthStart, matches }) => ({ title: formatMonth(monthStart), matches })),
  ];
  return sections.flatMap(({ title, matches }) => (matches.length > 0 ? [title, ...matches] : []));
}

function renderRow({ item }: { item: HistoryRow }): ReactElement {
  return typeof item === 'string' ? <SectionHeading title={item} /> : <MatchCard match={item} />;
}
