import { sum } from 'es-toolkit';

import type { LocalDate } from '../calendar/localDate';
import type { ShotType } from '../scoring/types';
import { getPeriodStart } from '../statistics/period';
import type { PlayerHistory } from '../statistics/playerHistory';
import { computePointStats, type PointStats } from '../statistics/pointStats';
import { SHOT_ADVICE, type ShotAdvice } from '../statistics/shotAdvice';
import { computeShotPatterns, type ShotPatterns } from '../statistics/shotPatterns';
import { sortByAccuracy } from '../statistics/shotRanking';
import { computeShotTypeStats, type ShotTypeStats } from '../statistics/shotTypeStats';
import type { Rate } from '../statistics/winCount';
import { computeSkillHistory, SKILL_WINDOW_SIZE, type SkillEstimate } from './skillHistory';
import { getSkillLevel, type EstimatedSkillLevel, type LockedSkillLevel } from './skillLevel';

const TIP_COUNT = 2;

export type SkillTip = ShotAdvice & { type: ShotType; accuracy: Rate };

/** `change` is over 3 months. Tips, shots and points cover the matches of the latest estimate. */
export type SkillReport = EstimatedSkillLevel & {
  /** Oldest first. */
  estimates: SkillEstimate[];
  /** The types with the lowest accuracy, worst first. */
  tips: SkillTip[];
  /** The fewest further winners or errors that would complete `tips`. */
  missingShotCount: number;
  shotTypes: ShotTypeStats[];
  shotPatterns: ShotPatterns;
  pointStats: PointStats;
};

/** Computes all that the Skill Estimate screen and the trainer's report show. */
export function computeSkillReport(
  history: PlayerHistory,
  today: LocalDate,
): SkillReport | LockedSkillLevel {
  const estimates = computeSkillHistory(history);
  const periodStartDate = getPeriodStart('last3Months', today);
  const skillLevel = getSkillLevel(estimates, history.matches.length, periodStartDate);
  if (skillLevel.status === 'locked') return skillLevel;

  const matches = history.matches.slice(-SKILL_WINDOW_SIZE);
  const shotTypes = computeShotTypeStats(matches);
  return {
    ...skillLevel,
    estimates,
    tips: sortByAccuracy(shotTypes, 'asc')
      .slice(0, TIP_COUNT)
      .map(({ type, accuracy }) => ({ type, accuracy, ...SHOT_ADVICE[type] })),
    missingShotCount: countMissingShots(shotTypes),
    shotTypes,
    shotPatterns: computeShotPatterns(matches),
    pointStats: computePointStats({ matches }),
  };
}

function countMissingShots(shotTypes: ShotTypeStats[]): number {
  const missingCounts = shotTypes.map((stats) => stats.accuracy.missingCount);
  return sum(missingCounts.sort((first, second) => first - second).slice(0, TIP_COUNT));
}
