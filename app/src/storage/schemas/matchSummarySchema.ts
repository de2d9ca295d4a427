import { z } from 'zod';

import { SHOT_TYPES } from '../../domain/scoring/types';
import type { MatchSummary } from '../../domain/statistics/matchSummary';

const countSchema = z.number().nonnegative();
const shotTypeSchema = z.enum(SHOT_TYPES);
const winCountSchema = z.object({ wonCount: countSchema, totalCount: countSchema });

export const matchSummarySchema: z.ZodType<MatchSummary> = z.object({
  points: winCountSchema,
  servePoints: winCountSchema,
  returnPoints: winCountSchema,
  serviceGames: winCountSchema,
  returnGames: winCountSchema,
  deuceGames: winCountSchema,
  goldenPoints: winCountSchema,
  starPoints: winCountSchema,
  breakPointsEarned: winCountSchema,
  breakPointsFaced: winCountSchema,
  setPointsEarned: winCountSchema,
  setPointsFaced: winCountSchema,
  matchPointsEarned: winCountSchema,
  matchPointsFaced: winCountSchema,
  pointsBySet: z.array(winCountSchema),
  shotsByType: z.array(
    z.object({
      type: shotTypeSchema,
      winnerCount: countSchema,
      errorCount: countSchema,
      inPlayCount: countSchema,
    }),
  ),
  accuracy: winCountSchema,
  accuracyBySet: z.array(winCountSchema),
  serveAccuracy: winCountSchema,
  returnAccuracy: winCountSchema,
  pressureAccuracy: winCountSchema,
  shotPairs: z.array(
    z.object({
      setupType: shotTypeSchema,
      finishType: shotTypeSchema,
      winnerCount: countSchema,
      errorCount: countSchema,
    }),
  ),
  durationMs: countSchema.nullable(),
  longestPointRun: countSchema,
  largestComeback: countSchema,
});
