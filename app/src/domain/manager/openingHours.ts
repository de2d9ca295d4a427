import { getOpeningRange, type SlotTemplate } from '@tanteo/contract';
import { minutesInDay } from 'date-fns/constants';
import { range, sumBy } from 'es-toolkit';

import type { OpeningHours } from './templateGroups';

type SlotPlan = {
  /** The start of each slot, in minutes from midnight of the opening day. */
  startMinutes: number[];
  /** The time before closing that is too short for a slot. */
  unusedMinutes: number;
  closesNextDay: boolean;
};

export function getSlotPlan(hours: OpeningHours): SlotPlan {
  const { startMinute, endMinute } = getOpeningRange(hours);
  const openMinutes = endMinute - startMinute;

  return {
    startMinutes: range(startMinute, endMinute - hours.lengthMin + 1, hours.lengthMin),
    unusedMinutes: openMinutes % hours.lengthMin,
    closesNextDay: endMinute > minutesInDay,
  };
}

export function countWeeklySlots(templates: SlotTemplate[]): number {
  return sumBy(templates, (template) => getSlotPlan(template).startMinutes.length);
}
