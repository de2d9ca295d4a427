import { z } from 'zod';

import { idSchema, instantSchema, localDateSchema, localTimeSchema } from './fields';

/** Two instants, with the club's calendar date at `start` and its clock times at both. */
export const slotTimesSchema = z.object({
  start: instantSchema,
  end: instantSchema,
  localDate: localDateSchema,
  localStartTime: localTimeSchema,
  localEndTime: localTimeSchema,
});
export type SlotTimes = z.infer<typeof slotTimesSchema>;

/** A slot is `unavailable` once it has started and while it is beyond the booking window. */
const slotSchema = slotTimesSchema.extend({
  courtId: idSchema,
  status: z.enum(['free', 'taken', 'unavailable']),
});
export type Slot = z.infer<typeof slotSchema>;

/** Query of `GET /clubs/:id/slots`. `from` defaults to the club's current date. */
export const slotGridQuerySchema = z.object({ from: localDateSchema.optional() });

/** Response of `GET /clubs/:id/slots`. Slots are ordered by start, then by court. */
export const slotGridSchema = z.object({
  today: localDateSchema,
  lastBookableDate: localDateSchema,
  /** The 7 consecutive dates of the grid, including those without slots. */
  dates: z.array(localDateSchema),
  slots: z.array(slotSchema),
});
export type SlotGrid = z.infer<typeof slotGridSchema>;
