import { isPressurePoint } from '../scoring/pointSituation';
import type { PlayedPoint } from '../scoring/replayLog';
import type { Score } from '../scoring/score';
import type { Shot, ShotType } from '../scoring/types';
import type { ShotPair, ShotSummary, ShotTypeCounts } from './matchSummary';
import { createWinCount, recordCase } from './winCount';

const OUTCOME_KEYS = { winner: 'winnerCount', error: 'errorCount', inPlay: 'inPlayCount' } as const;
const SERVE_ACCURACY_KEYS = { us: 'serveAccuracy', them: 'returnAccuracy' } as const;

/** `initialScore` is the context of shots that were tagged in a match without any point. */
export function summarizeShots(
  shots: Shot[],
  playedPoints: PlayedPoint[],
  initialScore: Score,
): ShotSummary {
  const lastSetIndex = playedPoints.at(-1)?.scoreBefore.sets.length ?? 0;
  const summary: ShotSummary = {
    shotsByType: countShotsByType(shots),
    accuracy: createWinCount(),
    accuracyBySet: Array.from({ length: lastSetIndex + 1 }, createWinCount),
    serveAccuracy: createWinCount(),
    returnAccuracy: createWinCount(),
    pressureAccuracy: createWinCount(),
    shotPairs: countShotPairs(shots),
  };
  for (const { pointIndex, outcome } of shots) {
    if (outcome === 'inPlay') continue;
    const score = playedPoints[pointIndex]?.scoreBefore ?? initialScore;
    recordAccuracy(summary, score, outcome === 'winner');
  }
  return summary;
}

function recordAccuracy(summary: ShotSummary, score: Score, isWinner: boolean): void {
  const setAccuracy = summary.accuracyBySet[score.sets.length];
  recordCase(summary.accuracy, isWinner);
  if (setAccuracy) recordCase(setAccuracy, isWinner);
  if (score.servingTeam) recordCase(summary[SERVE_ACCURACY_KEYS[score.servingTeam]], isWinner);
  if (isPressurePoint(score)) recordCase(summary.pressureAccuracy, isWinner);
}

function countShotsByType(shots: Shot[]): ShotTypeCounts[] {
  const countsByType: Partial<Record<ShotType, ShotTypeCounts>> = {};
  for (const { type, outcome } of shots) {
    const counts = (countsByType[type] ??= { type, winnerCount: 0, errorCount: 0, inPlayCount: 0 });
    counts[OUTCOME_KEYS[outcome]] += 1;
  }
  return Object.values(countsByType);
}

function countShotPairs(shots: Shot[]): ShotPair[] {
  const pairs: ShotPair[] = [];
  shots.forEach((setup, index) => {
    const finish = shots[index + 1];
    if (finish?.pointIndex !== setup.pointIndex) return;
    if (setup.outcome !== 'inPlay' || finish.outcome === 'inPlay') return;
    pairs.push({
      setupType: setup.type,
      finishType: finish.type,
      winnerCount: finish.outcome === 'winner' ? 1 : 0,
      errorCount: finish.outcome === 'error' ? 1 : 0,
    });
  });
  return mergeShotPairs(pairs);
}

/** Returns one pair for each combination of types in `pairs`, with the summed counts. */
export function mergeShotPairs(pairs: ShotPair[]): ShotPair[] {
  const totals: Partial<Record<ShotType, Partial<Record<ShotType, ShotPair>>>> = {};
  for (const { setupType, finishType, winnerCount, errorCount } of pairs) {
    const setupTotals = (totals[setupType] ??= {});
    const total = (setupTotals[finishType] ??= {
      setupType,
      finishType,
      winnerCount: 0,
      errorCount: 0,
    });
    total.winnerCount += winnerCount;
    total.errorCount += errorCount;
  }
  return Object.values(totals).flatMap((setupTotals) => Object.values(setupTotals));
}
