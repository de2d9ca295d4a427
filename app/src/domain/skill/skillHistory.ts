import { mean } from 'es-toolkit';

import type { LocalDate } from '../calendar/localDate';
import { getOpponentLevels, type PlayerHistory } from '../statistics/playerHistory';
import { computeWinRate } from '../statistics/results';
import { computeAccuracy } from '../statistics/shotTypeStats';
import type { Rate } from '../statistics/winCount';
import { estimateLevel, type LevelEstimate } from './estimateLevel';

export const MIN_SKILL_MATCH_COUNT = 5;
/** The number of latest matches that one estimate is taken over. */
export const SKILL_WINDOW_SIZE = 20;

export type SkillEstimate = LevelEstimate & {
  /** The match after which the estimate was made. */
  matchId: string;
  playedDate: LocalDate;
  /** The player's level before that match. */
  baseLevel: number;
  /** The matches in the window, over which the three factors below are measured. */
  matchCount: number;
  winRate: Rate;
  opponentLevel: number;
  accuracy: Rate;
};

/** Returns one estimate for each completed match from the fifth, oldest first. */
export function computeSkillHistory(history: PlayerHistory): SkillEstimate[] {
  const { matches, initialLevel } = history;
  // An unrated opponent counts as `initialLevel`. Without that fixed reference, any win rate other
  // than 50% would move the estimate after every match until it reached an end of the scale.
  const pairLevels = matches.map((match) =>
    mean(getOpponentLevels(match, history).map((level) => level ?? initialLevel)),
  );
  const estimates: SkillEstimate[] = [];
  matches.forEach(({ id: matchId, playedDate }, index) => {
    const endIndex = index + 1;
    if (endIndex < MIN_SKILL_MATCH_COUNT) return;
    const startIndex = Math.max(0, endIndex - SKILL_WINDOW_SIZE);
    const windowMatches = matches.slice(startIndex, endIndex);
    const baseLevel = estimates.at(-1)?.level ?? initialLevel;
    const winRate = computeWinRate(windowMatches);
    const opponentLevel = mean(pairLevels.slice(startIndex, endIndex));
    const accuracy = computeAccuracy(windowMatches);
    estimates.push({
      matchId,
      playedDate,
      baseLevel,
      matchCount: windowMatches.length,
      winRate,
      opponentLevel,
      accuracy,
      ...estimateLevel({
        baseLevel,
        winRate: winRate.ratio,
        opponentLevel,
        accuracy: accuracy.ratio,
      }),
    });
  });
  return estimates;
}
