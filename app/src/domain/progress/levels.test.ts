import { buildMatchSeries } from '../../../test/builders/matches';
import { buildProgressRecords } from '../../../test/builders/progress';
import { computeLevelProgress, computeMatchReward, listMilestones } from './levels';
import { listXpEvents } from './xp';

function computeLastMatchReward(results) {
  const matches = buildMatchSeries(results);
  return computeMatchReward(buildProgressRecords({ matches }), matches.at(-1));
}

test.each([
  [0, 0],
  [99, 0],
  [100, 1],
  [299, 1],
  [300, 2],
  [4_499, 8],
  [46_500, 30],
])('puts %i XP at level %i', (totalXp, expectedLevel) => {
  expect(computeLevelProgress(totalXp).level).toBe(expectedLevel);
});

test('measures progress between the thresholds of two levels', () => {
  expect(computeLevelProgress(4_140)).toEqual({
    level: 8,
    totalXp: 4_140,
    nextLevelXp: 4_500,
    ratio: 0.6,
  });
});

test('has milestones at levels 1, 5, 10, 15, 20 and 30', () => {
  expect(listMilestones([])).toEqual([
    { level: 1, requiredXp: 100, reachedDate: null },
    { level: 5, requiredXp: 1_500, reachedDate: null },
    { level: 10, requiredXp: 5_500, reachedDate: null },
    { level: 15, requiredXp: 12_000, reachedDate: null },
    { level: 20, requiredXp: 21_000, reachedDate: null },
    { level: 30, requiredXp: 46_500, reachedDate: null },
  ]);
});

test('dates a milestone on the day that the total reached its threshold', () => {
  const matches = buildMatchSeries('LLL', { playedDate: '2027-01-05' });

  const [firstMilestone] = listMilestones(listXpEvents(buildProgressRecords({ matches })));

  expect(firstMilestone.reachedDate).toBe('2027-01-04');
});

test('reports a level-up for the match that reaches a threshold', () => {
  expect(computeLastMatchReward('LL').isLevelUp).toBe(true);
});

test('reports no level-up for a match that starts on a threshold', () => {
  expect(computeLastMatchReward('LLW').isLevelUp).toBe(false);
});
