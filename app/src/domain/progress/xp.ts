import { groupBy, sortBy, sumBy, uniqBy } from 'es-toolkit';

import type { LocalDate } from '../calendar/localDate';
import type { CompletedMatch } from '../matches/types';
import { getMonthStart } from './monthGrid';
import type { LoggedSession, LoggedSessionKind, ProgressRecords } from './types';

export const XP_POINTS = { match: 50, win: 25, training: 30, recovery: 10, journal: 10 };

/** `id` is that of the record that earned the points. */
export type XpEvent = { id: string; date: LocalDate; points: number } & (
  { source: 'match'; match: CompletedMatch } | { source: LoggedSessionKind } | { source: 'journal' }
);

export type XpMonth = { monthStart: LocalDate; events: XpEvent[] };

export function getMatchXp({ result }: CompletedMatch): number {
  return XP_POINTS.match + (result === 'win' ? XP_POINTS.win : 0);
}

export function createSessionEvent({ id, date, kind }: LoggedSession): XpEvent {
  return { id, date, source: kind, points: XP_POINTS[kind] };
}

/** Returns everything that earned XP, oldest first. */
export function listXpEvents(records: ProgressRecords): XpEvent[] {
  return sortBy(createXpEvents(records), ['date']);
}

export function computeTotalXp(records: ProgressRecords): number {
  return sumXp(createXpEvents(records));
}

function createXpEvents({ matches, sessions, journalEntries }: ProgressRecords): XpEvent[] {
  const matchEvents = matches.map((match): XpEvent => ({
    id: match.id,
    date: match.playedDate,
    source: 'match',
    points: getMatchXp(match),
    match,
  }));
  const journalEvents = uniqBy(journalEntries, (entry) => entry.createdDate).map(
    ({ id, createdDate }): XpEvent => ({
      id,
      date: createdDate,
      source: 'journal',
      points: XP_POINTS.journal,
    }),
  );
  return [...matchEvents, ...sessions.map(createSessionEvent), ...journalEvents];
}

export function sumXp(events: XpEvent[]): number {
  return sumBy(events, (event) => event.points);
}

/** Returns the months and their events, newest first. */
export function listXpMonths(records: ProgressRecords): XpMonth[] {
  const eventsByMonth = groupBy(listXpEvents(records).reverse(), ({ date }) => getMonthStart(date));
  return Object.entries(eventsByMonth).map(([monthStart, events]) => ({ monthStart, events }));
}
