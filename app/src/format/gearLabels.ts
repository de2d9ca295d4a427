import { differenceInCalendarDays, differenceInMonths } from 'date-fns';
import { monthsInYear } from 'date-fns/constants';

import { parseLocalDate, type LocalDate } from '../domain/calendar/localDate';
import type { GearCategory } from '../domain/gear/types';
import { formatQuantity } from './numbers';

export const GEAR_CATEGORY_LABELS: Record<GearCategory, string> = {
  racket: 'Racket',
  shoes: 'Shoes',
  balls: 'Balls',
  bag: 'Bag',
  accessory: 'Accessory',
};

export const GEAR_CATEGORY_HEADINGS: Record<GearCategory, string> = {
  racket: 'Rackets',
  shoes: 'Shoes',
  balls: 'Balls',
  bag: 'Bags',
  accessory: 'Accessories',
};

/** `New`, `12 days old`, `18 months old` or, from two years, `2 years old`. */
export function formatGearAge(purchasedDate: LocalDate, today: LocalDate): string {
  const start = parseLocalDate(purchasedDate);
  const end = parseLocalDate(today);
  const dayCount = differenceInCalendarDays(end, start);
  const monthCount = differenceInMonths(end, start);
  const yearCount = Math.floor(monthCount / monthsInYear);

  if (yearCount >= 2) return `${yearCount} years old`;
  if (monthCount >= 1) return `${formatQuantity(monthCount, 'month')} old`;
  return dayCount >= 1 ? `${formatQuantity(dayCount, 'day')} old` : 'New';
}
