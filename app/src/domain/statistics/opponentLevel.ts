import { round } from 'es-toolkit';

import type { CompletedMatch } from '../matches/types';
import { computeSkillHistory } from '../skill/skillHistory';
import { getOpponentLevels } from './playerHistory';
import { computeGroupWinRate, type MatchRate } from './results';
import type { StatsScope } from './statsScope';

const MAX_SIMILAR_LEVEL_DIFFERENCE = 0.5;

type RelativeLevel = 'stronger' | 'similar' | 'weaker';

export type OpponentLevelRates = Record<RelativeLevel, MatchRate>;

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
    stronger: computeGroupWinRate(groups.stronger),
    similar: computeGroupWinRate(groups.similar),
    weaker: computeGroupWinRate(groups.weaker),
  };
}

function compareLevels(pairLevel: number, playerLevel: number): RelativeLevel {
  // Without rounding, 4.4 − 3.9 is slightly above 0.5.
  const difference = round(pairLevel - playerLevel, 3);
  if (Math.abs(difference) <= MAX_SIMILAR_LEVEL_DIFFERENCE) return 'similar';
  return difference > 0 ? 'stronger' : 'weaker';
}
