import { buildCompletedMatch, buildShotSummary } from '../../../test/builders/matches';
import { buildScope } from '../../../test/builders/statistics';
import { computeShotDetail } from './shotDetail';

const matches = [
  buildCompletedMatch({
    id: 'november',
    playedDate: '2026-11-20',
    summary: buildShotSummary({ lob: [1, 4, 2] }),
  }),
  buildCompletedMatch({
    id: 'december',
    playedDate: '2026-12-20',
    summary: buildShotSummary({ smash: [5, 0] }),
  }),
  buildCompletedMatch({ id: 'january', summary: buildShotSummary({ lob: [3, 2], smash: [1, 1] }) }),
];

const lobDetail = computeShotDetail(buildScope(matches), 'lob');

test('counts only the chosen type', () => {
  expect(lobDetail.totals).toMatchObject({ winnerCount: 4, errorCount: 6, inPlayCount: 2 });
});

test('gives the accuracy of each month', () => {
  expect(lobDetail.trend.month.map((bucket) => bucket.accuracy.ratio)).toEqual([0.2, null, 0.6]);
});

test('lists the matches with that shot, newest first', () => {
  expect(lobDetail.matches).toMatchObject([
    { match: { id: 'january' }, totals: { shotCount: 5 } },
    { match: { id: 'november' }, totals: { shotCount: 7 } },
  ]);
});

test('gives the accuracy of the previous period', () => {
  expect(
    computeShotDetail(buildScope(matches, { period: 'last30Days' }), 'lob').previousAccuracy.ratio,
  ).toBe(0.2);
});

test('gives the drill for that shot', () => {
  expect(lobDetail.advice.drillName).toBe('Land it deep');
});
