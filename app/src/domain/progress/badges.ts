import type { LocalDate } from '../calendar/localDate';
import type { CompletedMatch } from '../matches/types';
import { countGames } from '../scoring/matchSets';
import { collectActiveDays } from './sessions';
import { listStreakDays, type Streak } from './streak';
import { BADGE_CODES, type BadgeCode, type EarnedBadge, type ProgressRecords } from './types';

/** The count of wins, days, games, matches or entries at which each badge unlocks. */
const TARGET_COUNTS: Record<BadgeCode, number> = {
  first_win: 1,
  streak_7: 7,
  streak_30: 30,
  longest_streak: 2,
  highest_score: 1,
  matches_10: 10,
  matches_50: 50,
  first_journal: 1,
};

export type BadgeStatus = {
  code: BadgeCode;
  /** `null` while the badge is locked. */
  earnedDate: LocalDate | null;
  /** For `longest_streak` and `highest_score`, the current record. */
  currentCount: number;
  targetCount: number;
};

/** Returns each badge whose condition `records` meet, with the first day on which they met it. */
export function findQualifiedBadges(records: ProgressRecords): Omit<EarnedBadge, 'isAnnounced'>[] {
  const { matches, journalEntries } = records;
  const matchDates = listPlayedDates(matches);
  const streakDays = listStreakDays(collectActiveDays(records));
  const findStreakDate = (dayCount: number): LocalDate | undefined =>
    streakDays.find((day) => day.dayCount === dayCount)?.date;

  const earnedDates: Record<BadgeCode, LocalDate | undefined> = {
    first_win: listPlayedDates(matches.filter(isWin))[0],
    streak_7: findStreakDate(TARGET_COUNTS.streak_7),
    streak_30: findStreakDate(TARGET_COUNTS.streak_30),
    longest_streak: findStreakDate(TARGET_COUNTS.longest_streak),
    highest_score: listPlayedDates(matches.filter((match) => countGames(match).us > 0))[0],
    matches_10: matchDates[TARGET_COUNTS.matches_10 - 1],
    matches_50: matchDates[TARGET_COUNTS.matches_50 - 1],
    first_journal: journalEntries.map((entry) => entry.createdDate).sort()[0],
  };
  return BADGE_CODES.flatMap((id) => {
    const earnedDate = earnedDates[id];
    return earnedDate === undefined ? [] : [{ id, earnedDate }];
  });
}

export function listBadgeStatuses(
  records: ProgressRecords,
  earnedBadges: readonly EarnedBadge[],
  streak: Streak,
): BadgeStatus[] {
  const { matches, journalEntries } = records;
  const currentCounts: Record<BadgeCode, number> = {
    first_win: matches.filter(isWin).length,
    streak_7: streak.dayCount,
    streak_30: streak.dayCount,
    longest_streak: streak.longestDayCount,
    highest_score: matches.reduce((maxCount, match) => Math.max(maxCount, countGames(match).us), 0),
    matches_10: matches.length,
    matches_50: matches.length,
    first_journal: journalEntries.length,
  };
  return BADGE_CODES.map((code) => ({
    code,
    earnedDate: earnedBadges.find((badge) => badge.id === code)?.earnedDate ?? null,
    currentCount: currentCounts[code],
    targetCount: TARGET_COUNTS[code],
  }));
}

function isWin(match: CompletedMatch): boolean {
  return match.result === 'win';
}

function listPlayedDates(matches: readonly CompletedMatch[]): LocalDate[] {
  return matches.map((match) => match.playedDate).sort();
}
