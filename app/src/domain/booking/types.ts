import type { Booking, SlotTimes } from '@tanteo/contract';

/** A slot with its court and club: what a booking is before the server confirms it. */
export type CourtSlot = SlotTimes &
  Pick<Booking, 'clubId' | 'clubName' | 'clubCity' | 'courtId' | 'courtName' | 'indoor'>;

/** Why the phone's position could not be read. */
export type PositionFailure = 'denied' | 'unavailable';
