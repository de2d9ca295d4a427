import { orderBy } from 'es-toolkit';

import type { JournalEntry } from './types';

export function sortNewestFirst(entries: readonly JournalEntry[]): JournalEntry[] {
  return orderBy(entries, ['createdDate', 'updatedAt'], ['desc', 'desc']);
}

export function getEntryText({ title, notes, tactics, keyMoments, tags }: JournalEntry): string {
  return [title, notes, tactics, keyMoments, ...tags].join('\n');
}
