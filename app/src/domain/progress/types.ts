import type { LocalDate } from '../calendar/localDate';
import type { JournalEntry } from '../journal/types';
import type { CompletedMatch } from '../matches/types';

export const LOGGED_SESSION_KINDS = ['training', 'recovery'] as const;
export type LoggedSessionKind = (typeof LOGGED_SESSION_KINDS)[number];
export type SessionKind = 'match' | LoggedSessionKind;

/** A session that the player logs. Match sessions are derived from completed matches. */
export type LoggedSession = { id: string; kind: LoggedSessionKind; date: LocalDate };

export const BADGE_CODES = [
  'first_win',
  'streak_7',
  'streak_30',
  'longest_streak',
  'highest_score',
  'matches_10',
  'matches_50',
  'first_journal',
] as const;
export type BadgeCode = (typeof BADGE_CODES)[number];

export type EarnedBadge = { id: BadgeCode; earnedDate: LocalDate; isAnnounced: boolean };

/** The records from which XP, streaks and badges are derived, each list in any order. */
export type ProgressRecords = {
  matches: readonly CompletedMatch[];
  sessions: readonly LoggedSession[];
  journalEntries: readonly JournalEntry[];
};
