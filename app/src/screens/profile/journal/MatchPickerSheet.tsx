import { useMemo, useState, type ReactNode } from 'react';

import { AppText } from '../../../components/AppText';
import { ResultBadge } from '../../../components/match/ResultBadge';
import { SearchSheet } from '../../../components/SearchSheet';
import { SelectionRow } from '../../../components/SelectionRow';
import { Sheet } from '../../../components/Sheet';
import { createMatchIndex, searchItems } from '../../../domain/journal/search';
import type { CompletedMatch } from '../../../domain/matches/types';
import { formatMonth, formatRelativeDay } from '../../../format/dates';
import { formatMatchOutcome } from '../../../format/journalLabels';
import { useToday } from '../../../hooks/useClock';
import { usePlayerHistory } from '../../../hooks/usePlayerHistory';
import { useTeamNames } from '../../../hooks/useTeamNames';

const TITLE = 'Link a Match';

type MatchPickerSheetProps = {
  selectedMatchId: string | null;
  onSelect: (matchId: string) => void;
  onClose: () => void;
};

export function MatchPickerSheet({
  selectedMatchId,
  onSelect,
  onClose,
}: MatchPickerSheetProps): ReactNode {
  const history = usePlayerHistory();
  const index = useMemo(() => createMatchIndex(history, formatMonth), [history]);
  const [query, setQuery] = useState('');

  if (history.matches.length === 0) {
    return (
      <Sheet title={TITLE} onClose={onClose}>
        <AppText color="secondaryText">
          You have no completed matches yet. Save the entry now, and link it after you play.
        </AppText>
      </Sheet>
    );
  }
  return (
    <SearchSheet
      title={TITLE}
      onClose={onClose}
      searchField={{
        label: 'Search matches',
        placeholder: 'A player, a month or a year',
        value: query,
        onChangeText: setQuery,
      }}
      data={searchItems(index, query)}
      renderItem={({ item: match }) => (
        <MatchOption
          match={match}
          isSelected={match.id === selectedMatchId}
          onPress={() => onSelect(match.id)}
        />
      )}
      ListEmptyComponent={
        <AppText color="secondaryText">No match found. Try one name, or a month.</AppText>
      }
    />
  );
}

type MatchOptionProps = { match: CompletedMatch; isSelected: boolean; onPress: () => void };

function MatchOption({ match, ...selectionProps }: MatchOptionProps): ReactNode {
  const today = useToday();
  const names = useTeamNames(match);

  return (
    <SelectionRow
      role="radio"
      leading={<ResultBadge result={match.result} />}
      title={names.them}
      subtitle={`${formatRelativeDay(match.playedDate, today)} · ${formatMatchOutcome(match)}`}
      {...selectionProps}
    />
  );
}
