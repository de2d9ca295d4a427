import { orderBy } from 'es-toolkit';

import type { ShotTypeStats } from './shotTypeStats';

/** The shots of any outcome that a type needs before it can be a weakness. */
export const MIN_WEAKNESS_SHOT_COUNT = 10;
const RANKED_TYPE_COUNT = 2;

export type ShotRanking = {
  /** Best first. */
  strengths: ShotTypeStats[];
  /** Worst first. */
  weaknesses: ShotTypeStats[];
};

export function rankShotTypes(shotTypes: ShotTypeStats[]): ShotRanking {
  const highest = sortByAccuracy(shotTypes, 'desc').slice(0, RANKED_TYPE_COUNT);
  const lowest = sortByAccuracy(shotTypes, 'asc')
    .filter((stats) => stats.shotCount >= MIN_WEAKNESS_SHOT_COUNT)
    .slice(0, RANKED_TYPE_COUNT);
  return {
    strengths: highest.filter((stats) => !lowest.includes(stats) || !hasMoreErrors(stats)),
    weaknesses: lowest.filter((stats) => !highest.includes(stats) || hasMoreErrors(stats)),
  };
}

/** Returns the worst weakness, else the least accurate type, but never a strength of 50% or more. */
export function findWeakestShot(shotTypes: ShotTypeStats[]): ShotTypeStats | undefined {
  const { strengths, weaknesses } = rankShotTypes(shotTypes);
  return [...weaknesses, ...sortByAccuracy(shotTypes, 'asc')].find(
    (stats) => !strengths.includes(stats) || hasMoreErrors(stats),
  );
}

/** Sorts the types that have an accuracy. In either direction, the larger sample wins a tie. */
export function sortByAccuracy(
  shotTypes: ShotTypeStats[],
  direction: 'asc' | 'desc',
): ShotTypeStats[] {
  return orderBy(
    shotTypes.filter((stats) => stats.accuracy.ratio !== null),
    [(stats) => stats.accuracy.ratio, (stats) => stats.accuracy.totalCount],
    [direction, 'desc'],
  );
}

function hasMoreErrors({ winnerCount, errorCount }: ShotTypeStats): boolean {
  return errorCount > winnerCount;
}
