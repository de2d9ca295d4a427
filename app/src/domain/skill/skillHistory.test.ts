import { meanBy, range } from 'es-toolkit';

import { createRandom } from '../../../../dev/sampleData/random';
import { buildMatchSeries, buildMate, buildShotSummary } from '../../../test/builders/matches';
import { buildHistory } from '../../../test/builders/statistics';
import { createPlayerHistory } from '../statistics/playerHistory';
import { computeSkillHistory } from './skillHistory';

function estimateSeries(...seriesArguments: Parameters<typeof buildMatchSeries>) {
  return computeSkillHistory(buildHistory(buildMatchSeries(...seriesArguments)));
}

test('makes one estimate for each match from the fifth, based on the one before', () => {
  expect(estimateSeries('WWWWLL')).toMatchObject([
    { matchId: 'match-5', baseLevel: 3, level: 3.5 },
    { matchId: 'match-6', baseLevel: 3.5, level: 3.6 },
  ]);
});

test('uses the self-rated level as the first base and for unrated opponents', () => {
  expect(
    computeSkillHistory(createPlayerHistory(buildMatchSeries('WWLLN'), [], 4.5)),
  ).toMatchObject([{ baseLevel: 4.5, opponentLevel: 4.5, level: 4.5 }]);
});

test('prefers the level saved at completion to the current level of a mate', () => {
  const matches = buildMatchSeries('WWLLN', { opponentLevels: [4, null] });
  const mates = [buildMate({ id: 'ana', level: 7 }), buildMate({ id: 'pablo', level: 5 })];

  expect(computeSkillHistory(createPlayerHistory(matches, mates, null))[0]?.opponentLevel).toBe(
    4.5,
  );
});

test('pools accuracy over the matches', () => {
  expect(estimateSeries('WWLLN', { summary: buildShotSummary({ smash: [3, 1] }) })).toMatchObject([
    { accuracy: { ratio: 0.75 }, level: 3.3 },
  ]);
});

test('leaves win rate and accuracy unmeasured without results or tags', () => {
  expect(estimateSeries('NNNNN')).toMatchObject([
    { winRate: { ratio: null }, accuracy: { ratio: null }, level: 3 },
  ]);
});

test('takes only the last 20 matches', () => {
  expect(estimateSeries(`LLL${'W'.repeat(20)}`).at(-1)).toMatchObject({
    matchCount: 20,
    winRate: { ratio: 1 },
  });
});

// The win rate term of ±0.15 and the opponent term cancel at 3 ± 0.15 / 0.3.
test.each([
  ['WLWLW', 3.5],
  ['LWLWL', 2.5],
])('stays at one level when the results %s repeat', (results, expectedLevel) => {
  const levels = estimateSeries(results.repeat(40))
    .slice(-100)
    .map(({ level }) => level);

  expect(new Set(levels)).toEqual(new Set([expectedLevel]));
});

test.each([
  [0.6, 3.5],
  [0.4, 2.5],
])('a player who wins with probability %d averages near %d', (winProbability, expectedLevel) => {
  const random = createRandom(1);
  const results = range(3000).map(() => (random() < winProbability ? 'W' : 'L'));

  const meanLevel = meanBy(estimateSeries(results.join('')), ({ level }) => level);

  expect(Math.abs(meanLevel - expectedLevel)).toBeLessThan(0.15);
});
