import { accountSchema, bookingListSchema, clubSearchResponseSchema } from '@tanteo/contract';
import { z } from 'zod';

import { instantSchema, recordIdSchema } from './fieldSchemas';

export const accountCacheSchema = z.object({ id: recordIdSchema, account: accountSchema });

export const bookingCacheSchema = bookingListSchema.extend({ id: recordIdSchema });

export const clubCacheSchema = clubSearchResponseSchema.extend({
  id: recordIdSchema,
  fetchedAt: instantSchema,
});
