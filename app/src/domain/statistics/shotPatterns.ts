import { orderBy } from 'es-toolkit';

import type { CompletedMatch } from '../matches/types';
import { SET_INDEXES } from '../scoring/score';
import type { ShotPair } from './matchSummary';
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
  pairs: ShotPair[];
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
    pairs: orderBy(
      mergeShotPairs(summaries.flatMap((summary) => summary.shotPairs)),
      [(pair) => pair.winnerCount + pair.errorCount, 'winnerCount'],
      ['desc', 'desc'],
    ).slice(0, MAX_PAIR_COUNT),
  };
}
