import { buildFormat, buildGamePoints, buildLog } from '../../test/builders/scoring';
import { computeMatchFlow } from '../domain/statistics/matchFlow';
import { describeGame, describeMomentum } from './matchFlowLabels';

function describeGames(log) {
  return computeMatchFlow(buildFormat(), log).sets[0].games.map(describeGame);
}

test('gives the largest lead of each team', () => {
  expect(describeMomentum(computeMatchFlow(buildFormat(), buildLog('ttuuuuu')))).toBe(
    'Momentum over 7 points. You were up to 3 ahead. They were up to 2 ahead.',
  );
});

test('tells holds from breaks', () => {
  expect(describeGames(buildLog(buildGamePoints('uutt')))).toEqual([
    '1–0, you held serve',
    '2–0, you broke serve',
    '2–1, they broke serve',
    '2–2, they held serve',
  ]);
});

test('names no hold or break if the first server is unknown', () => {
  expect(describeGames(buildLog('tttt', { firstServingTeam: null }))).toEqual([
    '0–1, they won the game',
  ]);
});

test('gives the points of a tie-break', () => {
  const log = buildLog(`${buildGamePoints('ut'.repeat(6))} ttttt uuuuuuu`);

  expect(describeGames(log).at(-1)).toBe('7–6, you won the tie-break 7–5');
});
