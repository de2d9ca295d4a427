import { randomUUID } from 'node:crypto';

import { BOOKING_WINDOW_DAYS, type ClubBooking, getBookingWindowEnd } from '@tanteo/contract';

import type { CourtClub, CourtRepository, SlotTemplateRepository } from '../clubs/types';
import { ApiError } from '../http/ApiError';
import { ClubClock } from '../slots/ClubClock';
import { generateSlots } from '../slots/generateSlots';
import { getBooking } from './readBookings';
import type { BookingRepository, NewBooking } from './types';

// The steps that a player's booking and a manager's block share, all within one transaction.

type LockedCourt = CourtClub & { courtId: string };

export async function lockCourt(courts: CourtRepository, courtId: string): Promise<LockedCourt> {
  const courtClub = await courts.lockForBooking(courtId);
  if (!courtClub) {
    throw new ApiError('not_found', `Court ${courtId} does not exist`);
  }
  return { ...courtClub, courtId };
}

export async function getBookableSlot(
  slotTemplates: SlotTemplateRepository,
  { clubId, courtId, timeZone }: LockedCourt,
  start: Date,
  now: Date,
): Promise<Pick<NewBooking, 'clubId' | 'courtId' | 'start' | 'end'>> {
  if (start <= now) {
    throw new ApiError('slot_in_past', 'start must be in the future');
  }
  if (start > getBookingWindowEnd(now)) {
    throw new ApiError('slot_beyond_window', `start is over ${BOOKING_WINDOW_DAYS} days ahead`);
  }

  const clock = new ClubClock(timeZone);
  const templates = await slotTemplates.listByClub(clubId);
  const slot = generateSlots(templates, clock, clock.formatInstant(start).date, 1).find(
    (offered) => offered.courtId === courtId && offered.period.startMs === start.getTime(),
  );
  if (!slot) {
    const message = `No slot of court ${courtId} has start ${start.toISOString()}`;
    throw new ApiError('slot_not_offered', message);
  }
  return { clubId, courtId, start, end: new Date(slot.period.endMs) };
}

export async function reserveSlot(
  bookings: BookingRepository,
  booking: Omit<NewBooking, 'id'>,
): Promise<ClubBooking> {
  const id = randomUUID();
  if (!(await bookings.insertIfFree({ ...booking, id }))) {
    throw new ApiError('slot_taken', 'Slot just taken');
  }
  return getBooking(bookings, { id });
}
