import type { CompletedMatch } from '../matches/types';
import { isSuperTieBreakSet } from '../scoring/matchSets';
import { GAMES_TO_WIN, getLeader, isSetWonByUs, SETS_TO_WIN } from '../scoring/score';
import type { SetScore, Team } from '../scoring/types';
import { countWins } from './results';
import { toRate, type Rate } from './winCount';

/** The "How you win" card. */
export type WinBreakdown = {
  friendly: Rate;
  competitive: Rate;
  afterWinningFirstSet: Rate;
  afterLosingFirstSet: Rate;
  sets: Rate;
  decidingSets: Rate;
  tieBreaks: Rate;
};

export function computeWinBreakdown(matches: CompletedMatch[]): WinBreakdown {
  const rateMatches = (isIncluded: (match: CompletedMatch) => boolean): Rate =>
    toRate(countWins(matches.filter(isIncluded)));
  const sets = matches.flatMap((match) => match.sets);
  return {
    friendly: rateMatches((match) => match.type === 'friendly'),
    competitive: rateMatches((match) => match.type === 'competitive'),
    afterWinningFirstSet: rateMatches((match) => getFirstSetWinner(match) === 'us'),
    afterLosingFirstSet: rateMatches((match) => getFirstSetWinner(match) === 'them'),
    sets: rateSets(sets),
    decidingSets: rateSets(matches.flatMap((match) => match.sets.slice(SETS_TO_WIN))),
    tieBreaks: rateSets(sets.filter(isDecidedByTieBreak)),
  };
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
