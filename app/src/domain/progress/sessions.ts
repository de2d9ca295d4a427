import type { LocalDate } from '../calendar/localDate';
import type { LoggedSession, LoggedSessionKind, ProgressRecords, SessionKind } from './types';

/** Each day that has a session, with the most demanding kind of that day. */
export type ActiveDays = ReadonlyMap<LocalDate, SessionKind>;

/** The id follows from the date and kind, so a day cannot hold a kind twice, even after an import. */
export function createLoggedSession(kind: LoggedSessionKind, date: LocalDate): LoggedSession {
  return { id: `${date}-${kind}`, kind, date };
}

export function collectActiveDays({ matches, sessions }: ProgressRecords): ActiveDays {
  const activeDays = new Map<LocalDate, SessionKind>();
  for (const { date, kind } of sessions) {
    if (activeDays.get(date) !== 'training') activeDays.set(date, kind);
  }
  for (const { playedDate } of matches) activeDays.set(playedDate, 'match');
  return activeDays;
}
