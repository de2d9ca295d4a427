import { addMilliseconds, differenceInMilliseconds } from 'date-fns';

import type { Match } from '../domain/matches/types';
import type { Stores } from './loadStores';

/** Moves a planned match's reminders by as much as the match moves. A booking's reminders stay. */
export function moveMatchReminders(stores: Stores, match: Match, newStartAt: Date): void {
  const offsetMs = differenceInMilliseconds(newStartAt, match.startAt);
  if (match.status !== 'planned' || offsetMs === 0) return;

  for (const reminder of stores.reminder.getAll()) {
    if (reminder.matchId !== match.id || reminder.repeat !== 'none') continue;
    const fireAt = addMilliseconds(reminder.fireAt, offsetMs).toISOString();
    stores.reminder.save({ ...reminder, fireAt });
  }
}
