import { capitalize } from 'es-toolkit';

import type { JournalEntry } from '../domain/journal/types';
import type { Match } from '../domain/matches/types';
import { formatMatchScore } from '../domain/scoring/scoreText';
import { RESULT_LABELS } from './matchLabels';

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

/** `Won 6–3 6–4`, or the status of a match that is not completed. */
export function formatMatchOutcome(match: Match): string {
  if (match.status !== 'completed') return capitalize(match.status);
  return `${RESULT_LABELS[match.result]} ${formatMatchScore(match)}`.trim();
}
