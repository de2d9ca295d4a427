import { round } from 'es-toolkit';

import type { CompletedMatch } from '../matches/types';
import { computeSkillHistory } from '../skill/skillHistory';
import { getOpponentLevels } from './playerHistory';
import { countWins } from './results';
import type { StatsScope } from './statsScope';
import { toRate, type Rate } from './winCount';

const MAX_SIMILAR_LEVEL_DIFFERENCE = 0.5;

type RelativeLevel = 'stronger' | 'similar' | 'weaker';

export type OpponentLevelRates = Record<RelativeLevel, Rate>;

/** Groups win rate by the opponents' mean level against the player's level before each match. */
export function computeOpponentLevelRates({ matches, history }: StatsScope): OpponentLevelRates {
  const levelsBeforeMatch = new Map(
    computeSkillHistory(history).map(({ matchId, baseLevel }) => [matchId, baseLevel]),
  );
  const groups: Record<RelativeLevel, CompletedMatch[]> = { stronger: [], similar: [], weaker: [] };
  for (const match of matches) {
    const [firstLevel, secondLevel] = getOpponentLevels(match, history);
    if (firstLevel === null || secondLevel === null) continue;
    const playerLevel = levelsBeforeMatch.get(match.id) ?? history.initialLevel;
    groups[compareLevels((firstLevel + secondLevel) / 2, playerLevel)].push(match);
  }
  return {
    stronger: toRate(countWins(groups.stronger)),
    similar: toRate(countWins(groups.similar)),
    weaker: toRate(countWins(groups.weaker)),
  };
}

function compareLevels(pairLevel: number, playerLevel: number): RelativeLevel {
  // Without rounding, 4.4 − 3.9 is slightly above 0.5.
  const difference = round(pairLevel - playerLevel, 3);
  if (Math.abs(difference) <= MAX_SIMILAR_LEVEL_DIFFERENCE) return 'similar';
  return difference > 0 ? 'stronger' : 'weaker';
}
