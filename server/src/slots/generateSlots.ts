import { getOpeningRange, type SlotTemplate, type SlotTimes } from '@tanteo/contract';
import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import { memoize, range } from 'es-toolkit';

import type { ClubClock } from './ClubClock';
import { addLocalDays, parseLocalDate } from './wallTime';

type Period = { startMs: number; endMs: number; times: SlotTimes };

export type OfferedSlot = { courtId: string; period: Period };

function splitOpeningHours(template: SlotTemplate, midnightMs: number, clock: ClubClock): Period[] {
  const { startMinute, endMinute } = getOpeningRange(template);
  const lastStartMinute = endMinute - template.lengthMin;

  return range(startMinute, lastStartMinute + 1, template.lengthMin).flatMap((minute) => {
    const startMs = clock.findInstantMs(midnightMs + minute * millisecondsInMinute);
    if (startMs === undefined) {
      return [];
    }
    const endMs = startMs + template.lengthMin * millisecondsInMinute;
    // If the clock goes forward during the slot, it runs into the next slot or past closing time.
    if (clock.getOffsetMs(endMs - 1) > clock.getOffsetMs(startMs)) {
      return [];
    }
    return { startMs, endMs, times: clock.getSlotTimes(new Date(startMs), new Date(endMs)) };
  });
}

/** The slots that start on `dayCount` local dates from `firstDate`, ordered by start. */
export function generateSlots(
  templates: SlotTemplate[],
  clock: ClubClock,
  firstDate: string,
  dayCount: number,
): OfferedSlot[] {
  const endDate = addLocalDays(firstDate, dayCount);
  const slots: OfferedSlot[] = [];

  // The hours of the day before firstDate may run past midnight.
  for (const dayIndex of range(-1, dayCount)) {
    const midnightMs = parseLocalDate(firstDate) + dayIndex * millisecondsInDay;
    const weekday = new Date(midnightMs).getUTCDay();
    // Most courts of a club have the same hours, which are then converted only once.
    const getPeriods = memoize(
      (template: SlotTemplate) =>
        splitOpeningHours(template, midnightMs, clock).filter(
          ({ times }) => times.localDate >= firstDate && times.localDate < endDate,
        ),
      { getCacheKey: ({ open, close, lengthMin }) => `${open} ${close} ${lengthMin}` },
    );
    for (const template of templates.filter((candidate) => candidate.weekday === weekday)) {
      slots.push(...getPeriods(template).map((period) => ({ courtId: template.courtId, period })));
    }
  }
  return slots.sort((first, second) => first.period.startMs - second.period.startMs);
}
