import { nameSchema } from '@tanteo/contract';
import { orderBy } from 'es-toolkit';
import { z } from 'zod';

import type { LocalDate } from '../calendar/localDate';
import { createPastDateSchema, noteSchema } from '../forms/fieldSchemas';
import { GEAR_CATEGORIES, type GearItem } from './types';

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
    purchasedDate: createPastDateSchema(today).nullable(),
    notes: noteSchema,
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
