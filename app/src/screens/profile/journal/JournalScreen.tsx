import type { ReactNode } from 'react';

import { Card } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { IconButton } from '../../../components/IconButton';
import { EntryPreview } from '../../../components/journal/EntryPreview';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { VirtualList } from '../../../components/ScrollArea';
import type { TabScreenProps } from '../../../navigation/types';
import { useRecords } from '../../../stores/StoresContext';
import { EntryFilters } from './EntryFilters';
import { LinkedMatchLine } from './LinkedMatchLine';
import { useEntryFilter } from './useEntryFilter';

export function JournalScreen({ navigation }: TabScreenProps<'Journal'>): ReactNode {
  const entries = useRecords('journalEntry');
  const filter = useEntryFilter(entries);

  function openNewEntry(): void {
    navigation.navigate('JournalEditor');
    // The filter must not hide the new entry.
    filter.clearFilter();
  }

  if (entries.length === 0) {
    return (
      <Screen header={<ScreenHeader title="Journal" />}>
        <EmptyState
          icon="book-outline"
          title="Start Your Journal"
          message="Write down what worked, what to try next and the moments that decided a match."
          action={{ label: 'New Entry', onPress: openNewEntry }}
        />
      </Screen>
    );
  }
  return (
    <Screen
      isScrollable={false}
      header={
        <ScreenHeader title="Journal">
          <IconButton icon="add" label="New Entry" color="accent" onPress={openNewEntry} />
        </ScreenHeader>
      }
    >
      <VirtualList
        data={filter.matchingEntries}
        keyboardDismissMode="on-drag"
        renderItem={({ item: entry }) => (
          <Card onPress={() => navigation.navigate('JournalEditor', { entryId: entry.id })}>
            <EntryPreview entry={entry} />
            <LinkedMatchLine matchId={entry.matchId} />
          </Card>
        )}
        ListHeaderComponent={<EntryFilters filter={filter} />}
        ListEmptyComponent={
          <EmptyState
            icon="search-outline"
            title="No Entries Found"
            message="Try other words, or another tag."
            action={{ label: 'Show All Entries', onPress: filter.clearFilter }}
            actionVariant="secondary"
          />
        }
      />
    </Screen>
  );
}
