import { decimalTextSchema, nameSchema } from '@tanteo/contract';
import { clamp } from 'es-toolkit';
import { z } from 'zod';

import { noteSchema } from '../forms/fieldSchemas';
import { roundLevel } from '../skill/estimateLevel';
import { isDuplicateName } from './mates';
import { HANDS, MAX_LEVEL, MIN_LEVEL, type Mate } from './types';

const LEVEL_STEP = 0.1;
const INITIAL_STEPPER_LEVEL = 3;
const LEVEL_RANGE_MESSAGE = 'Enter a level from 1.0 to 7.0';

const levelSchema = z
  .number()
  .min(MIN_LEVEL, LEVEL_RANGE_MESSAGE)
  .max(MAX_LEVEL, LEVEL_RANGE_MESSAGE)
  .refine((level) => level === roundLevel(level), 'Use one decimal, such as 3.5');

/** An optional level as it is typed. Blank text is `null`. */
const levelTextSchema = z
  .string()
  .transform((text) => text.trim() || null)
  .pipe(decimalTextSchema.pipe(levelSchema).nullable());

export const profileFormSchema = z.object({
  displayName: nameSchema,
  hand: z.enum(HANDS),
  selfLevel: levelTextSchema,
});
export type ProfileFormValues = z.input<typeof profileFormSchema>;
export type ProfileDetails = z.output<typeof profileFormSchema>;

const mateFormSchema = z.object({
  name: nameSchema,
  level: levelTextSchema,
  note: noteSchema,
});
export type MateDetails = z.output<typeof mateFormSchema>;

/** Returns the rules for the mate `mateId`, who may be new or one of `mates`. */
export function createMateFormSchema(
  mates: readonly Mate[],
  mateId: string,
): typeof mateFormSchema {
  return mateFormSchema.extend({
    name: nameSchema.refine(
      (name) => !isDuplicateName(mates, mateId, name),
      'You already have a mate with this name. Add a surname or an initial.',
    ),
  });
}

/** Returns `null` when `text` is blank or is not a valid level. */
export function parseLevelText(text: string): number | null {
  return levelTextSchema.safeParse(text).data ?? null;
}

export function toLevelText(level: number | null): string {
  return level?.toFixed(1) ?? '';
}

/** Returns the level a tenth above or below `level`, within the scale. */
export function stepLevel(level: number | null, direction: 1 | -1): number {
  if (level === null) return INITIAL_STEPPER_LEVEL;
  return clamp(roundLevel(level + direction * LEVEL_STEP), MIN_LEVEL, MAX_LEVEL);
}
