import { z } from 'zod';

import { idSchema, instantSchema } from './fields';
import { slotTimesSchema } from './slots';

/** Body of `POST /bookings`. */
export const bookingRequestSchema = z.object({ courtId: idSchema, start: instantSchema });
export type BookingRequest = z.infer<typeof bookingRequestSchema>;

/** Response of `POST /bookings` and `POST /bookings/:id/cancel`. */
export const bookingSchema = slotTimesSchema.extend({
  id: idSchema,
  clubId: idSchema,
  clubName: z.string(),
  clubCity: z.string(),
  courtId: idSchema,
  courtName: z.string(),
  indoor: z.boolean(),
  status: z.enum(['confirmed', 'cancelled']),
  cancelledBy: z.enum(['player', 'club']).nullable(),
  cancellationReason: z.string().nullable(),
  createdAt: instantSchema,
});
export type Booking = z.infer<typeof bookingSchema>;

/** Response of `GET /bookings`, latest start first. */
export const bookingListSchema = z.object({ bookings: z.array(bookingSchema) });
export type BookingList = z.infer<typeof bookingListSchema>;
