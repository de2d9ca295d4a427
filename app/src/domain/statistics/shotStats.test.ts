import {
  buildCompletedMatch,
  buildMatchSeries,
  buildShotSummary,
  buildSummary,
  type TagCounts,
} from '../../../test/builders/matches';
import { buildScope } from '../../../test/builders/statistics';
import { computeShotStats } from './shotStats';

function computeFromTags(tags: TagCounts) {
  return computeShotStats(buildScope([buildCompletedMatch({ summary: buildShotSummary(tags) })]));
}

function computeSmashStats(tags: TagCounts) {
  return computeFromTags(tags).shotTypes.find(({ type }) => type === 'smash');
}

function rankTags(tags: TagCounts) {
  const { strengths, weaknesses } = computeFromTags(tags);
  return {
    strengths: strengths.map(({ type }) => type),
    weaknesses: weaknesses.map(({ type }) => type),
  };
}

test('leaves shots in play out of accuracy', () => {
  expect(computeSmashStats({ smash: [4, 1, 20] })?.accuracy.ratio).toBe(0.8);
});

test('has no accuracy below five winners and errors', () => {
  expect(computeSmashStats({ smash: [3, 1, 20] })?.accuracy).toEqual({
    wonCount: 3,
    totalCount: 4,
    ratio: null,
    missingCount: 1,
  });
});

test('counts every outcome in the share of a type', () => {
  expect(computeSmashStats({ smash: [1, 0, 1], lob: [2, 2, 2] })?.share.ratio).toBe(0.25);
});

test('sums the shots of all matches', () => {
  const matches = buildMatchSeries('WL', {
    summary: buildShotSummary({ smash: [3, 1], lob: [0, 1, 2] }),
  });

  expect(computeShotStats(buildScope(matches)).totals).toMatchObject({
    winnerCount: 6,
    errorCount: 4,
    inPlayCount: 4,
    shotCount: 14,
  });
});

test('does not count a match without tags as tagged', () => {
  const matches = [buildCompletedMatch(), buildCompletedMatch({ summary: buildSummary() })];

  expect(computeShotStats(buildScope(matches)).taggedMatchCount).toBe(0);
});

test('gives the accuracy of the previous period', () => {
  const match = buildCompletedMatch({
    playedDate: '2026-12-01',
    summary: buildShotSummary({ forehand: [2, 3] }),
  });

  expect(
    computeShotStats(buildScope([match], { period: 'last30Days' })).previousShotTypes?.[0],
  ).toMatchObject({ type: 'forehand', accuracy: { ratio: 0.4 } });
});

test('has no previous accuracy for all time', () => {
  expect(computeFromTags({ smash: [9, 1] }).previousShotTypes).toBeNull();
});

describe('strengths and weaknesses', () => {
  test('are the top two and bottom two by accuracy', () => {
    expect(
      rankTags({ forehand: [5, 5], backhand: [2, 8], volley: [7, 3], smash: [9, 1], lob: [4, 6] }),
    ).toEqual({
      strengths: ['smash', 'volley'],
      weaknesses: ['backhand', 'lob'],
    });
  });

  test('need ten shots of any outcome for a weakness', () => {
    expect(
      rankTags({ smash: [5, 0], volley: [4, 1], backhand: [0, 9], lob: [1, 4, 5] }).weaknesses,
    ).toEqual(['lob']);
  });

  test('give a tie to the larger sample', () => {
    expect(rankTags({ volley: [4, 1], smash: [8, 2], backhand: [2, 8], lob: [4, 16] })).toEqual({
      strengths: ['smash', 'volley'],
      weaknesses: ['lob', 'backhand'],
    });
  });

  test('keep a type on both lists as a strength only from 50%', () => {
    expect(rankTags({ smash: [5, 5], lob: [4, 6] })).toEqual({
      strengths: ['smash'],
      weaknesses: ['lob'],
    });
  });
});
