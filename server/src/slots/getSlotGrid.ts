import {
  getBookingWindowEnd,
  type Slot,
  SLOT_GRID_DAY_COUNT,
  type SlotGrid,
} from '@tanteo/contract';
import { groupBy, range } from 'es-toolkit';

import { getClub } from '../clubs/getClub';
import type { Dependencies } from '../dependencies';
import { ClubClock } from './ClubClock';
import { generateSlots, type OfferedSlot } from './generateSlots';
import { addLocalDays, getEnclosingStartRange } from './wallTime';

export async function getSlotGrid(
  { storage, getNow }: Dependencies,
  clubId: string,
  from: string | undefined,
): Promise<SlotGrid> {
  const now = getNow();
  const windowEnd = getBookingWindowEnd(now);
  const club = await getClub(storage.clubs, clubId);
  const clock = new ClubClock(club.timeZone);
  const bookableDates = clock.getBookableDates(now);
  const firstDate = from ?? bookableDates.today;

  const [templates, bookedPeriods] = await Promise.all([
    storage.slotTemplates.listByClub(clubId),
    storage.bookings.listPeriods({
      clubId,
      status: 'confirmed',
      ...getEnclosingStartRange(firstDate, SLOT_GRID_DAY_COUNT),
    }),
  ]);
  const bookedPeriodsByCourt = groupBy(bookedPeriods, ({ courtId }) => courtId);

  function getStatus({ courtId, period: { startMs, endMs } }: OfferedSlot): Slot['status'] {
    if (startMs <= now.getTime() || startMs > windowEnd.getTime()) {
      return 'unavailable';
    }
    const isTaken = bookedPeriodsByCourt[courtId]?.some(
      (booked) => booked.startMs < endMs && startMs < booked.endMs,
    );
    return isTaken ? 'taken' : 'free';
  }

  function toGridSlot(slot: OfferedSlot): Slot {
    // Listing the fields is faster than spreading them.
    const { start, end, localDate, localStartTime, localEndTime } = slot.period.times;
    const status = getStatus(slot);
    return { courtId: slot.courtId, status, start, end, localDate, localStartTime, localEndTime };
  }

  return {
    ...bookableDates,
    dates: range(SLOT_GRID_DAY_COUNT).map((dayIndex) => addLocalDays(firstDate, dayIndex)),
    slots: generateSlots(templates, clock, firstDate, SLOT_GRID_DAY_COUNT).map(toGridSlot),
  };
}
