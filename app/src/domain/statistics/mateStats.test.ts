import { buildCompletedMatch, buildMatchSeries } from '../../../test/builders/matches';
import { buildSets } from '../../../test/builders/scoring';
import { buildScope } from '../../../test/builders/statistics';
import type { CompletedMatch } from '../matches/types';
import { computeMateDetail, computeMateStats } from './mateStats';
import { createPlayerHistory } from './playerHistory';
import { createStatsScope, DEFAULT_STATS_FILTER } from './statsScope';

const scope = buildScope([
  ...buildMatchSeries('WWLWW'),
  buildCompletedMatch({
    id: 'against-leo',
    playedDate: '2027-01-06',
    partnerId: 'irene',
    opponentIds: ['leo', 'ana'],
    result: 'loss',
    sets: buildSets('2-6 2-6'),
  }),
]);

function listLevelGroups(
  opponentLevels: CompletedMatch['opponentLevels'],
  selfLevel: number,
  earlierResults = '',
) {
  const match = buildCompletedMatch({ id: 'rated', playedDate: '2027-01-06', opponentLevels });
  const history = createPlayerHistory([...buildMatchSeries(earlierResults), match], [], selfLevel);
  const { byOpponentLevel } = computeMateStats(
    createStatsScope(history, DEFAULT_STATS_FILTER, '2027-01-07'),
  );
  return Object.entries(byOpponentLevel).flatMap(([group, rate]) =>
    rate.wonCount > 0 ? [group] : [],
  );
}

test('lists partners by matches played, with results and game difference', () => {
  expect(computeMateStats(scope).partners).toMatchObject([
    {
      mate: { name: 'Leo' },
      winRate: { wonCount: 4, totalCount: 5, ratio: 0.8 },
      gameDifference: 15,
    },
    {
      mate: { name: 'Irene' },
      winRate: { wonCount: 0, totalCount: 1, ratio: null },
      gameDifference: -8,
    },
  ]);
});

test('counts a match for both opponents', () => {
  expect(computeMateStats(scope).opponents.map((row) => [row.mate.name, row.matchCount])).toEqual([
    ['Ana', 6],
    ['Pablo', 5],
    ['Leo', 1],
  ]);
});

test('lists no partner for a match without one', () => {
  expect(computeMateStats(buildScope([buildCompletedMatch({ partnerId: null })])).partners).toEqual(
    [],
  );
});

test('separates the results with and against a mate', () => {
  expect(computeMateDetail(scope, 'leo')).toMatchObject({
    asPartner: { matchCount: 5 },
    asOpponent: { matchCount: 1, latestResults: [{ matchId: 'against-leo', result: 'loss' }] },
  });
});

test('lists the matches of a mate, newest first', () => {
  expect(computeMateDetail(scope, 'pablo').matches.map((match) => match.id)).toEqual([
    'match-5',
    'match-4',
    'match-3',
    'match-2',
    'match-1',
  ]);
});

test.each([
  [4, 3.2, 3, 'stronger'],
  [4, 3, 3, 'similar'],
  [4.4, 4.4, 3.9, 'similar'],
  [2, 2.8, 3, 'weaker'],
])(
  'rates a pair of %d and %d against level %d as %s',
  (first, second, selfLevel, expectedGroup) => {
    expect(listLevelGroups([first, second], selfLevel)).toEqual([expectedGroup]);
  },
);

test('does not rate a pair with an opponent who has no level', () => {
  expect(listLevelGroups([6, null], 3)).toEqual([]);
});

test('compares a pair with the estimate before the match', () => {
  // Five wins take level 3.0 to 3.8, and the sixth to 4.3.
  expect(listLevelGroups([3.6, 3.6], 3, 'WWWWW')).toEqual(['similar']);
});
