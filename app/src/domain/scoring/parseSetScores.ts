import { dropRightWhile } from 'es-toolkit';

import type { MatchSets } from '../matches/types';
import { isSuperTieBreakSet, listPlayedSets } from './matchSets';
import {
  GAMES_TO_WIN,
  getLeader,
  getMatchWinner,
  isSuperTieBreakAt,
  SUPER_TIE_BREAK_POINTS_TO_WIN,
} from './score';
import { findExcessScoreError, findFullSetError, isFullSetFinished, isWonByTwo } from './setRules';
import type { MatchFormat, SetScore, Team, TeamCounts } from './types';

const COUNT_PATTERN = /^\d{1,2}$/;

type CountsInput = Record<Team, string>;

/**
 * One set as typed. In a super tie-break, `us` and `them` are its points. `tieBreak` may stay blank,
 * and is read only where `acceptsTieBreakInput` is true.
 */
export type SetScoreInput = CountsInput & { tieBreak?: CountsInput };

export type ParsedSetScores =
  { isValid: true; matchSets: MatchSets } | { isValid: false; setIndex: number; message: string };

type ParsedSet = { set: SetScore; isFinished: boolean } | { message: string };

/** Parses typed sets. Trailing blank or 0–0 sets were not played; the last set may be unfinished. */
export function parseSetScores(format: MatchFormat, inputs: SetScoreInput[]): ParsedSetScores {
  const playedInputs = dropRightWhile(inputs, isUnplayed);
  if (playedInputs.length === 0) return rejectSet(0, 'Enter the score of the first set.');

  const matchSets: MatchSets = { sets: [], unfinishedSet: null };
  for (const [setIndex, input] of playedInputs.entries()) {
    if (getMatchWinner(matchSets.sets)) {
      return rejectSet(setIndex, 'The match was already won before this set.');
    }
    const parsedSet = parseSet(format, input, setIndex);
    if ('message' in parsedSet) return rejectSet(setIndex, parsedSet.message);
    if (parsedSet.isFinished) matchSets.sets.push(parsedSet.set);
    else if (setIndex === playedInputs.length - 1) matchSets.unfinishedSet = parsedSet.set;
    else return rejectSet(setIndex, 'Only the last set can be unfinished.');
  }
  return { isValid: true, matchSets };
}

/** Tells whether the typed set reached 6–6, so that its tie-break points can be entered. */
export function acceptsTieBreakInput(
  format: MatchFormat,
  input: SetScoreInput,
  setIndex: number,
): boolean {
  const games = toCounts(input);
  return !isSuperTieBreakAt(format, setIndex) && Math.min(games.us, games.them) === GAMES_TO_WIN;
}

/** The inverse of `parseSetScores`, to edit a stored result. */
export function toSetScoreInputs(matchSets: MatchSets): SetScoreInput[] {
  return listPlayedSets(matchSets).map((set) => {
    if (!set.tieBreak) return toInput(set);
    if (isSuperTieBreakSet(set)) return toInput(set.tieBreak);
    return { ...toInput(set), tieBreak: toInput(set.tieBreak) };
  });
}

function parseSet(format: MatchFormat, input: SetScoreInput, setIndex: number): ParsedSet {
  const syntaxError = findSyntaxError(input, 'score');
  if (syntaxError) return { message: syntaxError };
  if (isSuperTieBreakAt(format, setIndex)) return parseSuperTieBreak(toCounts(input));
  const tieBreakInput = acceptsTieBreakInput(format, input, setIndex) ? input.tieBreak : undefined;
  return parseFullSet(toCounts(input), tieBreakInput);
}

function parseFullSet(games: TeamCounts, tieBreakInput: CountsInput | undefined): ParsedSet {
  const set: SetScore = { ...games };
  if (tieBreakInput && !isUnplayed(tieBreakInput)) {
    const syntaxError = findSyntaxError(tieBreakInput, 'tie-break points');
    if (syntaxError) return { message: syntaxError };
    set.tieBreak = toCounts(tieBreakInput);
  }
  const message = findFullSetError(set);
  return message ? { message } : { set, isFinished: isFullSetFinished(set) };
}

function parseSuperTieBreak(points: TeamCounts): ParsedSet {
  const message = findExcessScoreError(points, SUPER_TIE_BREAK_POINTS_TO_WIN, 'super tie-break');
  if (message) return { message };
  const winner = isWonByTwo(points, SUPER_TIE_BREAK_POINTS_TO_WIN) ? getLeader(points) : null;
  const set = { us: winner === 'us' ? 1 : 0, them: winner === 'them' ? 1 : 0, tieBreak: points };
  return { set, isFinished: winner !== null };
}

function findSyntaxError(input: CountsInput, subject: string): string | null {
  const texts = [input.us.trim(), input.them.trim()];
  if (texts.includes('')) return `Enter the ${subject} of both teams.`;
  return texts.every((text) => COUNT_PATTERN.test(text)) ? null : 'Use whole numbers from 0 to 99.';
}

function isUnplayed(input: CountsInput): boolean {
  const { us, them } = toCounts(input);
  return us === 0 && them === 0;
}

function toCounts({ us, them }: CountsInput): TeamCounts {
  return { us: Number(us), them: Number(them) };
}

function toInput({ us, them }: TeamCounts): CountsInput {
  return { us: String(us), them: String(them) };
}

function rejectSet(setIndex: number, message: string): ParsedSetScores {
  return { isValid: false, setIndex, message };
}
