import type { BadgeStatus } from '../domain/progress/badges';
import type { BadgeCode } from '../domain/progress/types';
import { formatQuantity } from './numbers';

/** `goal` describes a locked badge, and `achievement` an earned one. */
type BadgeLabels = { name: string; goal: string; achievement: string };

export const BADGE_LABELS: Record<BadgeCode, BadgeLabels> = {
  first_win: { name: 'First Win', goal: 'Win a match.', achievement: 'You won your first match.' },
  streak_7: {
    name: '7-Day Streak',
    goal: 'Play, train or recover on 7 days in a row.',
    achievement: 'You kept a streak going for a whole week.',
  },
  streak_30: {
    name: '30-Day Streak',
    goal: 'Play, train or recover on 30 days in a row.',
    achievement: 'You kept a streak going for 30 days.',
  },
  longest_streak: {
    name: 'Best Streak',
    goal: 'Play, train or recover on 2 days in a row.',
    achievement: 'You set a personal best for days in a row.',
  },
  highest_score: {
    name: 'Most Games',
    goal: 'Complete a match with at least one game won.',
    achievement: 'You set a personal best for games won in a match.',
  },
  matches_10: {
    name: '10 Matches',
    goal: 'Complete 10 matches.',
    achievement: 'You completed your 10th match.',
  },
  matches_50: {
    name: '50 Matches',
    goal: 'Complete 50 matches.',
    achievement: 'You completed your 50th match.',
  },
  first_journal: {
    name: 'First Entry',
    goal: 'Write a journal entry.',
    achievement: 'You wrote your first journal entry.',
  },
};

/** `4 of 30`. */
export function formatBadgeProgress({ currentCount, targetCount }: BadgeStatus): string {
  return `${Math.min(currentCount, targetCount)} of ${targetCount}`;
}

/** Returns `null` for a badge that tracks no personal best. */
export function formatBadgeRecord({ code, currentCount }: BadgeStatus): string | null {
  if (code === 'longest_streak') return formatQuantity(currentCount, 'day');
  if (code === 'highest_score') return formatQuantity(currentCount, 'game');
  return null;
}
