import { millisecondsInMinute } from 'date-fns/constants';

import type { LocalDate } from '../calendar/localDate';
import type { CompletedMatch } from '../matches/types';
import { countGames } from '../scoring/matchSets';
import type { PlayerHistory } from './playerHistory';

export const RECORD_KINDS = [
  'longestWinStreak',
  'mostGamesWon',
  'largestComeback',
  'longestPointRun',
  'mostWinners',
  'longestMatch',
] as const;
export type RecordKind = (typeof RECORD_KINDS)[number];

/** `value` is in milliseconds for `longestMatch`, and a count for every other kind. */
export type PersonalRecord = { value: number; matchId: string; playedDate: LocalDate };

export type PersonalRecords = Record<RecordKind, PersonalRecord | null>;

export type NewRecord = { kind: RecordKind; value: number; previousValue: number };

export function computeRecords(matches: CompletedMatch[]): PersonalRecords {
  const winStreaks = listWinStreaks(matches);
  return {
    longestWinStreak: findRecord(matches, (_match, index) => winStreaks[index]),
    mostGamesWon: findRecord(matches, (match) => countGames(match).us),
    largestComeback: findRecord(matches, (match) => match.summary?.largestComeback),
    longestPointRun: findRecord(matches, (match) => match.summary?.longestPointRun),
    mostWinners: findRecord(matches, (match) => match.summary?.accuracy.wonCount),
    longestMatch: findRecord(matches, getRoundedDurationMs),
  };
}

/** Returns the all-time records that the match took from another match. */
export function findNewRecords({ matches }: PlayerHistory, matchId: string): NewRecord[] {
  const records = computeRecords(matches);
  const previousRecords = computeRecords(matches.filter((match) => match.id !== matchId));
  return RECORD_KINDS.flatMap((kind) => {
    const record = records[kind];
    const previous = previousRecords[kind];
    if (record?.matchId !== matchId || !previous || record.value <= previous.value) return [];
    return [{ kind, value: record.value, previousValue: previous.value }];
  });
}

/** Returns the earliest match with the highest value above zero. */
function findRecord(
  matches: CompletedMatch[],
  getValue: (match: CompletedMatch, index: number) => number | null | undefined,
): PersonalRecord | null {
  return matches.reduce<PersonalRecord | null>((record, match, index) => {
    const value = getValue(match, index) ?? 0;
    if (value <= (record?.value ?? 0)) return record;
    return { value, matchId: match.id, playedDate: match.playedDate };
  }, null);
}

/** Rounds to the minutes that are shown, so that a new record never reads the same as the old. */
function getRoundedDurationMs({ summary }: CompletedMatch): number {
  return Math.round((summary?.durationMs ?? 0) / millisecondsInMinute) * millisecondsInMinute;
}

/** Returns the length of the win streak after each match. */
function listWinStreaks(matches: CompletedMatch[]): number[] {
  let streak = 0;
  return matches.map(({ result }) => {
    if (result === 'win') streak += 1;
    if (result === 'loss') streak = 0;
    return streak;
  });
}
