import { buildCompletedMatch } from '../../../test/builders/matches';
import { buildSets } from '../../../test/builders/scoring';
import { computeWinBreakdown } from './winBreakdown';

const LOST_SUPER_TIE_BREAK = { us: 0, them: 1, tieBreak: { us: 8, them: 10 } };

const breakdown = computeWinBreakdown([
  buildCompletedMatch({ id: 'one-tie-break', sets: buildSets('7-6 6-2') }),
  buildCompletedMatch({ sets: buildSets('4-6 7-5 6-1'), type: 'competitive' }),
  buildCompletedMatch({
    id: 'two-tie-breaks',
    sets: [...buildSets('6-3 6-7'), LOST_SUPER_TIE_BREAK],
    result: 'loss',
  }),
  buildCompletedMatch({
    sets: buildSets('6-3 3-6'),
    unfinishedSet: { us: 6, them: 6 },
    result: 'none',
  }),
]);

test('splits results by match type', () => {
  expect(breakdown).toMatchObject({
    friendly: { wonCount: 1, totalCount: 2 },
    competitive: { wonCount: 1, totalCount: 1 },
  });
});

test('splits results by the winner of the first set', () => {
  expect(breakdown).toMatchObject({
    afterWinningFirstSet: { wonCount: 1, totalCount: 2 },
    afterLosingFirstSet: { wonCount: 1, totalCount: 1 },
  });
});

test('counts a super tie-break as a set, but not an unfinished set', () => {
  expect(breakdown.sets).toMatchObject({ wonCount: 6, totalCount: 10, ratio: 0.6 });
});

test('counts finished third sets as deciding sets', () => {
  expect(breakdown.decidingSets).toMatchObject({ wonCount: 1, totalCount: 2 });
});

test('counts 7–6 sets and super tie-breaks as tie-breaks', () => {
  expect(breakdown.tieBreaks).toMatchObject({ wonCount: 1, totalCount: 3 });
});

test('lists each match with a tie-break once', () => {
  expect(breakdown.tieBreaks.matchIds).toEqual(['one-tie-break', 'two-tie-breaks']);
});

test('gives the number of missing cases in place of a percentage below five', () => {
  expect(breakdown.tieBreaks).toMatchObject({ ratio: null, missingCount: 2 });
});
