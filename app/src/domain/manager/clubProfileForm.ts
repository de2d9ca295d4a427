import { clubProfileSchema, coordinatesTextSchema, type Club } from '@tanteo/contract';
import { pick, round } from 'es-toolkit';
import { z } from 'zod';

/** About 10 cm. */
const COORDINATE_DECIMAL_COUNT = 6;

/** Coordinates copied from a web page often start with a typographic minus or an en dash. */
const signedTextSchema = z.string().overwrite((text) => text.replace(/[−–]/, '-'));

export const clubProfileFormSchema = clubProfileSchema.extend({
  lat: signedTextSchema.pipe(coordinatesTextSchema.shape.lat),
  lon: signedTextSchema.pipe(coordinatesTextSchema.shape.lon),
});
export type ClubProfileFormValues = z.input<typeof clubProfileFormSchema>;

export function toCoordinateText(degrees: number): string {
  return String(round(degrees, COORDINATE_DECIMAL_COUNT));
}

export function toClubProfileFormValues(club: Club): ClubProfileFormValues {
  return {
    ...pick(club, ['name', 'city', 'country', 'timeZone', 'facilities']),
    lat: toCoordinateText(club.lat),
    lon: toCoordinateText(club.lon),
  };
}
