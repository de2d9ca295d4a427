import { min } from 'date-fns';
import { z } from 'zod';

import { getResultFromSets } from '../scoring/matchSets';
import { parseSetScores, toSetScoreInputs, type SetScoreInput } from '../scoring/parseSetScores';
import { countSetsWon, getMatchWinner, SET_INDEXES, THIRD_SET_INDEX } from '../scoring/score';
import type { MatchFormat } from '../scoring/types';
import type { EnteredResult } from './matchEditing';
import { MATCH_RESULTS, type Match, type MatchResult, type MatchSets } from './types';

const BLANK_COUNTS = { us: '', them: '' };

export type ResultFormValues = {
  startAt: Date;
  format: MatchFormat;
  sets: Required<SetScoreInput>[];
  /** The player's answer for an undecided match; `null` follows the leader in finished sets. */
  chosenResult: MatchResult | null;
};

export function createResultFormSchema(
  getNow: () => Date,
): z.ZodType<EnteredResult, ResultFormValues> {
  return z
    .object({
      startAt: z
        .date()
        .refine((startAt) => startAt <= getNow(), 'A result cannot be entered for the future'),
      format: z.custom<MatchFormat>(),
      sets: z.custom<ResultFormValues['sets']>(),
      chosenResult: z.enum(MATCH_RESULTS).nullable(),
    })
    .transform(({ startAt, format, sets, chosenResult }, context) => {
      const parsed = parseSetScores(format, sets);
      if (!parsed.isValid) {
        const { setIndex, message } = parsed;
        context.addIssue({ code: 'custom', path: ['sets', setIndex], message });
        return z.NEVER;
      }
      const result = resolveResult(parsed.matchSets, chosenResult);
      return { ...parsed.matchSets, startAt: startAt.toISOString(), format, result };
    });
}

/** A match that was planned for later starts with `now` as its time. */
export function toResultFormValues(match: Match, now: Date): ResultFormValues {
  const isCompleted = match.status === 'completed';
  const inputs = isCompleted ? toSetScoreInputs(match) : [];
  const hasChosenResult = isCompleted && match.result !== getResultFromSets(match.sets);

  return {
    startAt: isCompleted ? new Date(match.startAt) : min([match.startAt, now]),
    format: match.format,
    sets: SET_INDEXES.map((index) => ({
      ...BLANK_COUNTS,
      tieBreak: BLANK_COUNTS,
      ...inputs[index],
    })),
    chosenResult: hasChosenResult ? match.result : null,
  };
}

/** Returns how valid sets without a winner would count, and `null` for any other sets. */
export function getUndecidedResult(values: ResultFormValues): MatchResult | null {
  const parsed = parseSetScores(values.format, values.sets);
  if (!parsed.isValid || getMatchWinner(parsed.matchSets.sets)) return null;
  return resolveResult(parsed.matchSets, values.chosenResult);
}

/** Tells whether the third set has text, or the games of the first two make it one set all. */
export function isThirdSetNeeded(format: MatchFormat, inputs: SetScoreInput[]): boolean {
  const hasText = inputs.slice(THIRD_SET_INDEX).some(({ us, them }) => us !== '' || them !== '');
  const games = inputs.slice(0, THIRD_SET_INDEX).map(({ us, them }) => ({ us, them }));
  const parsed = parseSetScores(format, games);
  const setsWon = countSetsWon(parsed.isValid ? parsed.matchSets.sets : []);
  return hasText || (setsWon.us === 1 && setsWon.them === 1);
}

/** Tells whether every typed set is finished and the match is still undecided. */
export function isNextSetExpected(format: MatchFormat, inputs: SetScoreInput[]): boolean {
  const parsed = parseSetScores(format, inputs);
  return (
    parsed.isValid && !parsed.matchSets.unfinishedSet && !getMatchWinner(parsed.matchSets.sets)
  );
}

/**
 * Tells whether focus can move on after `text` was typed. Games have one digit, while a 1
 * in a tie-break may be the start of 10 or more.
 */
export function isCountComplete(text: string, isTieBreak: boolean): boolean {
  return /^\d+$/.test(text) && !(isTieBreak && text === '1');
}

function resolveResult({ sets }: MatchSets, chosenResult: MatchResult | null): MatchResult {
  return chosenResult === null || getMatchWinner(sets) ? getResultFromSets(sets) : chosenResult;
}
