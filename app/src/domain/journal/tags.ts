import { orderBy, uniqBy } from 'es-toolkit';

import { normalizeSearchText, normalizeText } from '../normalizeText';
import type { JournalEntry } from './types';

const TAG_SEPARATOR = /[,;#\n]/;

/** Reads `Volley, net  play` and `#volley #lob` as lower-case tags, without repeats. */
export function parseTags(text: string): string[] {
  const tags = text
    .split(TAG_SEPARATOR)
    .map(normalizeText)
    .filter((tag) => tag !== '');
  return uniqBy(tags, normalizeSearchText);
}

export function joinTags(tags: string[]): string {
  return tags.join(', ');
}

/** Tags that differ only in accents are the same tag. */
export function includesTag(tags: string[], tag: string): boolean {
  return tags.map(normalizeSearchText).includes(normalizeSearchText(tag));
}

/** Returns the tags of `entries`, most used first. */
export function listUsedTags(entries: readonly JournalEntry[]): string[] {
  const usagesByKey = new Map<string, { tag: string; entryCount: number }>();
  for (const tag of entries.flatMap((entry) => entry.tags)) {
    const key = normalizeSearchText(tag);
    usagesByKey.set(key, { tag, entryCount: (usagesByKey.get(key)?.entryCount ?? 0) + 1 });
  }
  const usages = orderBy([...usagesByKey.values()], ['entryCount', 'tag'], ['desc', 'asc']);
  return usages.map(({ tag }) => tag);
}
