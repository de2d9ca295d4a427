import { clamp } from 'es-toolkit';

import { MAX_LEVEL, MIN_LEVEL } from '../players/types';

const WIN_RATE_WEIGHT = 1.5;
const OPPONENT_LEVEL_WEIGHT = 0.3;
const ACCURACY_WEIGHT = 1;
const NEUTRAL_RATIO = 0.5;
/** Makes halves round up despite floating-point error: 2.8 + 0.15 is 2.9499999999999997. */
const ROUNDING_TOLERANCE = 1e-9;

/** A ratio is `null` if it is not measured. */
type LevelInputs = {
  baseLevel: number;
  winRate: number | null;
  opponentLevel: number;
  accuracy: number | null;
};

export type LevelEstimate = {
  level: number;
  /** What each factor adds to the base level, before rounding. */
  contributions: { winRate: number; opponentLevel: number; accuracy: number };
};

export function estimateLevel(inputs: LevelInputs): LevelEstimate {
  const winRate = WIN_RATE_WEIGHT * ((inputs.winRate ?? NEUTRAL_RATIO) - NEUTRAL_RATIO);
  const opponentLevel = OPPONENT_LEVEL_WEIGHT * (inputs.opponentLevel - inputs.baseLevel);
  const accuracy = ACCURACY_WEIGHT * ((inputs.accuracy ?? NEUTRAL_RATIO) - NEUTRAL_RATIO);
  const level = clamp(inputs.baseLevel + winRate + opponentLevel + accuracy, MIN_LEVEL, MAX_LEVEL);
  return { level: roundLevel(level), contributions: { winRate, opponentLevel, accuracy } };
}

export function roundLevel(level: number): number {
  return Math.round(level * 10 + ROUNDING_TOLERANCE) / 10;
}
