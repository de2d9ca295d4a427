import { orderBy } from 'es-toolkit';

import type { CompletedMatch } from '../matches/types';
import { SET_INDEXES } from '../scoring/score';
import type { MatchSummary, ShotPair } from './matchSummary';
import { listSummaries } from './playerHistory';
import { computeAccuracy } from './shotTypeStats';
import { mergeShotPairs } from './summarizeShots';
import { subtractWinCount, sumRate, toRate, type Rate } from './winCount';

const MAX_PAIR_COUNT = 5;

/** Accuracy by circumstance, and the commonest shot pairs. */
export type ShotPatterns = {
  inWins: Rate;
  inLosses: Rate;
  /** Always three entries. */
  bySet: Rate[];
  onServe: Rate;
  onReturn: Rate;
  onPressurePoints: Rate;
  onOtherPoints: Rate;
  /** Commonest first. */
  pairs: (ShotPair & { accuracy: Rate })[];
};

export function computeShotPatterns(matches: CompletedMatch[]): ShotPatterns {
  const summaries = listSummaries(matches);
  const onPressurePoints = sumRate(summaries, (summary) => summary.pressureAccuracy);
  return {
    inWins: computeAccuracy(matches.filter((match) => match.result === 'win')),
    inLosses: computeAccuracy(matches.filter((match) => match.result === 'loss')),
    bySet: SET_INDEXES.map((index) =>
      sumRate(summaries, (summary) => summary.accuracyBySet[index]),
    ),
    onServe: sumRate(summaries, (summary) => summary.serveAccuracy),
    onReturn: sumRate(summaries, (summary) => summary.returnAccuracy),
    onPressurePoints,
    onOtherPoints: toRate(subtractWinCount(computeAccuracy(matches), onPressurePoints)),
    pairs: listCommonestPairs(summaries),
  };
}

function listCommonestPairs(summaries: MatchSummary[]): ShotPatterns['pairs'] {
  const pairs = mergeShotPairs(summaries.flatMap((summary) => summary.shotPairs)).map((pair) => ({
    ...pair,
    accuracy: toRate({
      wonCount: pair.winnerCount,
      totalCount: pair.winnerCount + pair.errorCount,
    }),
  }));
  const sortedPairs = orderBy(pairs, [(pair) => pair.accuracy.totalCount, 'winnerCount'], ['desc']);
  return sortedPairs.slice(0, MAX_PAIR_COUNT);
}
