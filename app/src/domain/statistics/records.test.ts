import {
  buildCompletedMatch,
  buildMatchSeries,
  buildSummary,
} from '../../../test/builders/matches';
import { buildSets } from '../../../test/builders/scoring';
import { buildHistory } from '../../../test/builders/statistics';
import { computeRecords, findNewRecords } from './records';

const threeSetLoss = buildCompletedMatch({
  id: 'latest',
  playedDate: '2027-01-06',
  result: 'loss',
  sets: buildSets('7-5 4-6 4-6'),
});

test('links the longest win streak to its last win', () => {
  expect(computeRecords(buildMatchSeries('WLWNWWNLW')).longestWinStreak).toEqual({
    value: 3,
    matchId: 'match-6',
    playedDate: '2027-01-02',
  });
});

test('leaves an equalled record with the earlier match', () => {
  expect(computeRecords(buildMatchSeries('LWW')).mostGamesWon).toMatchObject({
    value: 12,
    matchId: 'match-2',
  });
});

test.each([
  ['largestComeback', 4, { largestComeback: 4 }],
  ['longestPointRun', 9, { longestPointRun: 9 }],
  ['mostWinners', 21, { accuracy: { wonCount: 21, totalCount: 34 } }],
  ['longestMatch', 5_400_000, { durationMs: 5_400_000 }],
] as const)('reads %s of %i from the summary', (kind, value, overrides) => {
  const match = buildCompletedMatch({ id: 'scored', summary: buildSummary(overrides) });

  expect(computeRecords([buildCompletedMatch(), match])[kind]).toMatchObject({
    value,
    matchId: 'scored',
  });
});

test('has no record where nothing was achieved or measured', () => {
  expect(computeRecords(buildMatchSeries('LL'))).toMatchObject({
    longestWinStreak: null,
    mostWinners: null,
    longestMatch: null,
  });
});

test('names the record that a match beat', () => {
  expect(findNewRecords(buildHistory([...buildMatchSeries('W'), threeSetLoss]), 'latest')).toEqual([
    { kind: 'mostGamesWon', value: 15, previousValue: 12 },
  ]);
});

test('names a win streak once it passes the earlier best', () => {
  expect(findNewRecords(buildHistory(buildMatchSeries('WWLWWW')), 'match-6')).toEqual([
    { kind: 'longestWinStreak', value: 3, previousValue: 2 },
  ]);
});

test('names no record for a first match', () => {
  expect(findNewRecords(buildHistory([threeSetLoss]), 'latest')).toEqual([]);
});

test('names no record for a backdated match that only equals one', () => {
  expect(findNewRecords(buildHistory(buildMatchSeries('WLW')), 'match-1')).toEqual([]);
});

test('names no record for a match that is longer by a few seconds', () => {
  const matches = [
    ...buildMatchSeries('L', { id: 'first', summary: buildSummary({ durationMs: 5_400_000 }) }),
    ...buildMatchSeries('L', { id: 'second', summary: buildSummary({ durationMs: 5_410_000 }) }),
  ];

  expect(findNewRecords(buildHistory(matches), 'second')).toEqual([]);
});
