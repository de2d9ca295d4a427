import type { Booking } from '@tanteo/contract';
import { addHours, isAfter } from 'date-fns';
import { minBy } from 'es-toolkit';

import type { Instant } from '../calendar/localDate';
import type { Match, PlannedMatch } from '../matches/types';
import { listActiveBookings } from './bookingLists';

/** A match has no end time, and play often starts late. */
const PLANNED_MATCH_DURATION_HOURS = 2;

export type NextEvent = { start: Instant } & (
  { booking: Booking; match?: PlannedMatch } | { booking?: undefined; match: PlannedMatch }
);

/** The earliest booking or planned match that is not over. A booking and its match are one event. */
export function findNextEvent(
  bookings: readonly Booking[],
  matches: readonly Match[],
  now: Date,
): NextEvent | undefined {
  const activeBookings = listActiveBookings(bookings, now);

  const bookingEvents = activeBookings.flatMap((booking): NextEvent[] => {
    const linkedMatches = listLinkedMatches(matches, booking.id);
    const match = linkedMatches.find((linkedMatch) => linkedMatch.status === 'planned');
    const hasPlayStarted = isAfter(now, booking.start) && linkedMatches.length > 0 && !match;
    return hasPlayStarted ? [] : [{ start: booking.start, booking, match }];
  });
  const matchEvents = matches
    .filter((match) => match.status === 'planned')
    .filter(({ bookingId }) => !activeBookings.some(({ id }) => id === bookingId))
    .filter(({ startAt }) => isAfter(addHours(startAt, PLANNED_MATCH_DURATION_HOURS), now))
    .map((match): NextEvent => ({ start: match.startAt, match }));

  return minBy([...bookingEvents, ...matchEvents], ({ start }) => Date.parse(start));
}

export function listLinkedMatches(matches: readonly Match[], bookingId: string): Match[] {
  return matches.filter((match) => match.bookingId === bookingId && match.status !== 'abandoned');
}
