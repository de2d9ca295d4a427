import { nameSchema } from '@tanteo/contract';
import { orderBy } from 'es-toolkit';
import { z } from 'zod';

import type { LocalDate } from '../calendar/localDate';
import { GEAR_CATEGORIES, type GearItem } from './types';

const MAX_NOTES_LENGTH = 500;

type GearFormValues = Omit<GearItem, 'id'>;

export const EMPTY_GEAR_FORM_VALUES: GearFormValues = {
  category: 'racket',
  name: '',
  purchasedDate: null,
  notes: '',
};

export function createGearFormSchema(today: LocalDate): z.ZodType<GearFormValues, GearFormValues> {
  return z.object({
    category: z.enum(GEAR_CATEGORIES),
    name: nameSchema,
    purchasedDate: z.iso
      .date('Choose a date')
      .refine((date) => date <= today, 'Choose today or an earlier day')
      .nullable(),
    notes: z.string().trim().max(MAX_NOTES_LENGTH, `Use at most ${MAX_NOTES_LENGTH} characters`),
  });
}

/** Sorts by category, then newest purchase first. Items without a date come last, by name. */
export function sortGearItems(items: readonly GearItem[]): GearItem[] {
  return orderBy(
    items,
    [
      ({ category }) => GEAR_CATEGORIES.indexOf(category),
      ({ purchasedDate }) => purchasedDate ?? '',
      ({ name }) => name.toLowerCase(),
    ],
    ['asc', 'desc', 'asc'],
  );
}
