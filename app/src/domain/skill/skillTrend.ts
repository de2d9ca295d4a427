import { eachMonthOfInterval, endOfMonth } from 'date-fns';

import { parseLocalDate, toLocalDate, type LocalDate } from '../calendar/localDate';
import { MAX_LEVEL, MIN_LEVEL } from '../players/types';
import type { SkillEstimate } from './skillHistory';

const TREND_POINT_COUNT = 12;

export type DatedLevel = { date: LocalDate; level: number };

/** Returns the level after each of the latest matches, oldest first. */
export function listLevelsByMatch(
  estimates: SkillEstimate[],
  maxCount = TREND_POINT_COUNT,
): DatedLevel[] {
  return estimates.slice(-maxCount).map(({ playedDate, level }) => ({ date: playedDate, level }));
}

/** Returns the level at the end of each of the latest months. It holds through one without play. */
export function listLevelsByMonth(estimates: SkillEstimate[], today: LocalDate): DatedLevel[] {
  const [firstEstimate] = estimates;
  if (!firstEstimate) return [];
  const interval = { start: parseLocalDate(firstEstimate.playedDate), end: parseLocalDate(today) };

  return eachMonthOfInterval(interval)
    .slice(-TREND_POINT_COUNT)
    .flatMap((month) => {
      const date = toLocalDate(endOfMonth(month));
      const estimate = estimates.filter(({ playedDate }) => playedDate <= date).at(-1);
      return estimate ? [{ date, level: estimate.level }] : [];
    });
}

/** Returns the whole levels, at least one apart, between which a chart of `levels` is drawn. */
export function getLevelRange(levels: DatedLevel[]): { min: number; max: number } {
  const values = levels.map(({ level }) => level);
  const min = Math.floor(Math.min(...values, MAX_LEVEL - 1));
  return { min, max: Math.ceil(Math.max(...values, min + 1)) };
}

/** Returns the position of `level` on the scale, from 0 to 1. */
export function getLevelRatio(level: number): number {
  return (level - MIN_LEVEL) / (MAX_LEVEL - MIN_LEVEL);
}
