import type { CompletedMatch } from '../../app/src/domain/matches/types';
import type { RecordLists } from '../../app/src/storage/collections';

export function createProgressRecords(
  matches: CompletedMatch[],
  now: Date,
): Pick<RecordLists, 'session' | 'badge' | 'journalEntry'> {
  void [matches, now];
  return { session: [], badge: [], journalEntry: [] };
}
