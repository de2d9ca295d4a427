import { buildCompletedMatch } from '../../../test/builders/matches';
import {
  buildJournalEntry,
  buildProgressRecords,
  buildTrainingStreak,
} from '../../../test/builders/progress';
import { createLoggedSession } from './sessions';
import { computeTotalXp, listXpMonths } from './xp';

test.each([
  ['win', 75],
  ['loss', 50],
  ['none', 50],
])('gives a match with the result %s %i XP', (result, expectedXp) => {
  const records = buildProgressRecords({ matches: [buildCompletedMatch({ result })] });

  expect(computeTotalXp(records)).toBe(expectedXp);
});

test.each([
  ['training', 30],
  ['recovery', 10],
])('gives a %s session %i XP', (kind, expectedXp) => {
  const records = buildProgressRecords({ sessions: [createLoggedSession(kind, '2027-01-05')] });

  expect(computeTotalXp(records)).toBe(expectedXp);
});

test('gives journal XP once for each day on which an entry was created', () => {
  const journalEntries = [
    buildJournalEntry({ id: 'entry-1', createdDate: '2027-01-04' }),
    buildJournalEntry({ id: 'entry-2', createdDate: '2027-01-05' }),
    buildJournalEntry({ id: 'entry-3', createdDate: '2027-01-05' }),
  ];

  expect(computeTotalXp(buildProgressRecords({ journalEntries }))).toBe(20);
});

test('groups the XP log by month, newest first', () => {
  const records = buildProgressRecords({ sessions: buildTrainingStreak(3, '2027-01-02') });

  expect(listXpMonths(records)).toMatchObject([
    { monthStart: '2027-01-01', events: [{ date: '2027-01-02' }, { date: '2027-01-01' }] },
    { monthStart: '2026-12-01', events: [{ date: '2026-12-31' }] },
  ]);
});
