import type { ClubBooking, Slot } from '@tanteo/contract';

export type Occupancy = {
  bookedCount: number;
  blockedCount: number;
  /** Slots that can still be booked. */
  freeSlotCount: number;
  occupiedSlotCount: number;
  slotCount: number;
  /** `null` on a day without slots. */
  ratio: number | null;
};

/**
 * Occupied slots are found from `bookings`, since a slot that has started is `unavailable` whether
 * or not it was booked. A booking made under earlier hours can occupy two slots, or none.
 */
export function computeOccupancy(slots: Slot[], bookings: ClubBooking[]): Occupancy {
  const confirmedBookings = bookings.filter(({ status }) => status === 'confirmed');
  const occupiedSlotCount = slots.filter((slot) =>
    confirmedBookings.some(
      ({ courtId, start, end }) => courtId === slot.courtId && start < slot.end && slot.start < end,
    ),
  ).length;

  return {
    bookedCount: confirmedBookings.filter(({ kind }) => kind === 'player').length,
    blockedCount: confirmedBookings.filter(({ kind }) => kind === 'block').length,
    freeSlotCount: slots.filter(({ status }) => status === 'free').length,
    occupiedSlotCount,
    slotCount: slots.length,
    ratio: slots.length === 0 ? null : occupiedSlotCount / slots.length,
  };
}
