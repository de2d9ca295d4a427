import { useMemo, useState, type ReactNode } from 'react';

import { EmptyState } from '../../../components/EmptyState';
import { TextField } from '../../../components/form/TextField';
import { IconButton } from '../../../components/IconButton';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { VirtualList } from '../../../components/ScrollArea';
import { countMatchesByMateId, listActiveMates, searchMates } from '../../../domain/players/mates';
import { usePlayerHistory } from '../../../hooks/usePlayerHistory';
import type { TabScreenProps } from '../../../navigation/types';
import { useRecords } from '../../../stores/StoresContext';
import { MateCard } from './MateCard';

const NO_MATES_STATE = {
  icon: 'people-outline',
  title: 'No Mates Yet',
  message: 'Add the people you play with and against. Their levels sharpen your skill estimate.',
} as const;

const NO_RESULTS_STATE = {
  icon: 'search-outline',
  title: 'No Mate by That Name',
  message: 'Check the spelling, or add them now.',
} as const;

export function MatesScreen({ navigation }: TabScreenProps<'Mates'>): ReactNode {
  const mates = useRecords('mate');
  const { matches } = usePlayerHistory();
  const [query, setQuery] = useState('');
  const activeMates = useMemo(() => listActiveMates(mates), [mates]);
  const matchCounts = useMemo(() => countMatchesByMateId(matches), [matches]);
  const listedMates = searchMates(activeMates, query);
  const hasMates = activeMates.length > 0;

  function handleAdd(): void {
    navigation.navigate('MateEditor', { initialName: listedMates.length === 0 ? query : '' });
    // The search must not hide the new mate.
    setQuery('');
  }

  return (
    <Screen
      isScrollable={false}
      header={
        <ScreenHeader title="Mates">
          {listedMates.length > 0 && (
            <IconButton icon="add" label="Add Mate" color="accent" onPress={handleAdd} />
          )}
        </ScreenHeader>
      }
    >
      <VirtualList
        data={listedMates}
        keyboardDismissMode="on-drag"
        ListHeaderComponent={
          hasMates ? (
            <TextField
              label="Search mates"
              placeholder="Any part of a name"
              value={query}
              onChangeText={setQuery}
              autoCapitalize="words"
              autoCorrect={false}
              clearButtonMode="always"
              returnKeyType="search"
            />
          ) : null
        }
        ListEmptyComponent={
          <EmptyState
            {...(hasMates ? NO_RESULTS_STATE : NO_MATES_STATE)}
            action={{ label: 'Add Mate', onPress: handleAdd }}
          />
        }
        renderItem={({ item: mate }) => (
          <MateCard
            mate={mate}
            matchCount={matchCounts.get(mate.id) ?? 0}
            onEdit={() => navigation.navigate('MateEditor', { mateId: mate.id })}
            onOpenStatistics={() => navigation.navigate('MateDetail', { mateId: mate.id })}
          />
        )}
      />
    </Screen>
  );
}
