import type { BlockRequest, ClubBooking, ClubDay } from '@tanteo/contract';
import { isAfter } from 'date-fns/isAfter';

import { getBooking, listBookings } from '../bookings/readBookings';
import { getBookableSlot, lockCourt, reserveSlot } from '../bookings/reserveSlot';
import { getClub } from '../clubs/getClub';
import type { Dependencies } from '../dependencies';
import { ApiError } from '../http/ApiError';
import { deliverMail } from '../mail/deliverMail';
import { buildCancellationMail } from '../mail/messages';
import { RecipientRejectedError } from '../mail/RecipientRejectedError';
import { ClubClock } from '../slots/ClubClock';
import { getEnclosingStartRange } from '../slots/wallTime';

function assertOwnClub(target: { clubId: string; courtId: string }, managedClubId: string): void {
  if (target.clubId !== managedClubId) {
    throw new ApiError('forbidden', `Court ${target.courtId} belongs to another club`);
  }
}

function assertNotStarted({ start }: ClubBooking, now: Date): void {
  if (!isAfter(start, now)) {
    throw new ApiError('booking_started', `A club can cancel only before the start at ${start}`);
  }
}

/** A closed mailbox must not make its bookings permanent. The app still shows the cancellation. */
function ignoreRejectedRecipient(error: ApiError): void {
  if (!(error.cause instanceof RecipientRejectedError)) {
    throw error;
  }
}

export async function getClubDay(
  { storage, getNow }: Dependencies,
  clubId: string,
  requestedDate: string | undefined,
): Promise<ClubDay> {
  const { timeZone } = await getClub(storage.clubs, clubId);
  const bookableDates = new ClubClock(timeZone).getBookableDates(getNow());
  const date = requestedDate ?? bookableDates.today;
  const bookings = await listBookings(storage.bookings, {
    clubId,
    ...getEnclosingStartRange(date, 1),
  });
  return {
    ...bookableDates,
    date,
    bookings: bookings.filter(({ localDate }) => localDate === date).reverse(),
  };
}

export async function cancelClubBooking(
  { storage: { bookings }, mailer, getNow }: Dependencies,
  clubId: string,
  bookingId: string,
  reason: string,
): Promise<ClubBooking> {
  const booking = await getBooking(bookings, { id: bookingId });
  assertOwnClub(booking, clubId);
  if (booking.status === 'cancelled') {
    return booking;
  }
  assertNotStarted(booking, getNow());

  // The mail goes first: if it fails, the booking stays, and no player loses a court unnotified.
  if (booking.playerEmail) {
    const mail = buildCancellationMail(booking.playerEmail, booking, reason);
    await deliverMail(mailer, mail).catch(ignoreRejectedRecipient);
  }
  await bookings.cancel(bookingId, { cancelledBy: 'club', cancellationReason: reason });
  return getBooking(bookings, { id: bookingId });
}

export function createBlock(
  { storage, getNow }: Dependencies,
  clubId: string,
  { courtId, start, note }: BlockRequest,
): Promise<ClubBooking> {
  return storage.runTransaction(async ({ courts, slotTemplates, bookings }) => {
    const now = getNow();
    const court = await lockCourt(courts, courtId);
    assertOwnClub(court, clubId);
    const slot = await getBookableSlot(slotTemplates, court, new Date(start), now);
    return reserveSlot(bookings, {
      ...slot,
      kind: 'block',
      userId: null,
      note: note || null,
      createdAt: now,
    });
  });
}

export async function releaseBlock(
  { storage: { bookings }, getNow }: Dependencies,
  clubId: string,
  blockId: string,
): Promise<void> {
  const block = await getBooking(bookings, { id: blockId, kind: 'block' });
  assertOwnClub(block, clubId);
  assertNotStarted(block, getNow());
  await bookings.cancel(blockId, { cancelledBy: 'club', cancellationReason: null });
}
