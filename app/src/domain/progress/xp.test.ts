import { buildCompletedMatch } from '../../../test/builders/matches';
import {
  buildJournalEntry,
  buildProgressRecords,
  buildTrainingStreak,
} from '../../../test/builders/progress';
import { createLoggedSession } from './sessions';
import { listXpEvents, listXpMonths, sumXp } from './xp';

function computeTotalXp(records) {
  return sumXp(listXpEvents(buildProgressRecords(records)));
}

test.each([
  ['win', 75],
  ['loss', 50],
  ['none', 50],
])('gives a match with the result %s %i XP', (result, expectedXp) => {
  expect(computeTotalXp({ matches: [buildCompletedMatch({ result })] })).toBe(expectedXp);
});

test.each([
  ['training', 30],
  ['recovery', 10],
])('gives a %s session %i XP', (kind, expectedXp) => {
  expect(computeTotalXp({ sessions: [createLoggedSession(kind, '2027-01-05')] })).toBe(expectedXp);
});

test('gives journal XP once for each day on which an entry was created', () => {
  const journalEntries = [
    buildJournalEntry({ id: 'entry-1', createdDate: '2027-01-04' }),
    buildJournalEntry({ id: 'entry-2', createdDate: '2027-01-05' }),
    buildJournalEntry({ id: 'entry-3', createdDate: '2027-01-05' }),
  ];

  expect(computeTotalXp({ journalEntries })).toBe(20);
});

test('groups the XP log by month, newest first', () => {
  const records = buildProgressRecords({ sessions: buildTrainingStreak(3, '2027-01-02') });

  expect(listXpMonths(records)).toMatchObject([
    { monthStart: '2027-01-01', events: [{ date: '2027-01-02' }, { date: '2027-01-01' }] },
    { monthStart: '2026-12-01', events: [{ date: '2026-12-31' }] },
  ]);
});
