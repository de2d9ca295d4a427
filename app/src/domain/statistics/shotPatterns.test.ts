import {
  buildCompletedMatch,
  buildMatchSeries,
  buildShotSummary,
  buildSummary,
} from '../../../test/builders/matches';
import type { MatchSummary } from './matchSummary';
import { computeShotPatterns } from './shotPatterns';

function computeForTwoMatches(overrides: Partial<MatchSummary>) {
  return computeShotPatterns(buildMatchSeries('WL', { summary: buildSummary(overrides) }));
}

test('splits accuracy between wins and losses', () => {
  const patterns = computeShotPatterns([
    buildCompletedMatch({ result: 'win', summary: buildShotSummary({ smash: [4, 1] }) }),
    buildCompletedMatch({ result: 'loss', summary: buildShotSummary({ smash: [3, 7] }) }),
    buildCompletedMatch({ result: 'none', summary: buildShotSummary({ smash: [0, 9] }) }),
  ]);

  expect(patterns).toMatchObject({ inWins: { ratio: 0.8 }, inLosses: { ratio: 0.3 } });
});

test('gives accuracy for each of the three sets', () => {
  const { bySet } = computeForTwoMatches({
    accuracyBySet: [
      { wonCount: 3, totalCount: 4 },
      { wonCount: 1, totalCount: 5 },
    ],
  });

  expect(bySet.map((rate) => rate.ratio)).toEqual([0.75, 0.2, null]);
});

test('splits accuracy between serve and return', () => {
  const patterns = computeForTwoMatches({
    serveAccuracy: { wonCount: 3, totalCount: 5 },
    returnAccuracy: { wonCount: 1, totalCount: 4 },
  });

  expect(patterns).toMatchObject({ onServe: { ratio: 0.6 }, onReturn: { ratio: 0.25 } });
});

test('splits accuracy between pressure points and the rest', () => {
  const patterns = computeForTwoMatches({
    accuracy: { wonCount: 8, totalCount: 14 },
    pressureAccuracy: { wonCount: 1, totalCount: 4 },
  });

  expect(patterns).toMatchObject({
    onPressurePoints: { ratio: 0.25 },
    onOtherPoints: { ratio: 0.7 },
  });
});

test('sums shot pairs over matches, commonest first', () => {
  const { pairs } = computeForTwoMatches({
    shotPairs: [
      { setupType: 'lob', finishType: 'volley', winnerCount: 3, errorCount: 0 },
      { setupType: 'lob', finishType: 'smash', winnerCount: 2, errorCount: 3 },
    ],
  });

  expect(pairs).toMatchObject([
    { finishType: 'smash', winnerCount: 4, errorCount: 6, accuracy: { ratio: 0.4 } },
    { finishType: 'volley', winnerCount: 6, errorCount: 0, accuracy: { ratio: 1 } },
  ]);
});
