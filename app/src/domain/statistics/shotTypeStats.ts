import { sumBy } from 'es-toolkit';

import type { CompletedMatch } from '../matches/types';
import { SHOT_TYPES, type ShotType } from '../scoring/types';
import type { MatchSummary, ShotCounts } from './matchSummary';
import { listSummaries } from './playerHistory';
import { sumRate, toRate, type Rate } from './winCount';

export type ShotTotals = ShotCounts & {
  /** Shots of any outcome. */
  shotCount: number;
  accuracy: Rate;
};

export type ShotTypeStats = ShotTotals & {
  type: ShotType;
  /** This type's shots among all tagged shots. */
  share: Rate;
};

/** Returns one entry for every shot type, tagged or not, in the order of `SHOT_TYPES`. */
export function computeShotTypeStats(matches: CompletedMatch[]): ShotTypeStats[] {
  const summaries = listSummaries(matches);
  const totalsByType = SHOT_TYPES.map((type) => ({ type, ...sumShotsOfType(summaries, type) }));
  const totalCount = sumBy(totalsByType, (totals) => totals.shotCount);
  return totalsByType.map((totals) => ({
    ...totals,
    share: toRate({ wonCount: totals.shotCount, totalCount }),
  }));
}

export function sumShotsOfType(summaries: MatchSummary[], type: ShotType): ShotTotals {
  return sumShotCounts(
    summaries
      .map((summary) => summary.shotsByType.find((counts) => counts.type === type))
      .filter((counts) => counts !== undefined),
  );
}

export function sumShotCounts(countsList: ShotCounts[]): ShotTotals {
  const winnerCount = sumBy(countsList, (counts) => counts.winnerCount);
  const errorCount = sumBy(countsList, (counts) => counts.errorCount);
  const inPlayCount = sumBy(countsList, (counts) => counts.inPlayCount);
  return {
    winnerCount,
    errorCount,
    inPlayCount,
    shotCount: winnerCount + errorCount + inPlayCount,
    accuracy: toRate({ wonCount: winnerCount, totalCount: winnerCount + errorCount }),
  };
}

/** Returns the accuracy of all shot types together. */
export function computeAccuracy(matches: CompletedMatch[]): Rate {
  return sumRate(matches, (match) => match.summary?.accuracy);
}

export function hasShotTags({ summary }: CompletedMatch): boolean {
  return summary !== null && summary.shotsByType.length > 0;
}
