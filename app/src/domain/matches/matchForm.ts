import { z } from 'zod';

import type { Instant } from '../calendar/localDate';
import type { Mate } from '../players/types';
import type { MatchFormat } from '../scoring/types';
import { getMatchDefaults, isFinishedEarly } from './matchEditing';
import { MATCH_RESULTS, MATCH_TYPES, type Match } from './types';

/** A stored mate, or a new one that is stored when the match is saved. */
const playerSchema = z.custom<Mate | null>();
const opponentSchema = playerSchema.refine((mate) => mate !== null, 'Choose an opponent');

const plannedMatchFormSchema = z
  .object({
    startAt: z.date(),
    bookingId: z.string().nullable(),
    format: z.custom<MatchFormat>(),
    type: z.enum(MATCH_TYPES),
    partner: playerSchema,
    firstOpponent: opponentSchema,
    secondOpponent: opponentSchema,
    /** `null` unless the match was finished early in Live Score. */
    result: z.enum(MATCH_RESULTS).nullable(),
  })
  .refine(({ firstOpponent, secondOpponent }) => !isSameMate(firstOpponent, secondOpponent), {
    path: ['secondOpponent'],
    error: 'Opponents must be two different people',
  })
  .refine(
    ({ partner, firstOpponent, secondOpponent }) =>
      !isSameMate(partner, firstOpponent) && !isSameMate(partner, secondOpponent),
    { path: ['partner'], error: 'Your partner cannot be an opponent' },
  );

export type MatchFormValues = z.input<typeof plannedMatchFormSchema>;
export type MatchForm = z.output<typeof plannedMatchFormSchema>;

/** Only a new or planned match can start in the future. */
export function createMatchFormSchema(
  status: Match['status'],
  getNow: () => Date,
): typeof plannedMatchFormSchema {
  return plannedMatchFormSchema.refine(
    ({ startAt }) => status === 'planned' || startAt <= getNow(),
    {
      path: ['startAt'],
      error: 'A match that has started cannot be moved to the future',
    },
  );
}

export function createMatchFormValues(
  matches: readonly Match[],
  mates: readonly Mate[],
  booking: { id: string; start: Instant } | undefined,
  now: Date,
): MatchFormValues {
  return {
    ...getMatchDefaults(matches, mates),
    startAt: booking ? new Date(booking.start) : now,
    bookingId: booking?.id ?? null,
    type: 'friendly',
    firstOpponent: null,
    secondOpponent: null,
    result: null,
  };
}

export function toMatchFormValues(match: Match, mates: readonly Mate[]): MatchFormValues {
  const findMate = (mateId: string | null): Mate | null =>
    mates.find((mate) => mate.id === mateId) ?? null;

  return {
    startAt: new Date(match.startAt),
    bookingId: match.bookingId,
    format: match.format,
    type: match.type,
    partner: findMate(match.partnerId),
    firstOpponent: findMate(match.opponentIds[0]),
    secondOpponent: findMate(match.opponentIds[1]),
    result: isFinishedEarly(match) ? match.result : null,
  };
}

function isSameMate(first: Mate | null, second: Mate | null): boolean {
  return first !== null && first.id === second?.id;
}
