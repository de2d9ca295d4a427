import { range } from 'es-toolkit';

import { createRandom, type Random } from '../../../../dev/sampleData/random';
import { buildCompletedMatch, buildShotSummary } from '../../../test/builders/matches';
import { buildFormat, buildLog, buildShot } from '../../../test/builders/scoring';
import { buildScope } from '../../../test/builders/statistics';
import { SHOT_TYPES } from '../scoring/types';
import { listComparisons } from './insightComparisons';
import { findInsights } from './insights';
import { summarizeMatch } from './summarizeMatch';

const PLAYER_COUNT = 1000;
const PARTNER_IDS = ['leo', 'irene', 'ana', 'pablo', 'nils'];
const PREVIOUS_PERIOD_DATE = '2026-09-01';
const CURRENT_PERIOD_DATE = '2026-12-01';

/** Every point and every shot outcome is an independent trial with probability 0.5. */
function simulateTaggedMatch(random: Random, playedDate: string) {
  const pointIndexes = range(140);
  const pointWinners = pointIndexes.map(() => (random() < 0.5 ? 'u' : 't')).join('');
  const shots = pointIndexes.map((index) =>
    buildShot(SHOT_TYPES[index % SHOT_TYPES.length]!, random() < 0.5 ? 'winner' : 'error', index),
  );
  const summary = summarizeMatch(buildFormat(), buildLog(pointWinners, { shots }));
  return buildCompletedMatch({ playedDate, result: 'none', summary });
}

function simulateUnchangedPlayer(random: Random) {
  const taggedMatches = [PREVIOUS_PERIOD_DATE, CURRENT_PERIOD_DATE].flatMap((playedDate) =>
    range(2).map(() => simulateTaggedMatch(random, playedDate)),
  );
  const resultMatches = PARTNER_IDS.flatMap((partnerId) =>
    range(15).map(() =>
      buildCompletedMatch({ partnerId, result: random() < 0.55 ? 'win' : 'loss' }),
    ),
  );
  return buildScope([...taggedMatches, ...resultMatches]);
}

function simulateHundredLobs(random: Random, playedDate: string, accuracy: number) {
  const winnerCount = range(100).filter(() => random() < accuracy).length;
  return buildCompletedMatch({
    playedDate,
    summary: buildShotSummary({ lob: [winnerCount, 100 - winnerCount] }),
  });
}

test('a simulated player has enough cases for all 14 comparisons', () => {
  const testedComparisons = listComparisons(simulateUnchangedPlayer(createRandom(1))).filter(
    ({ sample, baseline }) => Math.min(sample.totalCount, baseline.totalCount) >= 10,
  );

  expect(testedComparisons).toHaveLength(14);
});

test('at most 10% of players with no real difference get an insight', () => {
  const random = createRandom(1);

  const falsePositives = range(PLAYER_COUNT).filter(() =>
    findInsights(simulateUnchangedPlayer(random)).some(({ kind }) => kind !== 'weakestShot'),
  );

  expect(falsePositives.length).toBeLessThanOrEqual(100);
});

test('a 25-point change over 100 shots a side is found for at least 70% of players', () => {
  const random = createRandom(2);

  const detections = range(PLAYER_COUNT).filter(() => {
    const scope = buildScope([
      simulateHundredLobs(random, PREVIOUS_PERIOD_DATE, 0.375),
      simulateHundredLobs(random, CURRENT_PERIOD_DATE, 0.625),
    ]);
    return findInsights(scope).some(
      (insight) => insight.kind === 'shotChange' && insight.zScore > 0,
    );
  });

  expect(detections.length).toBeGreaterThanOrEqual(700);
});
