import {
  buildCompletedMatch,
  buildLiveMatch,
  buildPlannedMatch,
} from '../../../test/builders/matches';
import { buildScope } from '../../../test/builders/statistics';
import { getPeriodStart } from './period';

const datedMatches = ['2026-11-08', '2026-11-09', '2026-12-08', '2026-12-09', '2027-01-07'].map(
  (playedDate) => buildCompletedMatch({ id: playedDate, playedDate }),
);

function listIds(matches: { id: string }[]) {
  return matches.map((match) => match.id);
}

test('counts completed matches only', () => {
  const abandonedMatch = { ...buildCompletedMatch(), status: 'abandoned' as const };

  expect(buildScope([buildPlannedMatch(), buildLiveMatch(), abandonedMatch]).matches).toEqual([]);
});

test('orders matches by start, then by id', () => {
  const matches = [
    buildCompletedMatch({ id: 'b' }),
    buildCompletedMatch({ id: 'a' }),
    buildCompletedMatch({ id: 'c', playedDate: '2026-01-01' }),
  ];

  expect(listIds(buildScope(matches).matches)).toEqual(['c', 'a', 'b']);
});

test.each([
  ['last30Days', '2027-01-07', '2026-12-09'],
  ['last3Months', '2027-01-07', '2026-10-08'],
  ['last3Months', '2027-05-31', '2027-03-01'],
  ['lastYear', '2027-01-07', '2026-01-08'],
] as const)('%s on %s starts on %s', (period, today, expectedDate) => {
  expect(getPeriodStart(period, today)).toBe(expectedDate);
});

test('includes the first and last days of the period', () => {
  expect(listIds(buildScope(datedMatches, { period: 'last30Days' }).matches)).toEqual([
    '2026-12-09',
    '2027-01-07',
  ]);
});

test('takes the same number of days before as the previous period', () => {
  expect(listIds(buildScope(datedMatches, { period: 'last30Days' }).previousMatches)).toEqual([
    '2026-11-09',
    '2026-12-08',
  ]);
});

test('has no previous period for all time', () => {
  expect(buildScope(datedMatches).previousMatches).toEqual([]);
});

test('requires both the match type and the partner of a filter', () => {
  const matches = [
    buildCompletedMatch({ id: 'a', type: 'competitive', partnerId: 'leo' }),
    buildCompletedMatch({ id: 'b', type: 'competitive', partnerId: 'irene' }),
    buildCompletedMatch({ id: 'c', type: 'friendly', partnerId: 'irene' }),
  ];

  expect(
    listIds(buildScope(matches, { matchType: 'competitive', partnerId: 'irene' }).matches),
  ).toEqual(['b']);
});

test('applies the filter to the previous period', () => {
  expect(
    buildScope(datedMatches, { period: 'last30Days', partnerId: 'irene' }).previousMatches,
  ).toEqual([]);
});
