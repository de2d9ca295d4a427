import {
  accountSchema,
  bookingListSchema,
  clubSearchResponseSchema,
  postalLocationSchema,
} from '@tanteo/contract';
import { z } from 'zod';

import { instantSchema, recordIdSchema } from './fieldSchemas';

export const accountCacheSchema = z.object({ id: recordIdSchema, account: accountSchema });

export const bookingCacheSchema = bookingListSchema.extend({
  id: recordIdSchema,
  accountId: recordIdSchema,
});

export const clubCacheSchema = clubSearchResponseSchema.extend({
  id: recordIdSchema,
  fetchedAt: instantSchema,
  /** `null` when the last search used the phone's position. */
  postalLocation: postalLocationSchema.nullable(),
});
