import { SLOT_GRID_DAY_COUNT, type Slot, type SlotGrid, type SlotTimes } from '@tanteo/contract';
import { differenceInCalendarDays, lightFormat } from 'date-fns';

import { addLocalDays, parseLocalDate, type LocalDate } from '../calendar/localDate';

/** The first date of the 7-day page that contains `date`. Pages are counted from `firstDate`. */
export function getPageStart(firstDate: LocalDate, date: LocalDate): LocalDate {
  const dayOffset = differenceInCalendarDays(parseLocalDate(date), parseLocalDate(firstDate));
  const pageIndex = Math.floor(dayOffset / SLOT_GRID_DAY_COUNT);
  return addLocalDays(firstDate, pageIndex * SLOT_GRID_DAY_COUNT);
}

/** `chosenDate` unless it has passed at the club, else the first date with a free slot. */
export function resolveGridDate(grid: SlotGrid, chosenDate: LocalDate | undefined): LocalDate {
  if (chosenDate !== undefined && chosenDate >= grid.today) return chosenDate;
  return grid.slots.find(({ status }) => status === 'free')?.localDate ?? grid.today;
}

/** The free and taken slots of `date`. */
export function listOfferedSlots(slots: Slot[], date: LocalDate): Slot[] {
  return slots.filter(({ localDate, status }) => localDate === date && status !== 'unavailable');
}

/** Whether the phone's clock and the club's agree at the start of the slot. */
export function isInPhoneTimeZone({ start, localDate, localStartTime }: SlotTimes): boolean {
  return lightFormat(start, 'yyyy-MM-dd HH:mm') === `${localDate} ${localStartTime}`;
}
