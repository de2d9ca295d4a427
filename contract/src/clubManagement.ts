import { z } from 'zod';

import { bookingRequestSchema, bookingSchema } from './bookings';
import { clubDetailSchema, courtSchema, facilitiesSchema, MAX_COURT_COUNT } from './clubs';
import {
  countryCodeSchema,
  createTextSchema,
  emailSchema,
  idSchema,
  latitudeSchema,
  localDateSchema,
  longitudeSchema,
  nameSchema,
  timeZoneSchema,
} from './fields';
import { slotTemplateListSchema } from './slotTemplates';

export const MAX_NOTE_LENGTH = 200;

/** Body of `PUT /club`. */
export const clubProfileSchema = z.object({
  name: nameSchema,
  city: nameSchema,
  country: countryCodeSchema,
  lat: latitudeSchema,
  lon: longitudeSchema,
  timeZone: timeZoneSchema,
  facilities: facilitiesSchema,
});
export type ClubProfile = z.infer<typeof clubProfileSchema>;

/** Response of `GET /club` and `PUT /club`. */
export const managedClubSchema = clubDetailSchema.extend(slotTemplateListSchema.shape);
export type ManagedClub = z.infer<typeof managedClubSchema>;

/** A court without `id` is created. */
export const courtInputSchema = z.object({
  id: idSchema.optional(),
  name: nameSchema,
  indoor: z.boolean(),
});
export type CourtInput = z.infer<typeof courtInputSchema>;

function areDistinct(values: string[]): boolean {
  return new Set(values).size === values.length;
}

/** Body of `PUT /courts`: every court of the club, in display order. */
export const courtListRequestSchema = z.object({
  courts: z
    .array(courtInputSchema)
    .max(MAX_COURT_COUNT, `A club can have at most ${MAX_COURT_COUNT} courts`)
    .refine((courts) => areDistinct(courts.flatMap(({ id }) => id ?? [])), 'List each court once')
    .refine(
      (courts) => areDistinct(courts.map(({ name }) => name.toLowerCase())),
      'Give each court a different name',
    ),
});
export type CourtListRequest = z.infer<typeof courtListRequestSchema>;

/** Response of `PUT /courts`. */
export const courtListSchema = z.object({ courts: z.array(courtSchema) });
export type CourtList = z.infer<typeof courtListSchema>;

/**
 * Response of `POST /club/blocks` and `POST /club/bookings/:id/cancel`.
 * `playerEmail` is null for a block and after the player's account is deleted.
 */
export const clubBookingSchema = bookingSchema.extend({
  kind: z.enum(['player', 'block']),
  playerEmail: z.string().nullable(),
  note: z.string().nullable(),
});
export type ClubBooking = z.infer<typeof clubBookingSchema>;

/** Query of `GET /club/bookings`. `date` defaults to the club's current date. */
export const clubDayQuerySchema = z.object({ date: localDateSchema.optional() });

/** Response of `GET /club/bookings`: bookings and blocks that start on `date`, earliest first. */
export const clubDaySchema = z.object({
  date: localDateSchema,
  today: localDateSchema,
  lastBookableDate: localDateSchema,
  bookings: z.array(clubBookingSchema),
});
export type ClubDay = z.infer<typeof clubDaySchema>;

/** Body of `POST /club/bookings/:id/cancel`. */
export const clubCancellationRequestSchema = z.object({
  reason: createTextSchema(MAX_NOTE_LENGTH).min(1, 'Give the player a reason'),
});
export type ClubCancellationRequest = z.infer<typeof clubCancellationRequestSchema>;

/** Body of `POST /club/blocks`. `DELETE /club/blocks/:id` frees the slot again. */
export const blockRequestSchema = bookingRequestSchema.extend({
  note: createTextSchema(MAX_NOTE_LENGTH).optional(),
});
export type BlockRequest = z.infer<typeof blockRequestSchema>;

/** Body of `POST /club/transfer`. */
export const transferRequestSchema = z.object({ email: emailSchema });
export type TransferRequest = z.infer<typeof transferRequestSchema>;
