import { flattenObject, sumBy } from 'es-toolkit';
import fc from 'fast-check';

import { playedMatchArbitrary } from '../../../test/builders/arbitraries';
import { buildCompletedMatch } from '../../../test/builders/matches';
import { buildScope } from '../../../test/builders/statistics';
import { addLocalDays } from '../calendar/localDate';
import { MATCH_RESULTS, MATCH_TYPES } from '../matches/types';
import { getMatchSets } from '../scoring/matchSets';
import { computeSkillReport } from '../skill/skillReport';
import type { WinCount } from './matchSummary';
import { computeMateStats } from './mateStats';
import { computeOverviewStats } from './overviewStats';
import { PERIODS } from './period';
import { computePointStats } from './pointStats';
import { computeShotStats } from './shotStats';
import { summarizeMatch } from './summarizeMatch';

const matchArbitrary = fc
  .record({
    play: playedMatchArbitrary,
    isScoredLive: fc.boolean(),
    daysAgo: fc.nat(400),
    id: fc.uuid(),
    result: fc.constantFrom(...MATCH_RESULTS),
    type: fc.constantFrom(...MATCH_TYPES),
    partnerId: fc.constantFrom('leo', 'irene'),
  })
  .map(({ play: { format, log, score }, isScoredLive, daysAgo, ...fields }) =>
    buildCompletedMatch({
      ...fields,
      ...getMatchSets(score),
      playedDate: addLocalDays('2027-01-07', -daysAgo),
      summary: isScoredLive ? summarizeMatch(format, log) : null,
    }),
  );

const scopeArbitrary = fc
  .tuple(fc.array(matchArbitrary, { maxLength: 12, size: 'max' }), fc.constantFrom(...PERIODS))
  .map(([matches, period]) => buildScope(matches, { period }));

// Sampled once, because generating the logs takes longer than checking all the properties.
const samples = fc.sample(scopeArbitrary, { seed: 1, numRuns: 100 }).map((scope) => ({
  overview: computeOverviewStats(scope),
  shots: computeShotStats(scope),
  points: computePointStats(scope),
  mates: computeMateStats(scope),
  skill: computeSkillReport(scope.history, scope.today),
}));

function expectSum(parts: WinCount[], whole: WinCount) {
  expect(whole).toMatchObject({
    wonCount: sumBy(parts, (part) => part.wonCount),
    totalCount: sumBy(parts, (part) => part.totalCount),
  });
}

describe.each(['week', 'month'] as const)('the buckets by %s', (interval) => {
  test.each(['winRate', 'accuracy', 'gamesWon', 'pointsWon'] as const)(
    'sum to the %s of the period',
    (key) => {
      for (const { overview } of samples) {
        expectSum(
          overview.trend[interval].map((bucket) => bucket[key]),
          overview.totals[key],
        );
      }
    },
  );
});

test('shot types sum to the overall accuracy', () => {
  for (const { shots, overview } of samples) {
    expectSum(
      shots.shotTypes.map((stats) => stats.accuracy),
      overview.totals.accuracy,
    );
  }
});

test('accuracy by set sums to the total', () => {
  for (const { shots } of samples) expectSum(shots.patterns.bySet, shots.totals.accuracy);
});

test('accuracy on serve and on return sums to the total', () => {
  for (const { shots } of samples) {
    expectSum([shots.patterns.onServe, shots.patterns.onReturn], shots.totals.accuracy);
  }
});

test('points by set sum to the points of the overview', () => {
  for (const { points, overview } of samples) {
    expectSum(points.pointsBySet, overview.totals.pointsWon);
  }
});

test('serve and return points sum to all points', () => {
  for (const { points } of samples) {
    expectSum([points.servePoints, points.returnPoints], points.points);
  }
});

test('partners sum to the overall win rate', () => {
  for (const { mates, overview } of samples) {
    expectSum(
      mates.partners.map((row) => row.winRate),
      overview.totals.winRate,
    );
  }
});

test('match types sum to the overall win rate', () => {
  for (const { winBreakdown, totals } of samples.map((sample) => sample.overview)) {
    expectSum([winBreakdown.friendly, winBreakdown.competitive], totals.winRate);
  }
});

test('every figure is a finite number or null', () => {
  const entries = samples.flatMap((sample) => Object.entries(flattenObject(sample)));

  expect(
    entries.filter(([, value]) => typeof value === 'number' && !Number.isFinite(value)),
  ).toEqual([]);
});
