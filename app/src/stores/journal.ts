import { toLocalDate } from '../domain/calendar/localDate';
import type { EntryContent } from '../domain/journal/entryForm';
import { XP_POINTS } from '../domain/progress/xp';
import type { Stores } from './loadStores';

/** An edit keeps `createdDate`, by which journal XP is counted, so it gains no XP. */
export function saveJournalEntry(
  stores: Stores,
  id: string,
  content: EntryContent,
  now: Date,
): { gainedXp: number } {
  const createdDate = stores.journalEntry.getById(id)?.createdDate ?? toLocalDate(now);
  const isDayRewarded = stores.journalEntry
    .getAll()
    .some((entry) => entry.createdDate === createdDate);
  // The match can be opened from the editor and deleted there before the entry is saved.
  const match = content.matchId === null ? undefined : stores.match.getById(content.matchId);

  stores.journalEntry.save({
    ...content,
    id,
    matchId: match?.id ?? null,
    createdDate,
    updatedAt: now.toISOString(),
  });
  return { gainedXp: isDayRewarded ? 0 : XP_POINTS.journal };
}
