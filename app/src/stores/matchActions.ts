import type { MatchLog } from '../domain/scoring/types';
import type { Stores } from './loadStores';

/** Resolves to `null` if the match has no readable log. Rejects if storage fails. */
export function readMatchLog(stores: Stores, matchId: string): Promise<MatchLog | null> {
  return stores.recordStorage.readRecord('matchLog', matchId);
}

/**
 * Removes the references first and the log last. An exit in between therefore leaves neither a
 * reference to a missing match nor a match without its points.
 */
export function deleteMatch(stores: Stores, matchId: string): void {
  for (const reminder of stores.reminder.getAll()) {
    if (reminder.matchId === matchId) stores.reminder.remove(reminder.id);
  }
  for (const entry of stores.journalEntry.getAll()) {
    if (entry.matchId === matchId) stores.journalEntry.save({ ...entry, matchId: null });
  }
  stores.matchChecklist.remove(matchId);
  stores.match.remove(matchId);
  stores.recordStorage.removeRecord('matchLog', matchId);
  stores.liveMatch.close();
}
