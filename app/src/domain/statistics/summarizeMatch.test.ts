import { buildFormat, buildGamePoints, buildLog } from '../../../test/builders/scoring';
import type { MatchFormat } from '../scoring/types';
import { summarizeMatch } from './summarizeMatch';

function summarizeWinners(pointWinners: string, format: Partial<MatchFormat> = {}) {
  return summarizeMatch(buildFormat(format), buildLog(pointWinners));
}

function measureDurationMs(pointMinutes: number[]) {
  const points = pointMinutes.map((minute) => ({
    winner: 'us' as const,
    timestampMs: minute * 60_000,
  }));
  return summarizeMatch(buildFormat(), buildLog('', { points })).durationMs;
}

test('splits points by serve and return, including an unfinished game', () => {
  expect(summarizeWinners('uutuu ttu')).toMatchObject({
    points: { wonCount: 5, totalCount: 8 },
    servePoints: { wonCount: 4, totalCount: 5 },
    returnPoints: { wonCount: 1, totalCount: 3 },
  });
});

test('counts service games held and return games broken', () => {
  expect(summarizeWinners(buildGamePoints('uuttu'))).toMatchObject({
    serviceGames: { wonCount: 2, totalCount: 3 },
    returnGames: { wonCount: 1, totalCount: 2 },
  });
});

test('leaves a tie-break out of the game counts', () => {
  expect(summarizeWinners(`${buildGamePoints('ut'.repeat(6))} tttt uuuuuuu`)).toMatchObject({
    serviceGames: { totalCount: 6 },
    returnGames: { totalCount: 6 },
    deuceGames: { totalCount: 0 },
  });
});

test('counts break points saved, the golden point among them', () => {
  expect(summarizeWinners('ttt uuu t').breakPointsFaced).toEqual({ wonCount: 3, totalCount: 4 });
});

test('counts break points converted', () => {
  expect(summarizeWinners('uuuu uuutu').breakPointsEarned).toEqual({ wonCount: 1, totalCount: 2 });
});

test('has no serve counts if the first server is unknown', () => {
  expect(summarizeMatch(buildFormat(), buildLog('tttt', { firstServingTeam: null }))).toMatchObject(
    {
      servePoints: { totalCount: 0 },
      returnPoints: { totalCount: 0 },
      serviceGames: { totalCount: 0 },
      breakPointsFaced: { totalCount: 0 },
    },
  );
});

test('counts golden points', () => {
  expect(summarizeWinners('uuutttu uuutttt').goldenPoints).toEqual({ wonCount: 1, totalCount: 2 });
});

test('counts star points', () => {
  const summary = summarizeWinners('uuuttt ut ut u', { deuceRule: 'starPoint' });

  expect(summary.starPoints).toEqual({ wonCount: 1, totalCount: 1 });
});

test('counts a game with several deuces once', () => {
  const summary = summarizeWinners('uuuttt ut ut uu  uuttuu', { deuceRule: 'advantage' });

  expect(summary.deuceGames).toEqual({ wonCount: 1, totalCount: 1 });
});

test('counts our match points also as set points', () => {
  expect(summarizeWinners(`${buildGamePoints('uuuuuu uuuuu')} uuuttu`)).toMatchObject({
    setPointsEarned: { wonCount: 2, totalCount: 4 },
    matchPointsEarned: { wonCount: 1, totalCount: 3 },
  });
});

test('counts set and match points saved', () => {
  expect(summarizeWinners(`${buildGamePoints('tttttt ttttt')} tttut`)).toMatchObject({
    setPointsFaced: { wonCount: 1, totalCount: 3 },
    matchPointsFaced: { wonCount: 1, totalCount: 2 },
  });
});

test('counts points by set', () => {
  expect(summarizeWinners(`${buildGamePoints('tuuuuuu')} ttu`).pointsBySet).toEqual([
    { wonCount: 24, totalCount: 28 },
    { wonCount: 1, totalCount: 3 },
  ]);
});

test('ignores points after the winning one', () => {
  expect(summarizeWinners('u'.repeat(50)).points).toEqual({ wonCount: 48, totalCount: 48 });
});

test('finds our longest run of points across games', () => {
  expect(summarizeWinners('tuuuu uutttt tttt').longestPointRun).toBe(6);
});

test('finds the largest deficit among the sets that we won', () => {
  expect(summarizeWinners(buildGamePoints('tttttt uttttuuuuu tttt')).largestComeback).toBe(3);
});

test('measures the time from the first point to the last', () => {
  expect(measureDurationMs([10, 11, 15])).toBe(300_000);
});

test('leaves a long interruption out of the duration', () => {
  expect(measureDurationMs([0, 1, 600, 602])).toBe(180_000);
});

test('ignores a clock that was set back', () => {
  expect(measureDurationMs([60, 61, 2, 3])).toBe(120_000);
});

test('has no duration without two points', () => {
  expect(measureDurationMs([5])).toBeNull();
});

test('has no duration under a minute', () => {
  expect(measureDurationMs([5, 5.5])).toBeNull();
});
