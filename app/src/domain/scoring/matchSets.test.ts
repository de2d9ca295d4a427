import { buildScore, buildSets } from '../../../test/builders/scoring';
import { countGames, getMatchSets, getResultFromSets } from './matchSets';

test('keeps the games, but not the points, of a set that stops in mid-game', () => {
  const score = buildScore({ games: { us: 3, them: 2 }, points: { us: 1, them: 0 } });

  expect(getMatchSets(score).unfinishedSet).toEqual({ us: 3, them: 2 });
});

test('has no unfinished set before its first game ends', () => {
  const score = buildScore({ sets: buildSets('6-3'), points: { us: 2, them: 0 } });

  expect(getMatchSets(score)).toEqual({ sets: [{ us: 6, them: 3 }], unfinishedSet: null });
});

test('keeps the points of an unfinished tie-break', () => {
  const score = buildScore({ games: { us: 6, them: 6 }, points: { us: 3, them: 2 } });

  expect(getMatchSets(score).unfinishedSet).toEqual({
    us: 6,
    them: 6,
    tieBreak: { us: 3, them: 2 },
  });
});

test.each([
  ['', 'none'],
  ['6-3', 'win'],
  ['3-6', 'loss'],
  ['6-0 6-7', 'none'],
  ['6-0 6-7 4-6', 'loss'],
])('finished sets "%s" give the result %s', (sets, expectedResult) => {
  expect(getResultFromSets(buildSets(sets))).toBe(expectedResult);
});

test('counts the games of an unfinished set', () => {
  expect(countGames({ sets: buildSets('6-3'), unfinishedSet: { us: 2, them: 4 } })).toEqual({
    us: 8,
    them: 7,
  });
});

test('counts a super tie-break as one game', () => {
  const sets = [...buildSets('6-3 4-6'), { us: 1, them: 0, tieBreak: { us: 10, them: 8 } }];

  expect(countGames({ sets, unfinishedSet: null })).toEqual({ us: 11, them: 9 });
});
