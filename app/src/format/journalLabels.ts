import type { JournalEntry } from '../domain/journal/types';

/** More than a card can show. It bounds text layout and what a screen reader speaks for a card. */
const MAX_PREVIEW_LENGTH = 200;

type EntryPreview = { heading: string; excerpt: string };

/** The heading is the entry's first line: its title or, without one, the start of its notes. */
export function formatEntryPreview({
  title,
  notes,
  tactics,
  keyMoments,
}: JournalEntry): EntryPreview {
  const [heading = '', ...otherLines] = [title, notes, tactics, keyMoments]
    .flatMap((text) => text.split('\n'))
    .filter((line) => line.trim() !== '');

  return {
    heading: heading.slice(0, MAX_PREVIEW_LENGTH),
    excerpt: otherLines.join(' ').slice(0, MAX_PREVIEW_LENGTH),
  };
}
