import type { LocalDate } from '../calendar/localDate';
import type { CompletedMatch } from '../matches/types';
import type { ProgressRecords } from './types';
import { computeTotalXp, getMatchXp, type XpEvent } from './xp';

const MILESTONE_LEVELS = [1, 5, 10, 15, 20, 30];

export type LevelProgress = {
  level: number;
  totalXp: number;
  nextLevelXp: number;
  /** From 0 at this level's threshold to 1 at the next. */
  ratio: number;
};

export type Milestone = { level: number; requiredXp: number; reachedDate: LocalDate | null };

type MatchReward = { gainedXp: number; levelProgress: LevelProgress; isLevelUp: boolean };

function getRequiredXp(level: number): number {
  return (100 * level * (level + 1)) / 2;
}

export function computeLevelProgress(totalXp: number): LevelProgress {
  let level = 0;
  while (totalXp >= getRequiredXp(level + 1)) level += 1;

  const levelXp = getRequiredXp(level);
  const nextLevelXp = getRequiredXp(level + 1);
  return { level, totalXp, nextLevelXp, ratio: (totalXp - levelXp) / (nextLevelXp - levelXp) };
}

/** `events` must be oldest first. */
export function listMilestones(events: XpEvent[]): Milestone[] {
  return MILESTONE_LEVELS.map((level) => {
    const requiredXp = getRequiredXp(level);
    return { level, requiredXp, reachedDate: findReachedDate(events, requiredXp) };
  });
}

function findReachedDate(events: XpEvent[], requiredXp: number): LocalDate | null {
  let totalXp = 0;
  for (const { date, points } of events) {
    totalXp += points;
    if (totalXp >= requiredXp) return date;
  }
  return null;
}

/** `records` must include `match`. */
export function computeMatchReward(records: ProgressRecords, match: CompletedMatch): MatchReward {
  const gainedXp = getMatchXp(match);
  const levelProgress = computeLevelProgress(computeTotalXp(records));
  const previousLevel = computeLevelProgress(levelProgress.totalXp - gainedXp).level;
  return { gainedXp, levelProgress, isLevelUp: levelProgress.level > previousLevel };
}
