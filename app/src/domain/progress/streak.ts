import { millisecondsInDay } from 'date-fns/constants';

import type { LocalDate } from '../calendar/localDate';
import type { ActiveDays } from './sessions';

export type Streak = { dayCount: number; longestDayCount: number; isTodayActive: boolean };

/** An active day, and the length of the streak that ends on it. */
type StreakDay = { date: LocalDate; dayCount: number };

/** Returns the active days, oldest first. */
export function listStreakDays(activeDays: ActiveDays): StreakDay[] {
  let previousDayNumber = -Infinity;
  let dayCount = 0;
  return [...activeDays.keys()].sort().map((date) => {
    const dayNumber = getDayNumber(date);
    dayCount = dayNumber === previousDayNumber + 1 ? dayCount + 1 : 1;
    previousDayNumber = dayNumber;
    return { date, dayCount };
  });
}

export function computeStreak(activeDays: ActiveDays, today: LocalDate): Streak {
  const streakDays = listStreakDays(activeDays);
  const todayNumber = getDayNumber(today);
  // Yesterday's streak stands until midnight. After travel westward, tomorrow can be active too.
  const currentDays = streakDays.filter(
    ({ date }) => Math.abs(getDayNumber(date) - todayNumber) <= 1,
  );

  return {
    dayCount: getMaxDayCount(currentDays),
    longestDayCount: getMaxDayCount(streakDays),
    isTodayActive: activeDays.has(today),
  };
}

function getMaxDayCount(streakDays: StreakDay[]): number {
  return streakDays.reduce((maxCount, { dayCount }) => Math.max(maxCount, dayCount), 0);
}

/** `Date.parse` reads a date without a time as UTC, where clock changes do not alter a day's length. */
function getDayNumber(date: LocalDate): number {
  return Date.parse(date) / millisecondsInDay;
}
