import { z } from 'zod';

import {
  GEAR_CATEGORIES,
  type ChecklistItem,
  type GearItem,
  type MatchChecklist,
} from '../../domain/gear/types';
import { localDateSchema, recordIdSchema } from './fieldSchemas';

export const gearItemSchema: z.ZodType<GearItem> = z.object({
  id: recordIdSchema,
  category: z.enum(GEAR_CATEGORIES),
  name: z.string(),
  purchasedDate: localDateSchema.nullable(),
  notes: z.string(),
});

export const checklistItemSchema: z.ZodType<ChecklistItem> = z.object({
  id: recordIdSchema,
  label: z.string(),
  order: z.number(),
  isDeleted: z.boolean(),
});

export const matchChecklistSchema: z.ZodType<MatchChecklist> = z.object({
  id: recordIdSchema,
  checkedItemIds: z.array(recordIdSchema),
});
