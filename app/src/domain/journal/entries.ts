import { orderBy } from 'es-toolkit';

import type { JournalEntry } from './types';

export function sortNewestFirst(entries: readonly JournalEntry[]): JournalEntry[] {
  return orderBy(entries, ['createdDate', 'updatedAt'], ['desc', 'desc']);
}
