import { buildCompletedMatch } from '../../../test/builders/matches';
import {
  buildJournalEntry,
  buildProgressRecords,
  buildTrainingStreak,
} from '../../../test/builders/progress';
import { collectActiveDays, createLoggedSession } from './sessions';
import { computeStreak } from './streak';

function computeStreakOn(today, records) {
  return computeStreak(collectActiveDays(buildProgressRecords(records)), today);
}

test('counts match, training and recovery days alike', () => {
  const streak = computeStreakOn('2027-01-07', {
    matches: [buildCompletedMatch({ playedDate: '2027-01-05', result: 'none' })],
    sessions: [
      createLoggedSession('recovery', '2027-01-06'),
      createLoggedSession('training', '2027-01-07'),
    ],
  });

  expect(streak).toEqual({ dayCount: 3, longestDayCount: 3, isTodayActive: true });
});

test('counts a day with two sessions once', () => {
  const sessions = [
    createLoggedSession('training', '2027-01-07'),
    createLoggedSession('recovery', '2027-01-07'),
  ];

  expect(computeStreakOn('2027-01-07', { sessions }).dayCount).toBe(1);
});

test('does not count a journal entry as a session', () => {
  const journalEntries = [buildJournalEntry({ createdDate: '2027-01-07' })];

  expect(computeStreakOn('2027-01-07', { journalEntries }).dayCount).toBe(0);
});

test('keeps a streak whose last day is yesterday', () => {
  const streak = computeStreakOn('2027-01-07', { sessions: buildTrainingStreak(3, '2027-01-06') });

  expect(streak).toEqual({ dayCount: 3, longestDayCount: 3, isTodayActive: false });
});

test('resets after a day without a session', () => {
  const streak = computeStreakOn('2027-01-07', { sessions: buildTrainingStreak(3, '2027-01-05') });

  expect(streak).toEqual({ dayCount: 0, longestDayCount: 3, isTodayActive: false });
});

test('starts again from 1 after a gap', () => {
  const sessions = [
    ...buildTrainingStreak(3, '2027-01-05'),
    ...buildTrainingStreak(1, '2027-01-07'),
  ];

  expect(computeStreakOn('2027-01-07', { sessions }).dayCount).toBe(1);
});

test.each([
  ['the 23-hour day of 14 March', '2027-03-16'],
  ['the 25-hour day of 7 November', '2027-11-09'],
  ['the end of a year', '2027-01-02'],
  ['a leap day', '2028-03-02'],
])('continues over %s', (_boundary, today) => {
  expect(computeStreakOn(today, { sessions: buildTrainingStreak(4, today) }).dayCount).toBe(4);
});

test.each([
  ['23-hour', '2027-03-13', '2027-03-15'],
  ['25-hour', '2027-11-06', '2027-11-08'],
])('resets when the %s day is missed', (_dayLength, lastDate, today) => {
  expect(computeStreakOn(today, { sessions: buildTrainingStreak(2, lastDate) }).dayCount).toBe(0);
});

test('includes a session that travel westward has put on tomorrow', () => {
  const sessions = buildTrainingStreak(3, '2027-01-08');

  expect(computeStreakOn('2027-01-07', { sessions }).dayCount).toBe(3);
});
