import type { LocalDate } from '../domain/calendar/localDate';
import type { MatchResult } from '../domain/matches/types';
import type { Streak } from '../domain/progress/streak';
import type { SessionKind } from '../domain/progress/types';
import type { XpEvent } from '../domain/progress/xp';
import { formatLongDay } from './dates';
import { formatCount } from './numbers';

export const XP_SOURCE_LABELS: Record<XpEvent['source'], string> = {
  match: 'Match',
  training: 'Training',
  recovery: 'Recovery',
  journal: 'Journal entry',
};

const RESULT_VERBS: Record<MatchResult, string> = { win: 'Beat', loss: 'Lost to', none: 'Played' };

/** `Beat Ana & Pablo`. */
export function formatMatchActivity(result: MatchResult, opponentNames: string): string {
  return `${RESULT_VERBS[result]} ${opponentNames}`;
}

export function formatXp(points: number): string {
  return `${formatCount(points)} XP`;
}

export function formatXpGain(points: number): string {
  return `+${formatXp(points)}`;
}

export function formatStreak(dayCount: number): string {
  return `${formatCount(dayCount)} day streak`;
}

export function formatStreakState({ dayCount, isTodayActive }: Streak): string {
  if (isTodayActive) return 'Today counts towards your streak.';
  if (dayCount > 0) return 'Today is still open. Any session keeps your streak.';
  return 'Play or log a session today to start a streak.';
}

/** The accessible name of a day in the week strip or the calendar. */
export function formatDayActivity(date: LocalDate, kind: SessionKind | null): string {
  return `${formatLongDay(date)}: ${kind === null ? 'No session' : XP_SOURCE_LABELS[kind]}`;
}
