import type { CompletedMatch } from '../matches/types';
import { isSuperTieBreakSet } from '../scoring/matchSets';
import { GAMES_TO_WIN, getLeader, isSetWonByUs, SETS_TO_WIN } from '../scoring/score';
import type { SetScore, Team } from '../scoring/types';
import { computeGroupWinRate, listMatchIds, type MatchRate } from './results';
import { toRate, type Rate } from './winCount';

/** The "How you win" card. */
export type WinBreakdown = {
  friendly: MatchRate;
  competitive: MatchRate;
  afterWinningFirstSet: MatchRate;
  afterLosingFirstSet: MatchRate;
  decidingSets: MatchRate;
  tieBreaks: MatchRate;
  sets: Rate;
};

export function computeWinBreakdown(matches: CompletedMatch[]): WinBreakdown {
  const rateMatches = (isIncluded: (match: CompletedMatch) => boolean): MatchRate =>
    computeGroupWinRate(matches.filter(isIncluded));
  return {
    friendly: rateMatches((match) => match.type === 'friendly'),
    competitive: rateMatches((match) => match.type === 'competitive'),
    afterWinningFirstSet: rateMatches((match) => getFirstSetWinner(match) === 'us'),
    afterLosingFirstSet: rateMatches((match) => getFirstSetWinner(match) === 'them'),
    decidingSets: rateIncludedSets(matches, (_set, setIndex) => setIndex === SETS_TO_WIN),
    tieBreaks: rateIncludedSets(matches, isDecidedByTieBreak),
    sets: rateSets(matches.flatMap((match) => match.sets)),
  };
}

function rateIncludedSets(
  matches: CompletedMatch[],
  isIncluded: (set: SetScore, setIndex: number) => boolean,
): MatchRate {
  const includedMatches = matches.filter((match) => match.sets.some(isIncluded));
  const sets = includedMatches.flatMap((match) => match.sets.filter(isIncluded));
  return { ...rateSets(sets), matchIds: listMatchIds(includedMatches) };
}

function rateSets(sets: SetScore[]): Rate {
  return toRate({ wonCount: sets.filter(isSetWonByUs).length, totalCount: sets.length });
}

function getFirstSetWinner({ sets }: CompletedMatch): Team | null {
  return sets[0] ? getLeader(sets[0]) : null;
}

/** A 7–6 set that was entered by result may lack its tie-break points. */
function isDecidedByTieBreak(set: SetScore): boolean {
  return isSuperTieBreakSet(set) || Math.min(set.us, set.them) === GAMES_TO_WIN;
}
