import { buildCompletedMatch } from '../../../test/builders/matches';
import { buildFormat, buildGamePoints, buildLog } from '../../../test/builders/scoring';
import { buildScope } from '../../../test/builders/statistics';
import type { CompletedMatch } from '../matches/types';
import type { MatchLog } from '../scoring/types';
import { computePointStats, computePointTrend } from './pointStats';
import { summarizeMatch } from './summarizeMatch';

function buildScoredMatch(log: MatchLog, overrides: Partial<CompletedMatch> = {}) {
  return buildCompletedMatch({ summary: summarizeMatch(buildFormat(), log), ...overrides });
}

const stats = computePointStats({
  matches: [
    // 6–0 6–0, with the last game won on a golden point after three missed match points.
    buildScoredMatch(buildLog(`${buildGamePoints('uuuuuu uuuuu')} uuutttu`)),
    // Broken in the first game, after one saved break point.
    buildScoredMatch(buildLog('tttut')),
    buildScoredMatch(buildLog('ut', { firstServingTeam: null })),
    buildScoredMatch(buildLog('')),
    buildCompletedMatch({ summary: null }),
  ],
});

test.each([
  ['points', 50, 58],
  ['servePoints', 25, 29],
  ['returnPoints', 24, 27],
  ['serviceGames', 6, 7],
  ['returnGames', 6, 6],
  ['deuceGames', 1, 1],
  ['goldenPoints', 1, 1],
  ['starPoints', 0, 0],
  ['breakPointsEarned', 6, 9],
  ['breakPointsFaced', 1, 2],
  ['setPointsEarned', 2, 5],
  ['setPointsFaced', 0, 0],
  ['matchPointsEarned', 1, 4],
  ['matchPointsFaced', 0, 0],
] as const)('sums %s to %i of %i', (key, wonCount, totalCount) => {
  expect(stats[key]).toMatchObject({ wonCount, totalCount });
});

test('sums points for each of the three sets', () => {
  expect(stats.pointsBySet).toMatchObject([
    { wonCount: 26, totalCount: 31 },
    { wonCount: 24, totalCount: 27 },
    { ratio: null },
  ]);
});

test('says how many matches the figures cover', () => {
  expect(stats).toMatchObject({ matchCount: 5, scoredMatchCount: 3, serveMatchCount: 2 });
});

describe('trend', () => {
  const { month } = computePointTrend(
    buildScope([
      // We hold to 15, then lose the first point on return.
      buildScoredMatch(buildLog('uutuu t'), { id: 'december', playedDate: '2026-12-20' }),
      buildScoredMatch(buildLog('tt'), { id: 'january' }),
      buildCompletedMatch({ id: 'result-only', summary: null }),
    ]),
  );

  test('sums the points of one month', () => {
    expect(month[0]).toMatchObject({
      points: { wonCount: 4, totalCount: 6 },
      servePoints: { wonCount: 4, totalCount: 5 },
      returnPoints: { wonCount: 0, totalCount: 1 },
    });
  });

  test('leaves out a match entered by result', () => {
    expect(month.map(({ matchIds }) => matchIds)).toEqual([['december'], ['january']]);
  });
});
