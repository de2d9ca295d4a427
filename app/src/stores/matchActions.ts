import { applyFormatLock, getFormatLock, type FormatLock } from '../domain/matches/formatLock';
import {
  applyChosenResult,
  applyEnteredResult,
  editMatch,
  type EnteredResult,
  type MatchChanges,
} from '../domain/matches/matchEditing';
import type { MatchForm } from '../domain/matches/matchForm';
import type { Match } from '../domain/matches/types';
import type { MatchLog } from '../domain/scoring/types';
import type { Stores } from './loadStores';
import { moveMatchReminders } from './reminders';

/** Resolves to `null` if the match has no readable log. Rejects if storage fails. */
export function readMatchLog(stores: Stores, matchId: string): Promise<MatchLog | null> {
  return stores.recordStorage.readRecord('matchLog', matchId);
}

/** A live match that is not open has an unread log, which is taken to have points. */
export function readFormatLock(stores: Stores, match: Match): FormatLock {
  const { matchId, log } = stores.liveMatch.getState();
  return getFormatLock(match, matchId !== match.id || log.points.length > 0);
}

/** Creates or edits a match. New mates are written first, so that it never names a missing one. */
export function saveMatch(stores: Stores, matchId: string, form: MatchForm, now: Date): void {
  const { partner, firstOpponent, secondOpponent, startAt, result, ...details } = form;
  for (const mate of [partner, firstOpponent, secondOpponent]) {
    if (mate && !stores.mate.getById(mate.id)) stores.mate.save(mate);
  }

  const changes: MatchChanges = {
    ...details,
    startAt: startAt.toISOString(),
    partnerId: partner?.id ?? null,
    opponentIds: [firstOpponent.id, secondOpponent.id],
  };
  const match = stores.match.getById(matchId);
  if (!match) {
    stores.match.save({ ...changes, id: matchId, status: 'planned', createdAt: now.toISOString() });
    return;
  }
  // The first point can be scored while the editor is open.
  const format = applyFormatLock(match.format, changes.format, readFormatLock(stores, match));
  const editedMatch = editMatch(match, { ...changes, format }, stores.mate.getAll());
  stores.match.save(applyChosenResult(editedMatch, result));
  moveMatchReminders(stores, match, startAt);
}

export function saveResult(stores: Stores, match: Match, enteredResult: EnteredResult): void {
  stores.match.save(applyEnteredResult(match, enteredResult, stores.mate.getAll()));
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
