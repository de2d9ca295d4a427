import { addMilliseconds, differenceInMilliseconds, startOfMinute } from 'date-fns';

import type { Match } from '../domain/matches/types';
import { isActive } from '../domain/reminders/reminderLists';
import type { Stores } from './loadStores';

/** Moves a planned match's reminders by as much as the match moves. A booking's reminders stay. */
export function moveMatchReminders(stores: Stores, match: Match, newStartAt: Date): void {
  const offsetMs = differenceInMilliseconds(
    startOfMinute(newStartAt),
    startOfMinute(match.startAt),
  );
  if (match.status !== 'planned' || offsetMs === 0) return;

  for (const reminder of stores.reminder.getAll()) {
    if (reminder.matchId !== match.id || reminder.repeat !== 'none') continue;
    const fireAt = addMilliseconds(reminder.fireAt, offsetMs).toISOString();
    stores.reminder.save({ ...reminder, fireAt });
  }
}

/**
 * Removes the reminders that have yet to notify of a match that is over. A live match keeps its
 * reminder, since it can become planned again.
 */
export function removeEndedMatchReminders(stores: Stores, now: Date): void {
  for (const reminder of stores.reminder.getAll()) {
    const match = reminder.matchId === null ? undefined : stores.match.getById(reminder.matchId);
    const hasEnded = match?.status === 'completed' || match?.status === 'abandoned';
    if (hasEnded && isActive(reminder, now)) stores.reminder.remove(reminder.id);
  }
}
