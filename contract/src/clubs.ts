import { z } from 'zod';

import {
  countryCodeSchema,
  createTextSchema,
  decimalTextSchema,
  idSchema,
  latitudeSchema,
  longitudeSchema,
} from './fields';

export const MAX_COURT_COUNT = 40;

export const facilitiesSchema = z.object({
  parking: z.boolean(),
  showers: z.boolean(),
  shop: z.boolean(),
  lighting: z.boolean(),
});
export type Facilities = z.infer<typeof facilitiesSchema>;
export const FACILITY_NAMES = facilitiesSchema.keyof().options;

export const courtSchema = z.object({ id: idSchema, name: z.string(), indoor: z.boolean() });
export type Court = z.infer<typeof courtSchema>;

const clubSchema = z.object({
  id: idSchema,
  name: z.string(),
  city: z.string(),
  country: z.string(),
  lat: z.number(),
  lon: z.number(),
  timeZone: z.string(),
  facilities: facilitiesSchema,
  indoorCourtCount: z.number(),
  outdoorCourtCount: z.number(),
});
export type Club = z.infer<typeof clubSchema>;

/** Response of `GET /clubs/:id`. */
export const clubDetailSchema = clubSchema.extend({ courts: z.array(courtSchema) });
export type ClubDetail = z.infer<typeof clubDetailSchema>;

export const postalLocationSchema = z.object({
  postal: createTextSchema(20).min(1, 'Enter a postal code'),
  country: countryCodeSchema,
});
export type PostalLocation = z.infer<typeof postalLocationSchema>;

export const coordinatesTextSchema = z.object({
  lat: decimalTextSchema.pipe(latitudeSchema),
  lon: decimalTextSchema.pipe(longitudeSchema),
});
export type Coordinates = z.infer<typeof coordinatesTextSchema>;

/** `minCourtCount` counts courts of `courtType` if both are set. A false facility is no filter. */
const clubFiltersSchema = z
  .object({
    courtType: z.enum(['indoor', 'outdoor']),
    minCourtCount: decimalTextSchema.pipe(z.int().min(0).max(MAX_COURT_COUNT)),
    parking: z.stringbool(),
    showers: z.stringbool(),
    shop: z.stringbool(),
    lighting: z.stringbool(),
  })
  .partial();
export type ClubFilters = z.infer<typeof clubFiltersSchema>;

/** Query of `GET /clubs`: `lat` and `lon`, or `postal` and `country`, and any filters. */
export const clubSearchQuerySchema = clubFiltersSchema
  .extend(coordinatesTextSchema.partial().shape)
  .extend(postalLocationSchema.partial().shape);
export type ClubSearchQuery = z.infer<typeof clubSearchQuerySchema>;

const nearbyClubSchema = clubSchema.extend({ distanceKm: z.number() });
export type NearbyClub = z.infer<typeof nearbyClubSchema>;

/** Response of `GET /clubs`, nearest first. `placeName` is null for a search by coordinates. */
export const clubSearchResponseSchema = z.object({
  origin: z.object({ lat: z.number(), lon: z.number(), placeName: z.string().nullable() }),
  clubs: z.array(nearbyClubSchema),
});
export type ClubSearchResponse = z.infer<typeof clubSearchResponseSchema>;
