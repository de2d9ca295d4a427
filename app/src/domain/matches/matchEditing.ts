import { maxBy } from 'es-toolkit';

import type { Mate } from '../players/types';
import { getMatchWinner } from '../scoring/score';
import type { MatchFormat } from '../scoring/types';
import { completeMatch, getMateLevel, getStartDate } from './lifecycle';
import type { CompletedMatch, Match, MatchDetails, MatchResult } from './types';

const FIRST_MATCH_FORMAT: MatchFormat = { deuceRule: 'goldenPoint', finalSetFormat: 'full' };

export type MatchChanges = Omit<MatchDetails, 'id' | 'createdAt'>;

export type EnteredResult = Pick<
  CompletedMatch,
  'startAt' | 'format' | 'sets' | 'unfinishedSet' | 'result'
>;

/** Returns the format and the partner of the match that was created last. */
export function getMatchDefaults(
  matches: readonly Match[],
  mates: readonly Mate[],
): { format: MatchFormat; partner: Mate | null } {
  const lastMatch = maxBy(matches, (match) => Date.parse(match.createdAt));
  return {
    format: lastMatch?.format ?? FIRST_MATCH_FORMAT,
    partner: mates.find((mate) => mate.id === lastMatch?.partnerId && !mate.isDeleted) ?? null,
  };
}

export function isResultOnly(match: Match): match is CompletedMatch & { summary: null } {
  return match.status === 'completed' && match.summary === null;
}

/** Tells whether Finish ended a scored match, so that its result is the player's choice. */
export function isFinishedEarly(match: Match): match is CompletedMatch {
  return match.status === 'completed' && match.summary !== null && !getMatchWinner(match.sets);
}

export function applyChosenResult(match: Match, result: MatchResult | null): Match {
  return result && isFinishedEarly(match) ? { ...match, result } : match;
}

export function editMatch(match: Match, changes: MatchChanges, mates: readonly Mate[]): Match {
  if (match.status === 'completed') return editCompletedMatch(match, changes, mates);
  return { ...match, ...changes };
}

/** Completes a planned match from its set scores, or corrects a result that was entered so. */
export function applyEnteredResult(
  match: Match,
  enteredResult: EnteredResult,
  mates: readonly Mate[],
): CompletedMatch {
  if (match.status === 'completed') return editCompletedMatch(match, enteredResult, mates);
  const { startAt, format, ...outcome } = enteredResult;
  return completeMatch({ ...match, startAt, format }, { ...outcome, summary: null }, mates);
}

/**
 * `playedDate` stays unless the day was changed, since the phone may be in another time zone by now.
 * An opponent who stays keeps the level saved at completion; a new one brings their current level.
 */
function editCompletedMatch(
  match: CompletedMatch,
  changes: MatchChanges | EnteredResult,
  mates: readonly Mate[],
): CompletedMatch {
  const editedMatch = { ...match, ...changes };
  const startDate = getStartDate(editedMatch);

  function getLevel(mateId: string): number | null {
    const savedLevel = match.opponentLevels[match.opponentIds.indexOf(mateId)];
    return savedLevel === undefined ? getMateLevel(mates, mateId) : savedLevel;
  }

  return {
    ...editedMatch,
    playedDate: startDate === getStartDate(match) ? match.playedDate : startDate,
    opponentLevels: [getLevel(editedMatch.opponentIds[0]), getLevel(editedMatch.opponentIds[1])],
  };
}
