import { createReadStream } from 'node:fs';
import { Duplex, PassThrough, pipeline } from 'node:stream';
import { TextDecoderStream } from 'node:stream/web';
import { createGunzip } from 'node:zlib';

import { coordinatesTextSchema, countryCodeSchema, createTextSchema } from '@tanteo/contract';
import { parse } from 'csv-parse';
import { noop } from 'es-toolkit';

import { normalizePostalCode } from './normalizePostalCode';
import type { PostalCodeRow } from './types';

const BATCH_ROW_COUNT = 5000;
const COLUMN_COUNT = 12;

const placeSchema = coordinatesTextSchema.extend({
  country: countryCodeSchema,
  placeName: createTextSchema(180),
});

type ParsedLine = { record: string[]; info: { lines: number } };

/** Returns undefined for a place that GeoNames lists without coordinates. */
function parsePlace({ record, info }: ParsedLine): PostalCodeRow | undefined {
  // The last column is often empty, and editors remove the tab before it.
  if (record.length !== COLUMN_COUNT && record.length !== COLUMN_COUNT - 1) {
    throw new Error(
      `line ${info.lines}: expected ${COLUMN_COUNT} tab-separated columns, found ${record.length}`,
    );
  }
  // The format has no quoting, so a name may hold a lone quote. Spreadsheets quote whole values.
  const values = record.map((value) => value.replace(/^"(.*)"$/, '$1'));
  const [country, postal = '', placeName] = values;
  const [lat, lon] = values.slice(9);
  if (lat === '' && lon === '') {
    return undefined;
  }

  const result = placeSchema.safeParse({ country, placeName, lat, lon }, { reportInput: true });
  if (!result.success) {
    const fields = result.error.issues.map(({ path, input }) => `${path.join()} "${input}"`);
    throw new Error(`line ${info.lines}: invalid ${fields.join(', ')}`);
  }
  const place = result.data;
  const prefix = normalizePostalCode({ postal, country: place.country });
  if (!prefix) {
    throw new Error(`line ${info.lines}: "${postal}" is not a postal code of ${place.country}`);
  }
  return { ...place, prefix, placeName: place.placeName || postal };
}

function openLines(filePath: string): AsyncIterable<ParsedLine> {
  if (/\.zip$/i.test(filePath)) {
    throw new Error('extract the archive and pass the .txt file of the country');
  }
  // An error in any stage destroys the parser, whose iterator then throws it.
  return pipeline(
    createReadStream(filePath),
    /\.gz$/i.test(filePath) ? createGunzip() : new PassThrough(),
    Duplex.fromWeb(new TextDecoderStream('utf-8', { fatal: true })),
    parse({
      delimiter: '\t',
      record_delimiter: ['\r\n', '\n', '\r'],
      quote: false,
      info: true,
      relax_column_count: true,
      skip_records_with_empty_values: true,
    }),
    noop,
  );
}

/** Streams the places of a GeoNames postal code file, plain or gzipped, in batches. */
export async function* readGeoNamesFile(filePath: string): AsyncGenerator<PostalCodeRow[]> {
  let batch: PostalCodeRow[] = [];
  for await (const line of openLines(filePath)) {
    const row = parsePlace(line);
    if (row) {
      batch.push(row);
    }
    if (batch.length === BATCH_ROW_COUNT) {
      yield batch;
      batch = [];
    }
  }
  if (batch.length > 0) {
    yield batch;
  }
}
