import { orderBy } from 'es-toolkit';

import type { LocalDate } from '../calendar/localDate';
import type { CompletedMatch } from '../matches/types';
import { computeLevelProgress, type LevelProgress } from './levels';
import { listWeekDates } from './monthGrid';
import { collectActiveDays } from './sessions';
import { computeStreak, type Streak } from './streak';
import { BADGE_CODES, type EarnedBadge, type ProgressRecords, type SessionKind } from './types';
import { computeTotalXp } from './xp';

const RECENT_MATCH_COUNT = 3;

export type WeekDay = { date: LocalDate; kind: SessionKind | null };

export type HomeFigures = {
  streak: Streak;
  /** Monday to Sunday of the current week. */
  weekDays: WeekDay[];
  levelProgress: LevelProgress;
  lastBadge: EarnedBadge | null;
  /** Newest first. */
  recentMatches: CompletedMatch[];
};

export function computeHomeFigures(
  records: ProgressRecords,
  earnedBadges: readonly EarnedBadge[],
  today: LocalDate,
): HomeFigures {
  const activeDays = collectActiveDays(records);
  const [lastBadge = null] = orderBy(
    earnedBadges,
    ['earnedDate', (badge) => BADGE_CODES.indexOf(badge.id)],
    ['desc', 'asc'],
  );

  return {
    streak: computeStreak(activeDays, today),
    weekDays: listWeekDates(today).map((date) => ({ date, kind: activeDays.get(date) ?? null })),
    levelProgress: computeLevelProgress(computeTotalXp(records)),
    lastBadge,
    recentMatches: orderBy(records.matches, ['startAt'], ['desc']).slice(0, RECENT_MATCH_COUNT),
  };
}
