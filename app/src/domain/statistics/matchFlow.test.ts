import { buildFormat, buildGamePoints, buildLog } from '../../../test/builders/scoring';
import { computeMatchFlow } from './matchFlow';

function computeFlow(...logArguments: Parameters<typeof buildLog>) {
  return computeMatchFlow(buildFormat(), buildLog(...logArguments));
}

test('tracks the point difference from zero', () => {
  expect(computeFlow('uttt').momentum).toEqual([0, 1, 0, -1, -2]);
});

test('marks where each set starts and ends', () => {
  expect(computeFlow(`${buildGamePoints('uuuuuu')} tt`).sets).toMatchObject([
    { startIndex: 0, endIndex: 24 },
    { startIndex: 24, endIndex: 26 },
  ]);
});

test('lists finished games in order and marks the breaks', () => {
  expect(computeFlow('uuuu uuuu tttt u').sets[0]?.games).toMatchObject([
    { winner: 'us', games: { us: 1, them: 0 }, isBreak: false },
    { winner: 'us', games: { us: 2, them: 0 }, isBreak: true },
    { winner: 'them', games: { us: 2, them: 1 }, isBreak: true },
  ]);
});

test('marks no break if the first server is unknown', () => {
  expect(computeFlow('uuuu uuuu', { firstServingTeam: null }).sets[0]?.games).toMatchObject([
    { isBreak: false },
    { isBreak: false },
  ]);
});

test('lists a tie-break as a game without a server', () => {
  expect(computeFlow(`${buildGamePoints('ut'.repeat(6))} uttttttt`).sets[0]?.games[12]).toEqual({
    winner: 'them',
    games: { us: 6, them: 7 },
    servingTeam: null,
    isBreak: false,
    tieBreak: { us: 1, them: 7 },
  });
});
