import type { LocalDate } from '../calendar/localDate';
import { listBadgeStatuses, type BadgeStatus } from './badges';
import { computeLevelProgress, listMilestones, type LevelProgress, type Milestone } from './levels';
import { collectActiveDays, type ActiveDays } from './sessions';
import { computeStreak, type Streak } from './streak';
import type { EarnedBadge, ProgressRecords } from './types';
import { listXpEvents, sumXp, type XpEvent } from './xp';

export type ProgressFigures = {
  levelProgress: LevelProgress;
  streak: Streak;
  activeDays: ActiveDays;
  /** Oldest first. */
  xpEvents: XpEvent[];
  badges: BadgeStatus[];
  milestones: Milestone[];
};

export function computeProgressFigures(
  records: ProgressRecords,
  earnedBadges: readonly EarnedBadge[],
  today: LocalDate,
): ProgressFigures {
  const activeDays = collectActiveDays(records);
  const streak = computeStreak(activeDays, today);
  const xpEvents = listXpEvents(records);

  return {
    levelProgress: computeLevelProgress(sumXp(xpEvents)),
    streak,
    activeDays,
    xpEvents,
    badges: listBadgeStatuses(records, earnedBadges, streak),
    milestones: listMilestones(xpEvents),
  };
}
