import { buildCompletedMatch, buildMatchSeries } from '../../../test/builders/matches';
import {
  buildJournalEntry,
  buildProgressRecords,
  buildTrainingStreak,
} from '../../../test/builders/progress';
import { buildSets } from '../../../test/builders/scoring';
import { findQualifiedBadges, listBadgeStatuses } from './badges';

const STREAK = { dayCount: 4, longestDayCount: 9, isTodayActive: true };

function findEarnedDate(code, records) {
  const badges = findQualifiedBadges(buildProgressRecords(records));
  return badges.find((badge) => badge.id === code)?.earnedDate;
}

function findStatus(code, records = {}) {
  const statuses = listBadgeStatuses(buildProgressRecords(records), [], STREAK);
  return statuses.find((status) => status.code === code);
}

test('qualifies for no badge without records', () => {
  expect(findQualifiedBadges(buildProgressRecords())).toEqual([]);
});

test('dates first_win on the earliest win, whatever the order of the records', () => {
  const matches = buildMatchSeries('LWW', { playedDate: '2027-01-05' }).reverse();

  expect(findEarnedDate('first_win', { matches })).toBe('2027-01-04');
});

test('keeps first_win locked after a loss and a match without a result', () => {
  expect(findEarnedDate('first_win', { matches: buildMatchSeries('LN') })).toBeUndefined();
});

describe.each([
  ['longest_streak', 2],
  ['streak_7', 7],
  ['streak_30', 30],
])('%s', (code, dayCount) => {
  test(`is dated on day ${dayCount} of a streak`, () => {
    const sessions = buildTrainingStreak(dayCount + 1, '2027-01-05');

    expect(findEarnedDate(code, { sessions })).toBe('2027-01-04');
  });

  test('stays locked after two streaks that are each a day short', () => {
    const sessions = [
      ...buildTrainingStreak(dayCount - 1, '2026-11-05'),
      ...buildTrainingStreak(dayCount - 1, '2027-01-05'),
    ];

    expect(findEarnedDate(code, { sessions })).toBeUndefined();
  });
});

describe.each([
  ['matches_10', 10],
  ['matches_50', 50],
])('%s', (code, matchCount) => {
  test(`is dated on match ${matchCount}`, () => {
    const matches = buildMatchSeries('L'.repeat(matchCount + 1), { playedDate: '2027-01-05' });

    expect(findEarnedDate(code, { matches })).toBe('2027-01-04');
  });

  test('stays locked one match short', () => {
    const matches = buildMatchSeries('L'.repeat(matchCount - 1));

    expect(findEarnedDate(code, { matches })).toBeUndefined();
  });
});

test('dates highest_score on the first match with a game won', () => {
  const matches = [
    buildCompletedMatch({ playedDate: '2027-01-03', result: 'loss', sets: buildSets('0-6 0-6') }),
    buildCompletedMatch({ playedDate: '2027-01-04', result: 'loss', sets: buildSets('1-6 0-6') }),
    buildCompletedMatch({ playedDate: '2027-01-05' }),
  ];

  expect(findEarnedDate('highest_score', { matches })).toBe('2027-01-04');
});

test('dates first_journal on the earliest entry', () => {
  const journalEntries = [
    buildJournalEntry({ createdDate: '2027-01-05' }),
    buildJournalEntry({ createdDate: '2026-12-24' }),
  ];

  expect(findEarnedDate('first_journal', { journalEntries })).toBe('2026-12-24');
});

test('measures a locked streak badge by the current streak', () => {
  expect(findStatus('streak_30')).toEqual({
    code: 'streak_30',
    earnedDate: null,
    currentCount: 4,
    targetCount: 30,
  });
});

test('reports the longest streak as the record of longest_streak', () => {
  expect(findStatus('longest_streak').currentCount).toBe(9);
});

test('reports the most games won in a match as the record of highest_score', () => {
  const matches = [
    buildCompletedMatch({ sets: buildSets('7-5 4-6 6-2') }),
    buildCompletedMatch({ sets: buildSets('6-3 6-4') }),
  ];

  expect(findStatus('highest_score', { matches }).currentCount).toBe(17);
});
