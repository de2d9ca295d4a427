import type { ClubBooking } from '@tanteo/contract';

export type NewBooking = Pick<ClubBooking, 'id' | 'clubId' | 'courtId' | 'kind' | 'note'> & {
  /** Null for a block and after the player's account is deleted. */
  userId: string | null;
  start: Date;
  end: Date;
  createdAt: Date;
};

export type Cancellation = Pick<ClubBooking, 'cancelledBy' | 'cancellationReason'>;

export type StoredBooking = NewBooking & Cancellation & Pick<ClubBooking, 'status'>;

/** A booking joined with its club, court and player. */
export type BookingDetails = StoredBooking &
  Pick<ClubBooking, 'clubName' | 'clubCity' | 'courtName' | 'indoor' | 'playerEmail'> & {
    timeZone: string;
  };

/** A booking matches if it meets every given condition. `startsFrom` is inclusive. */
export type BookingFilter = {
  id?: string;
  userId?: string;
  clubId?: string;
  courtId?: string;
  kind?: ClubBooking['kind'];
  status?: ClubBooking['status'];
  startsFrom?: Date;
  startsBefore?: Date;
};

export type BookedPeriod = { courtId: string; startMs: number; endMs: number };

export type BookingRepository = {
  /** Returns false, and stores nothing, if a confirmed booking of the court overlaps `booking`. */
  insertIfFree(booking: NewBooking): Promise<boolean>;
  /** Latest start first. */
  listDetails(filter: BookingFilter, maxCount?: number): Promise<BookingDetails[]>;
  listPeriods(filter: BookingFilter): Promise<BookedPeriod[]>;
  hasMatch(filter: BookingFilter): Promise<boolean>;
  /** Leaves a booking that is already cancelled unchanged. */
  cancel(bookingId: string, cancellation: Cancellation): Promise<void>;
  deleteStartingAfter(userId: string, cutoff: Date): Promise<void>;
};
