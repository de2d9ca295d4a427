import { useMemo, useState } from 'react';

import { createEntryIndex, searchItems } from '../../../domain/journal/search';
import { includesTag, listUsedTags } from '../../../domain/journal/tags';
import type { JournalEntry } from '../../../domain/journal/types';
import { usePlayerHistory } from '../../../hooks/usePlayerHistory';

export type EntryFilter = {
  query: string;
  tags: string[];
  selectedTag: string | null;
  /** Newest first. */
  matchingEntries: JournalEntry[];
  setQuery: (query: string) => void;
  selectTag: (tag: string | null) => void;
  clearFilter: () => void;
};

export function useEntryFilter(entries: readonly JournalEntry[]): EntryFilter {
  const history = usePlayerHistory();
  const [query, setQuery] = useState('');
  const [pressedTag, setPressedTag] = useState<string | null>(null);
  const tags = useMemo(() => listUsedTags(entries), [entries]);
  const index = useMemo(() => createEntryIndex(entries, history), [entries, history]);
  // The pressed tag stops existing when its last entry is edited or deleted.
  const selectedTag = tags.find((tag) => tag === pressedTag) ?? null;

  return {
    query,
    tags,
    selectedTag,
    matchingEntries: searchItems(index, query).filter(
      (entry) => selectedTag === null || includesTag(entry.tags, selectedTag),
    ),
    setQuery,
    selectTag: setPressedTag,
    clearFilter() {
      setQuery('');
      setPressedTag(null);
    },
  };
}
