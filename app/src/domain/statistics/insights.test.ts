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
  expect(findShotInsights({ bandeja: [27, 44] }, { bandeja: [49, 31] }, period)).toEqual([
    {
      kind: 'shotChange',
      shotType: 'bandeja',
      isPositive: true,
      title: 'Your bandeja is improving',
      text: '61% (49 of 80) in the last 3 months, up from 38% (27 of 71) in the 3 months before.',
    },
  ]);
});

test('reports a slipping shot just above the threshold', () => {
  expect(findShotInsights({ lob: [60, 40] }, { lob: [40, 60] })).toMatchObject([
    { title: 'Your lob is slipping', isPositive: false },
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
      title: 'You fade after the first set',
      text: '45% (450 of 1,000) of points won in later sets, down from 55% (550 of 1,000) in the first set.',
    },
  ]);
});

test('reports lower accuracy in later sets', () => {
  const insights = findSummaryInsights({
    accuracy: { wonCount: 100, totalCount: 200 },
    accuracyBySet: [{ wonCount: 65, totalCount: 100 }],
  });

  expect(insights).toMatchObject([{ title: 'Errors creep in after the first set' }]);
});

test('reports lower accuracy under pressure', () => {
  const insights = findSummaryInsights({
    accuracy: { wonCount: 100, totalCount: 200 },
    pressureAccuracy: { wonCount: 10, totalCount: 50 },
  });

  expect(insights).toMatchObject([{ title: 'Your accuracy drops under pressure' }]);
});

test('reports the difference between two partners once, for the better one', () => {
  const matches = [
    ...buildMatchSeries('LLLLLLLLLWW', { partnerId: 'leo' }),
    ...buildMatchSeries('WWWWWWWWWL', { partnerId: 'irene' }),
  ];

  expect(findInsights(buildScope(matches))).toMatchObject([
    {
      mateId: 'irene',
      title: 'You win more with Irene',
      text: '90% (9 of 10) of matches won together, up from 18% (2 of 11) with other partners.',
    },
  ]);
});

test('falls back to the weakest shot and its drill', () => {
  expect(findShotInsights({}, { smash: [8, 2], backhand: [3, 7] })).toMatchObject([
    {
      title: 'Work on your backhand',
      text: expect.stringContaining('30% (3 of 10). Have a partner feed deep'),
    },
  ]);
});

test('is empty without a difference or a shot accuracy', () => {
  expect(findInsights(buildScope(buildMatchSeries('WLW')))).toEqual([]);
});
