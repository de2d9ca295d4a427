import { range } from 'es-toolkit';

import { addLocalDays } from '../../src/domain/calendar/localDate';
import type { JournalEntry } from '../../src/domain/journal/types';
import { createLoggedSession } from '../../src/domain/progress/sessions';
import type { LoggedSession, ProgressRecords } from '../../src/domain/progress/types';
import { buildLiveMatch } from './matches';
import { buildGamePoints, buildLog } from './scoring';

export function buildJournalEntry(overrides: Partial<JournalEntry> = {}): JournalEntry {
  return {
    id: 'entry-1',
    matchId: null,
    title: 'Lobs worked',
    notes: '',
    tactics: '',
    keyMoments: '',
    tags: [],
    createdDate: '2027-01-05',
    updatedAt: '2027-01-05T20:00:00.000Z',
    ...overrides,
  };
}

/** Builds one training session on each of the `dayCount` days that end on `lastDate`. */
export function buildTrainingStreak(dayCount: number, lastDate: string): LoggedSession[] {
  return range(dayCount).map((daysAgo) =>
    createLoggedSession('training', addLocalDays(lastDate, -daysAgo)),
  );
}

export function buildProgressRecords(overrides: Partial<ProgressRecords> = {}): ProgressRecords {
  return { matches: [], sessions: [], journalEntries: [], ...overrides };
}

/** Builds the stored records of a live match that we lead 6–0, 5–0 and 40–0. */
export function buildMatchPointRecords() {
  const match = buildLiveMatch();
  const log = buildLog(`${buildGamePoints('u'.repeat(11))} uuu`);
  return { match: [match], matchLog: [{ ...log, id: match.id }] };
}
