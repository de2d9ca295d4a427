import { parseArgs } from 'node:util';

import {
  type ClubProfile,
  clubProfileSchema,
  coordinatesTextSchema,
  countryCodeSchema,
  emailSchema,
  timeZoneSchema,
} from '@tanteo/contract';
import { mapValues } from 'es-toolkit';
import { z } from 'zod';

import { NO_FACILITIES } from '../manager/ownership';

const countryNames = new Intl.DisplayNames('en', { type: 'region', fallback: 'none' });

const knownCountrySchema = countryCodeSchema.pipe(
  z.string().refine((code) => countryNames.of(code), 'Use an ISO 3166-1 code, such as ES'),
);

const optionsSchema = clubProfileSchema
  .pick({ name: true, city: true })
  .extend({ country: knownCountrySchema })
  .extend(coordinatesTextSchema.shape)
  .extend({ 'time-zone': timeZoneSchema, 'manager-email': emailSchema })
  .strict();

export function parseClubOptions(args: string[]): { profile: ClubProfile; managerEmail: string } {
  const { values, positionals } = parseArgs({
    args,
    options: mapValues(optionsSchema.shape, () => ({ type: 'string' as const })),
    // Strict mode rejects a value that starts with a dash, such as a western longitude.
    strict: false,
  });
  if (positionals.length > 0) {
    throw new Error(`Unexpected argument "${positionals[0]}". Quote values that contain spaces.`);
  }

  const result = optionsSchema.safeParse(values);
  if (!result.success) {
    const problems = result.error.issues.map(({ path, message }) => {
      const name = path.join();
      const problem = typeof values[name] === 'string' ? message : 'requires a value';
      return name ? `--${name}: ${problem}` : message;
    });
    throw new Error(['Invalid options', ...problems].join('\n  '));
  }
  const { 'time-zone': timeZone, 'manager-email': managerEmail, ...fields } = result.data;
  return { profile: { ...fields, timeZone, facilities: NO_FACILITIES }, managerEmail };
}
