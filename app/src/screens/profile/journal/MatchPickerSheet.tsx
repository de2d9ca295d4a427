import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Divider } from '../../../components/Divider';
import { TextField } from '../../../components/form/TextField';
import { ResultBadge } from '../../../components/match/ResultBadge';
import { VirtualList } from '../../../components/ScrollArea';
import { SelectionRow } from '../../../components/SelectionRow';
import { Sheet } from '../../../components/Sheet';
import { createMatchIndex, searchItems } from '../../../domain/journal/search';
import type { CompletedMatch } from '../../../domain/matches/types';
import { formatRelativeDay } from '../../../format/dates';
import { formatMatchOutcome } from '../../../format/journalLabels';
import { formatMonth } from '../../../format/progressLabels';
import { useToday } from '../../../hooks/useClock';
import { usePlayerHistory } from '../../../hooks/usePlayerHistory';
import { useTeamNames } from '../../../hooks/useTeamNames';
import { spacing } from '../../../theme/tokens';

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
    <Sheet title={TITLE} onClose={onClose} isScrollable={false}>
      <View style={styles.inset}>
        <TextField
          label="Search matches"
          placeholder="A player, a month or a year"
          value={query}
          onChangeText={setQuery}
          autoCorrect={false}
          returnKeyType="search"
        />
      </View>
      <VirtualList
        data={searchItems(index, query)}
        renderItem={({ item: match }) => (
          <MatchOption
            match={match}
            isSelected={match.id === selectedMatchId}
            onPress={() => onSelect(match.id)}
          />
        )}
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={
          <AppText color="secondaryText">No match found. Try one name, or a month.</AppText>
        }
        style={styles.list}
        contentContainerStyle={styles.inset}
      />
    </Sheet>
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

const styles = StyleSheet.create({
  inset: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
  // A constant basis keeps the search field still while the number of results changes.
  list: { flexBasis: 480 },
});
