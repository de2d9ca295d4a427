import { listPlayedSets } from '../scoring/matchSets';
import { THIRD_SET_INDEX } from '../scoring/score';
import type { MatchFormat } from '../scoring/types';
import { isResultOnly } from './matchEditing';
import type { Match } from './types';

/** The part of a match's format that can no longer change. */
export type FormatLock = 'none' | 'finalSet' | 'all';

/** `hasLivePoints` is read only for a live match, whose points are in its log. */
export function getFormatLock(match: Match, hasLivePoints: boolean): FormatLock {
  if (match.status === 'planned' || (match.status === 'live' && !hasLivePoints)) return 'none';
  if (!isResultOnly(match)) return 'all';
  return listPlayedSets(match)[THIRD_SET_INDEX] ? 'finalSet' : 'none';
}

/** Returns `requestedFormat` with the locked part of `currentFormat` kept. */
export function applyFormatLock(
  currentFormat: MatchFormat,
  requestedFormat: MatchFormat,
  lock: FormatLock,
): MatchFormat {
  if (lock === 'none') return requestedFormat;
  if (lock === 'all') return currentFormat;
  return { ...requestedFormat, finalSetFormat: currentFormat.finalSetFormat };
}
