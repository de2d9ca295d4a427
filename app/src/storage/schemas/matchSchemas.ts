import { z } from 'zod';

import { MATCH_RESULTS, MATCH_TYPES, type Match } from '../../domain/matches/types';
import {
  DEUCE_RULES,
  FINAL_SET_FORMATS,
  SHOT_OUTCOMES,
  SHOT_TYPES,
  TEAMS,
  type MatchLog,
} from '../../domain/scoring/types';
import { instantSchema, levelSchema, localDateSchema, recordIdSchema } from './fieldSchemas';
import { matchSummarySchema } from './matchSummarySchema';

const teamCountsSchema = z.object({ us: z.number().nonnegative(), them: z.number().nonnegative() });
const setScoreSchema = teamCountsSchema.extend({ tieBreak: teamCountsSchema.optional() });

const matchDetailsSchema = z.object({
  id: recordIdSchema,
  bookingId: recordIdSchema.nullable(),
  startAt: instantSchema,
  format: z.object({ deuceRule: z.enum(DEUCE_RULES), finalSetFormat: z.enum(FINAL_SET_FORMATS) }),
  type: z.enum(MATCH_TYPES),
  partnerId: recordIdSchema.nullable(),
  opponentIds: z.tuple([recordIdSchema, recordIdSchema]),
  createdAt: instantSchema,
});

const endedMatchSchema = matchDetailsSchema.extend({
  sets: z.array(setScoreSchema),
  unfinishedSet: setScoreSchema.nullable(),
});

export const matchSchema: z.ZodType<Match> = z.discriminatedUnion('status', [
  matchDetailsSchema.extend({ status: z.literal('planned') }),
  matchDetailsSchema.extend({
    status: z.literal('live'),
    plannedStartAt: instantSchema.optional(),
  }),
  endedMatchSchema.extend({ status: z.literal('abandoned') }),
  endedMatchSchema.extend({
    status: z.literal('completed'),
    result: z.enum(MATCH_RESULTS),
    playedDate: localDateSchema,
    opponentLevels: z.tuple([levelSchema, levelSchema]),
    summary: matchSummarySchema.nullable(),
  }),
]);

/** `id` is the id of the log's match. */
export const matchLogSchema: z.ZodType<MatchLog & { id: string }> = z.object({
  id: recordIdSchema,
  firstServingTeam: z.enum(TEAMS).nullable(),
  points: z.array(z.object({ winner: z.enum(TEAMS), timestampMs: z.number() })),
  shots: z.array(
    z.object({
      pointIndex: z.int().nonnegative(),
      type: z.enum(SHOT_TYPES),
      outcome: z.enum(SHOT_OUTCOMES),
    }),
  ),
});
