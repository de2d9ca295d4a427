import {
  buildCompletedMatch,
  buildMatchSeries,
  buildShotSummary,
  buildSummary,
  type TagCounts,
} from '../../../test/builders/matches';
import { buildScope } from '../../../test/builders/statistics';
import { findInsights } from './insights';
import type { MatchSummary } from './matchSummary';
import type { Period } from './period';

function findShotInsights(
  earlierTags: TagCounts,
  recentTags: TagCounts,
  period: Period = 'last3Months',
) {
  const matches = [
    buildCompletedMatch({ playedDate: '2026-09-01', summary: buildShotSummary(earlierTags) }),
    buildCompletedMatch({ summary: buildShotSummary(recentTags) }),
  ];
  return findInsights(buildScope(matches, { period }));
}

function findSummaryInsights(overrides: Partial<MatchSummary>) {
  return findInsights(buildScope([buildCompletedMatch({ summary: buildSummary(overrides) })]));
}

test.each(['last3Months', 'allTime'] as const)('reports an improving shot for %s', (period) => {
  expect(findShotInsights({ bandeja: [27, 44] }, { bandeja: [49, 31] }, period)).toMatchObject([
    {
      kind: 'shotChange',
      shotType: 'bandeja',
      period: 'last3Months',
      sample: { wonCount: 49, totalCount: 80 },
      baseline: { wonCount: 27, totalCount: 71 },
    },
  ]);
});

test('reports a lower shot accuracy just above the threshold', () => {
  expect(findShotInsights({ lob: [60, 40] }, { lob: [40, 60] })).toMatchObject([
    { kind: 'shotChange', zScore: expect.closeTo(-2.83) },
  ]);
});

test('reports no change just below the threshold', () => {
  expect(findShotInsights({ lob: [60, 40] }, { lob: [41, 59] })).toMatchObject([
    { kind: 'weakestShot' },
  ]);
});

test('keeps the three strongest differences, strongest first', () => {
  const insights = findShotInsights(
    { forehand: [40, 60], volley: [40, 60], smash: [40, 60], lob: [90, 10] },
    { forehand: [65, 35], volley: [70, 30], smash: [80, 20], lob: [10, 90] },
  );

  expect(insights).toMatchObject([
    { shotType: 'lob' },
    { shotType: 'smash' },
    { shotType: 'volley' },
  ]);
});

test('reports fewer points won in later sets', () => {
  const insights = findSummaryInsights({
    points: { wonCount: 1000, totalCount: 2000 },
    pointsBySet: [{ wonCount: 550, totalCount: 1000 }],
  });

  expect(insights).toMatchObject([
    {
      kind: 'laterSetPoints',
      sample: { wonCount: 450, totalCount: 1000 },
      baseline: { wonCount: 550, totalCount: 1000 },
    },
  ]);
});

test('ignores a difference of one percentage point that passes the z-test', () => {
  const insights = findSummaryInsights({
    points: { wonCount: 101_000, totalCount: 200_000 },
    pointsBySet: [{ wonCount: 51_000, totalCount: 100_000 }],
  });

  expect(insights).toEqual([]);
});

test('reports lower accuracy in later sets', () => {
  const insights = findSummaryInsights({
    accuracy: { wonCount: 100, totalCount: 200 },
    accuracyBySet: [{ wonCount: 65, totalCount: 100 }],
  });

  expect(insights).toMatchObject([
    { kind: 'laterSetAccuracy', sample: { wonCount: 35, totalCount: 100 } },
  ]);
});

test('reports lower accuracy under pressure', () => {
  const insights = findSummaryInsights({
    accuracy: { wonCount: 100, totalCount: 200 },
    pressureAccuracy: { wonCount: 10, totalCount: 50 },
  });

  expect(insights).toMatchObject([
    { kind: 'pressureAccuracy', baseline: { wonCount: 90, totalCount: 150 } },
  ]);
});

test('reports the difference between two partners once, for the better one', () => {
  const matches = [
    ...buildMatchSeries('LLLLLLLLLWW', { partnerId: 'leo' }),
    ...buildMatchSeries('WWWWWWWWWL', { partnerId: 'irene' }),
  ];

  expect(findInsights(buildScope(matches))).toMatchObject([
    {
      mate: { id: 'irene' },
      sample: { wonCount: 9, totalCount: 10 },
      baseline: { wonCount: 2, totalCount: 11 },
    },
  ]);
});

test('falls back to the weakest shot', () => {
  expect(findShotInsights({}, { smash: [8, 2], backhand: [3, 7] })).toMatchObject([
    { kind: 'weakestShot', shotType: 'backhand', accuracy: { wonCount: 3, totalCount: 10 } },
  ]);
});

test('does not report a strength as the weakest shot', () => {
  expect(findShotInsights({}, { smash: [5, 0] })).toEqual([]);
});

test('is empty without a difference or a shot accuracy', () => {
  expect(findInsights(buildScope(buildMatchSeries('WLW')))).toEqual([]);
});
