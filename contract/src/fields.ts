import { z } from 'zod';

export const MAX_NAME_LENGTH = 40;

const CONTROL_CHARACTER = /[^ -~\u00a0-\uffff]/;

/** Trimmed single-line text. Its messages are shown beside form fields. */
export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .max(maxLength, `Use at most ${maxLength} characters`)
    .refine((text) => !CONTROL_CHARACTER.test(text), 'Use a single line of plain text');
}

/** A number that arrives as text. Unlike `z.coerce.number()`, it does not read '' as 0. */
export const decimalTextSchema = z
  .string()
  .trim()
  .overwrite((text) => text.replace(',', '.').replace('−', '-'))
  .regex(/^[+-]?(\d+|\d*\.\d+)(e[+-]?\d+)?$/i, 'Enter a number')
  .transform(Number);

function isTimeZone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en', { timeZone });
  } catch {
    return false;
  }
  // Intl also accepts offsets and ambiguous abbreviations: it reads BST as Asia/Dhaka.
  return timeZone === 'UTC' || timeZone.includes('/');
}

export const idSchema = z.guid().toLowerCase();
export const idParamsSchema = z.object({ id: idSchema });
export const nameSchema = createTextSchema(MAX_NAME_LENGTH).min(1, 'Enter a name');

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(254, 'Use at most 254 characters')
  .pipe(z.email('Enter a valid email address'));

/** ISO 3166-1 alpha-2, in which the United Kingdom is GB. */
export const countryCodeSchema = z
  .string()
  .trim()
  .toUpperCase()
  .overwrite((code) => (code === 'UK' ? 'GB' : code))
  .regex(/^[A-Z]{2}$/, 'Use a two-letter country code, such as ES');

const LATITUDE_MESSAGE = 'Enter a latitude from -90 to 90';
export const latitudeSchema = z.number().min(-90, LATITUDE_MESSAGE).max(90, LATITUDE_MESSAGE);

const LONGITUDE_MESSAGE = 'Enter a longitude from -180 to 180';
export const longitudeSchema = z.number().min(-180, LONGITUDE_MESSAGE).max(180, LONGITUDE_MESSAGE);

export const timeZoneSchema = z
  .string()
  .trim()
  .refine(isTimeZone, 'Enter a time zone, such as Europe/Madrid');

const YEAR_MESSAGE = 'Use a year from 2000 to 2999';

/** RFC 3339. Requests may carry any offset; responses are in UTC. */
export const instantSchema = z.iso
  .datetime({ offset: true, abort: true, error: 'Use the form 2027-06-08T18:00:00+02:00' })
  .startsWith('2', YEAR_MESSAGE);

/** YYYY-MM-DD in the club's time zone. */
export const localDateSchema = z.iso
  .date({ abort: true, error: 'Enter a date as YYYY-MM-DD' })
  .startsWith('2', YEAR_MESSAGE);

/** HH:mm in the club's time zone. */
export const localTimeSchema = z.iso.time({ precision: -1, error: 'Enter a time as HH:mm' });
