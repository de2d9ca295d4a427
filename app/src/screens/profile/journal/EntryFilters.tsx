import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Chip } from '../../../components/Chip';
import { TextField } from '../../../components/form/TextField';
import { Column } from '../../../components/Layout';
import { ScrollArea } from '../../../components/ScrollArea';
import { spacing } from '../../../theme/tokens';
import type { EntryFilter } from './useEntryFilter';

export function EntryFilters({ filter }: { filter: EntryFilter }): ReactNode {
  return (
    <Column>
      <TextField
        label="Search entries"
        placeholder="A shot, a name or any word"
        value={filter.query}
        onChangeText={filter.setQuery}
        autoCapitalize="none"
        autoCorrect={false}
        clearButtonMode="while-editing"
        returnKeyType="search"
      />
      {filter.tags.length > 0 && (
        <ScrollArea
          horizontal
          role="radiogroup"
          aria-label="Filter by tag"
          showsHorizontalScrollIndicator={false}
          style={styles.tagStrip}
          contentContainerStyle={styles.tags}
        >
          {[null, ...filter.tags].map((tag) => (
            <Chip
              key={tag ?? ''}
              role="radio"
              label={tag ?? 'All'}
              isSelected={tag === filter.selectedTag}
              onPress={() => filter.selectTag(tag)}
            />
          ))}
        </ScrollArea>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  tagStrip: { marginHorizontal: -spacing.md, marginBottom: -spacing.xs },
  tags: { gap: spacing.sm, paddingHorizontal: spacing.md },
});
