import { buildCompletedMatch, buildMatchSeries } from '../../../test/builders/matches';
import { buildProgressRecords } from '../../../test/builders/progress';
import { computeHomeFigures } from './homeFigures';
import { createLoggedSession } from './sessions';

const SUNDAY = '2027-01-10';

test('marks each day from Monday to Sunday with its most demanding session', () => {
  const records = buildProgressRecords({
    matches: [buildCompletedMatch({ playedDate: '2027-01-04' })],
    sessions: [
      createLoggedSession('training', '2027-01-04'),
      createLoggedSession('training', '2027-01-05'),
      createLoggedSession('recovery', '2027-01-05'),
      createLoggedSession('recovery', '2027-01-10'),
    ],
  });

  expect(computeHomeFigures(records, [], SUNDAY).weekDays).toEqual([
    { date: '2027-01-04', kind: 'match' },
    { date: '2027-01-05', kind: 'training' },
    { date: '2027-01-06', kind: null },
    { date: '2027-01-07', kind: null },
    { date: '2027-01-08', kind: null },
    { date: '2027-01-09', kind: null },
    { date: '2027-01-10', kind: 'recovery' },
  ]);
});

test('lists the three latest matches, newest first', () => {
  const records = buildProgressRecords({ matches: buildMatchSeries('WLWL') });

  const { recentMatches } = computeHomeFigures(records, [], SUNDAY);

  expect(recentMatches.map((match) => match.id)).toEqual(['match-4', 'match-3', 'match-2']);
});

test('takes the last badge by the date on which it was earned', () => {
  const badges = [
    { id: 'first_journal', earnedDate: '2027-01-05', isAnnounced: true },
    { id: 'first_win', earnedDate: '2026-12-01', isAnnounced: true },
  ];

  expect(computeHomeFigures(buildProgressRecords(), badges, SUNDAY).lastBadge.id).toBe(
    'first_journal',
  );
});
